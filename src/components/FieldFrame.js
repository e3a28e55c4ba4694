import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AlertText from './AlertText';
import AppText from './AppText';
import Icon from './Icon';

/** What every form field has: a label above, a box around `children`, and an error or hint below. */
const FieldFrame = ({
  label,
  error,
  hint,
  isFocused,
  radius = RADIUS.control,
  style,
  children,
}) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText aria-hidden variant="label" style={styles.caption}>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { borderRadius: radius },
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      {Boolean(error) && (
        <View style={[styles.error, styles.caption]}>
          <Icon name="alert-circle" size={16} color="error" style={styles.errorIcon} />
          <AlertText variant="labelMedium" color="error" style={styles.errorText}>
            {error}
          </AlertText>
        </View>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="bodySmall" color="textSecondary" style={styles.caption}>
          {hint}
        </AppText>
      )}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    field: { gap: 6 },
    caption: { paddingHorizontal: SPACING.xs },
    box: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1.5,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    error: { flexDirection: 'row', gap: SPACING.xs },
    errorIcon: { marginTop: 1 },
    errorText: { flex: 1 },
  });

export default FieldFrame;
