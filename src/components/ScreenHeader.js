import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, SPACING } from '../constants/theme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import AppText from './AppText';
import RoundIconButton from './RoundIconButton';

const LEADING_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

/** The header row of a `Screen`. The title is large when there is no leading button. */
const ScreenHeader = ({ title, left, right, leading, onLeadingPress }) => {
  const navigation = useNavigation();
  const leadingButton = LEADING_BUTTONS[leading];
  const isNarrowWindow = useIsNarrowWindow();
  const inlineTitleVariant = isNarrowWindow ? 'titleSmall' : 'title';

  return (
    <View style={styles.header}>
      {leadingButton && (
        <RoundIconButton
          {...leadingButton}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
          style={styles.leadingButton}
        />
      )}
      <View style={styles.main}>
        {left ??
          (Boolean(title) && (
            <AppText
              role="heading"
              variant={leadingButton ? inlineTitleVariant : 'titleLarge'}
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
          ))}
      </View>
      {right && (
        <View style={[styles.actions, isNarrowWindow && styles.narrowActions]}>{right}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  leadingButton: { marginLeft: -2 },
  main: { flex: 1 },
  actions: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  narrowActions: { gap: 0 },
});

export default ScreenHeader;
