import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatTileLabel } from '../../utils/memoryLabels';
import { isQueuedTile } from '../../utils/tiles';
import Icon from '../Icon';
import MediaImage from '../media/MediaImage';
import Touchable from '../Touchable';
import NotePreview from './NotePreview';
import TileMarks from './TileMarks';
import UploadOverlay from './UploadOverlay';

/** One memory in the grid. With a boolean `isSelected` it is a checkbox. */
const MemoryTile = ({ tile, size, isLarge = false, isSelected, childName, onPress }) => {
  const styles = useThemedStyles(createStyles);
  const isSelectable = isSelected !== undefined;
  const hasTopLeftMark = isSelectable || Boolean(childName);

  return (
    <View>
      <Touchable
        testID="memory-tile"
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={formatTileLabel(tile, childName)}
        onPress={() => onPress(tile)}
      >
        <View style={[{ width: size, height: size }, isQueuedTile(tile) && styles.queued]}>
          {tile.cover_media ? (
            <MediaImage media={tile.cover_media} isFullSize={isLarge} style={styles.image} />
          ) : (
            <NotePreview text={tile.story_excerpt} size={size} isQuoteMarkHidden={hasTopLeftMark} />
          )}
        </View>
        <TileMarks tile={tile} isLarge={isLarge} childName={childName} />
        {isSelectable && (
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="check-bold" size={14} color="onPrimary" />}
          </View>
        )}
      </Touchable>
      {isQueuedTile(tile) && <UploadOverlay tile={tile} />}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    image: { flex: 1 },
    queued: { opacity: 0.55 },
    checkbox: {
      position: 'absolute',
      top: 6,
      left: 6,
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.onOverlay,
      borderRadius: RADIUS.round,
      backgroundColor: colors.backdrop,
    },
    checked: { backgroundColor: colors.primary },
  });

export default memo(MemoryTile);
