import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import Icon from '../Icon';
import Touchable from '../Touchable';
import ItemThumbnail from '../uploads/ItemThumbnail';

/** The thumbnail of the item at `index`, with a remove button. `onDatePress` makes it a button too. */
const ItemTile = ({ item, index, onRemove, onDatePress, style }) => {
  const styles = useThemedStyles(createStyles);
  const name = `${item.kind === 'video' ? 'video' : 'photo'} ${index + 1}`;
  const thumbnail = <ItemThumbnail item={item} style={style} />;

  return (
    <View>
      {onDatePress ? (
        <Touchable aria-label={`Change the date of ${name}`} onPress={() => onDatePress(item)}>
          {thumbnail}
        </Touchable>
      ) : (
        thumbnail
      )}
      <Touchable
        aria-label={`Remove ${name}`}
        onPress={() => onRemove(item)}
        style={styles.removeButton}
      >
        <View style={styles.removeMark}>
          <Icon name="close" size={16} color="onOverlay" />
        </View>
      </Touchable>
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'flex-end',
      padding: 6,
    },
    removeMark: {
      padding: SPACING.xs,
      borderRadius: RADIUS.round,
      backgroundColor: colors.overlay,
    },
  });

export default ItemTile;
