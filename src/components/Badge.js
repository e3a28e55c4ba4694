import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A short status label, tinted by `tone`. */
const Badge = ({ label, tone = 'primary', icon, style }) => {
  const { foreground, background } = useTheme().tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={14} style={{ color: foreground }} />}
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ color: foreground }}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});

export default Badge;
