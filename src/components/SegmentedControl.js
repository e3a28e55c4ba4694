import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Touchable from './Touchable';

/** A radio group of two to four short `options`, each `{ value, label }`. */
const SegmentedControl = ({ label, options, value, onChange }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: RADIUS.round,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.round,
      backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.primary },
  });

export default SegmentedControl;
