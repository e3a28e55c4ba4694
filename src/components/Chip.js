import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A small pill. With a boolean `selected` it is a checkbox; without one, a button. */
const Chip = ({ label, left, selected, ...touchableProps }) => {
  const styles = useThemedStyles(createStyles);
  const color = selected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      style={[styles.chip, left && styles.withLeft, selected && styles.selected]}
      {...touchableProps}
    >
      {left}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {selected && <Icon name="check" size={16} color={color} />}
    </Touchable>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    chip: {
      minHeight: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.lg,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: RADIUS.round,
      backgroundColor: colors.surface,
    },
    withLeft: { paddingLeft: SPACING.sm },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  });

export default Chip;
