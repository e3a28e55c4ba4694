import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text', border: 'outline' },
  outlined: { background: 'primaryContainer', foreground: 'onPrimaryContainer', border: 'primary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  danger: { background: 'error', foreground: 'onError' },
  dangerTonal: { background: 'errorContainer', foreground: 'onErrorContainer' },
  text: { foreground: 'primary' },
  plainText: { foreground: 'text' },
  dangerText: { foreground: 'error' },
};

/**
 * A pill button. While `loading` it shows a spinner and ignores presses.
 * On the gradient, use `plainText` in place of `text`, whose contrast is too low there.
 */
const Button = ({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const { background, foreground, border } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.textOnly,
        border && { borderWidth: 1, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={compact ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  textOnly: { paddingHorizontal: SPACING.sm },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});

export default Button;
