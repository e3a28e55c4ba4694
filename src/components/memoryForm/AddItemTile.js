import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const AddItemTile = ({ icon, label, hideLabel = false, caption, onPress, style }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={caption}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <Icon name={icon} size={28} color="primary" />
      {!hideLabel && (
        <AppText
          variant="label"
          color="primary"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
      {Boolean(caption) && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      padding: SPACING.xs,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.primary,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
  });

export default AddItemTile;
