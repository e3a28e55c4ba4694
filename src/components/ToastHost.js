import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { navigationRef } from '../navigation/navigationRef';
import { dismissToast, useToastStore } from '../stores/toastStore';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;

/** Clears a footer button or the floating add button. */
const BUTTON_CLEARANCE = 72;
const LARGE_TEXT_BUTTON_CLEARANCE = 120;
const TAB_BAR_CLEARANCE = 64;

const subscribeToNavigation = (onChange) => navigationRef.addListener('state', onChange);

const isStackScreenOpen = () => navigationRef.isReady() && navigationRef.getRootState()?.index > 0;

/** Draws the message of `showToast`. It is mounted once, above the navigator. */
const ToastHost = () => {
  const { toast, toastCount } = useToastStore();
  const tabBarClearance = useSyncExternalStore(subscribeToNavigation, isStackScreenOpen)
    ? 0
    : TAB_BAR_CLEARANCE;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const buttonClearance = useIsLargeText() ? LARGE_TEXT_BUTTON_CLEARANCE : BUTTON_CLEARANCE;
  const bottom = Math.max(keyboardHeight, tabBarClearance) + buttonClearance;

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
      action={
        toast.onAction && {
          label: toast.actionLabel,
          maxFontSizeMultiplier: COMPACT_FONT_SCALE,
          onPress: () => toast.onAction(),
        }
      }
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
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
