import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A row of a `ListCard`: an icon tile or `left`, a title and subtitle, then `right` or a chevron.
 * With `onPress` the whole row is one control, so `right` must not hold another.
 */
const ListRow = ({
  title,
  subtitle,
  subtitleLineCount,
  titleColor = 'text',
  titleVariant = 'bodyStrong',
  icon,
  tone,
  left,
  right,
  label,
  onPress,
  showChevron = Boolean(onPress) && !right,
  style,
  ...containerProps
}) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container aria-label={label} onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {icon ? <IconTile icon={icon} tone={tone} /> : left}
      <View style={styles.text}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="bodySmall" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {right && <View>{right}</View>}
      {showChevron && <Icon name="chevron-right" size={22} color="outlineStrong" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});

export default ListRow;
