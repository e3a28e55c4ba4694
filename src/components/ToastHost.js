import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { dismissToast, useToastStore } from '../stores/toastStore';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;

/** Clears the tab bar and the floating add button above it. */
const BOTTOM_OFFSET = 136;

/** Clears the button that a form keeps above the keyboard. */
const KEYBOARD_OFFSET = 72;

/** Draws the message of `showToast`. It is mounted once, above the navigator. */
const ToastHost = () => {
  const { toast, toastCount } = useToastStore();
  const bottom = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height + KEYBOARD_OFFSET : BOTTOM_OFFSET,
  );

  useEffect(() => {
    // Snackbar is a live region, which only Android announces.
    if (toast && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }

  return (
    <Snackbar
      key={toastCount}
      visible
      duration={toast.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={toast.onAction && { label: toast.actionLabel, onPress: () => toast.onAction() }}
      onDismiss={dismissToast}
      wrapperStyle={{ bottom }}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  toast: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.control },
});

export default ToastHost;
