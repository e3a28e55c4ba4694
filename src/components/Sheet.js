import { BottomSheetBackdrop, BottomSheetHandle, BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { dismissToast } from '../stores/toastStore';
import AccessibilityLayer from './AccessibilityLayer';
import AppText from './AppText';
import RoundIconButton from './RoundIconButton';
import SheetScrollView from './SheetScrollView';

const ANIMATION_CONFIG = { duration: 220 };

// Screen readers announce the library's background and handle as adjustable controls.
const SheetBackground = ({ style }) => <View style={style} />;
const SheetHandle = (handleProps) => (
  <BottomSheetHandle
    {...handleProps}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={null}
  />
);

const PresentedSheet = ({
  onDismiss,
  title,
  subtitle,
  swipeToDismiss = true,
  isContentDraggable = swipeToDismiss,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef(null);
  const onDismissRef = useRef(null);

  // BottomSheetModal animates out after this component unmounts, then reports a dismissal.
  // The ref is null by then, so that the late report cannot close a sheet that was reopened.
  useEffect(() => {
    onDismissRef.current = onDismiss;
    return () => {
      onDismissRef.current = null;
    };
  }, [onDismiss]);

  const handleDismiss = useCallback(() => onDismissRef.current?.(), []);

  useEffect(() => {
    Keyboard.dismiss();
    dismissToast();
    modalRef.current.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleDismiss();
      return true;
    });
    return () => backSubscription.remove();
  }, [handleDismiss]);

  // Without this call, a modal that unmounts before its opening animation starts stays on screen.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    return () => modal.dismiss();
  }, []);

  // A sheet is drawn above the navigator, so it would cover a screen opened by a notification.
  useEffect(() => navigation?.addListener('blur', handleDismiss), [navigation, handleDismiss]);

  const renderBackdrop = useCallback(
    (backdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={swipeToDismiss ? 'close' : 0}
        onPress={handleDismiss}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [handleDismiss, styles, swipeToDismiss],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top + SPACING.lg}
      enablePanDownToClose={swipeToDismiss}
      enableContentPanningGesture={isContentDraggable}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      containerComponent={AccessibilityLayer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <SheetScrollView
        role="dialog"
        aria-modal
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
        onAccessibilityEscape={handleDismiss}
        style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="titleSmall">
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="bodySmall" color="textSecondary">
                {subtitle}
              </AppText>
            )}
          </View>
          <RoundIconButton icon="close" label="Dismiss" onPress={handleDismiss} />
        </View>
        {children}
      </SheetScrollView>
    </BottomSheetModal>
  );
};

/**
 * A controlled bottom sheet that fits and scrolls its content, and stays above the keyboard.
 * A swipe, the backdrop, the close button and Android's back button all call `onDismiss`.
 * The children mount each time it opens, and again if `isContentDraggable` changes.
 */
const Sheet = ({ visible, ...sheetProps }) => (visible ? <PresentedSheet {...sheetProps} /> : null);

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    background: {
      borderRadius: RADIUS.card,
      backgroundColor: colors.background,
      pointerEvents: 'none',
      ...shadows.raised,
    },
    handle: { width: 36, backgroundColor: colors.outlineStrong, opacity: 0.5 },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
    header: { flexDirection: 'row', gap: SPACING.sm },
    titles: { flex: 1, justifyContent: 'center', gap: 2 },
  });

export default Sheet;
