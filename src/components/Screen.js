import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useThemedStyles } from '../hooks/useThemedStyles';
import OfflineBanner from './OfflineBanner';
import ScreenBackground from './ScreenBackground';
import ScreenHeader from './ScreenHeader';

/** The space kept between the caret and the keyboard or footer, which fits a field's error. */
const CARET_CLEARANCE = 64;

/**
 * The frame of every screen: background, safe areas, header, offline banner and keyboard avoidance.
 *
 * @param {object} props
 * @param {'back'|'close'|'none'} [props.leading] Defaults to `none` in a tab, otherwise `back`.
 * @param {React.ReactNode} [props.headerLeft] Replaces the title.
 * @param {boolean} [props.showHeader] False also removes the top inset and the offline banner.
 * @param {'fade'|'gradient'|'plain'} [props.background]
 * @param {boolean} [props.scroll] False gives unpadded space to a list that scrolls by itself.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {React.ReactNode} [props.footer] Stays at the bottom, above the keyboard.
 */
const Screen = ({
  title,
  headerLeft,
  headerRight,
  leading,
  onLeadingPress,
  showHeader = true,
  background = 'fade',
  scroll = true,
  onRefresh,
  footer,
  footerStyle,
  floatingAction,
  offlineMessage,
  caretClearance = CARET_CLEARANCE,
  contentStyle,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const paddingBottom = contentInset + (floatingAction ? FLOATING_BUTTON_CLEARANCE : SPACING.lg);

  return (
    <View style={styles.screen}>
      {background !== 'plain' && <ScreenBackground isFullScreen={background === 'gradient'} />}
      <KeyboardAvoidingView
        // A tab's list has no field, and would be laid out again for every other screen's keyboard.
        enabled={!scroll && !isTab}
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        {showHeader && (
          <View style={{ paddingTop: insets.top }}>
            <ScreenHeader
              title={title}
              left={headerLeft}
              right={headerRight}
              leading={leading ?? (isTab ? 'none' : 'back')}
              onLeadingPress={onLeadingPress}
            />
            <OfflineBanner message={offlineMessage} />
          </View>
        )}
        <View style={styles.fill}>
          {scroll ? (
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + caretClearance}
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
              contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {floatingAction && (
            <View style={[styles.floatingAction, { bottom: contentInset + SPACING.lg }]}>
              {floatingAction}
            </View>
          )}
        </View>
        {footer && (
          <KeyboardStickyView enabled={scroll} offset={{ opened: bottomInset }}>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }, footerStyle]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.sm,
    },
    floatingAction: { position: 'absolute', right: SPACING.lg },
    footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  });

export default Screen;
