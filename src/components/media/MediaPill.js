import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import AppText from '../AppText';
import Icon from '../Icon';

/** A dark pill that stays legible on any photo. Each of `marks` has an `icon`, a `text` or both. */
const MediaPill = ({ marks, style }) => {
  const styles = useThemedStyles(createStyles);

  if (marks.length === 0) {
    return null;
  }
  return (
    <View style={[styles.pill, style]}>
      {marks.map(({ icon, text }) => (
        <View key={icon ?? 'text'} style={styles.mark}>
          {icon && <Icon name={icon} size={14} color="onOverlay" />}
          {text !== undefined && (
            <AppText
              variant="captionStrong"
              color="onOverlay"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {text}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    pill: {
      position: 'absolute',
      minHeight: 22,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: 7,
      borderRadius: RADIUS.round,
      backgroundColor: colors.overlay,
      pointerEvents: 'none',
    },
    mark: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  });

export default MediaPill;
