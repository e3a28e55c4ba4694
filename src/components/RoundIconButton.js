import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MAX_BADGE_COUNT = 99;

/**
 * An icon-only button: `raised` on a white disc for headers, or `plain` for rows.
 * Screen readers hear only `label`, so it should include `badgeCount`.
 */
const RoundIconButton = ({
  icon,
  label,
  variant = 'raised',
  color = 'text',
  badgeCount = 0,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.target, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.disc, variant === 'raised' && styles.raised]}>
        {loading ? (
          <ActivityIndicator aria-hidden size={20} />
        ) : (
          <Icon name={icon} size={22} color={color} />
        )}
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="captionStrong" color="onAccent" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
    disabled: { opacity: DISABLED_OPACITY },
    disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
    raised: { backgroundColor: colors.surface, ...shadows.card },
    badge: {
      position: 'absolute',
      top: -2,
      right: -4,
      minWidth: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.round,
      backgroundColor: colors.accent,
    },
  });

export default RoundIconButton;
