import { StyleSheet, View } from 'react-native';

import { MAX_ITEMS_PER_MEMORY } from '../../constants/media';
import {
  MEDIA_LIBRARY,
  PHOTO_CAMERA,
  VIDEO_CAMERA,
  VIDEO_LIBRARY,
} from '../../constants/mediaSources';
import { RADIUS, SPACING } from '../../constants/theme';
import { useDisclosure } from '../../hooks/useDisclosure';
import Button from '../Button';
import OptionSheet from '../OptionSheet';
import AddItemTile from './AddItemTile';
import ItemTile from './ItemTile';

const FIRST_SOURCES_BY_TYPE = {
  photo: [MEDIA_LIBRARY, PHOTO_CAMERA],
  video: [VIDEO_LIBRARY, VIDEO_CAMERA],
};
const FURTHER_SOURCES = [MEDIA_LIBRARY, PHOTO_CAMERA, VIDEO_CAMERA];

/** With more items than this, smaller tiles keep the story field on screen. */
const MAX_LARGE_TILE_COUNT = 2;

/** The photos and videos of one memory. `itemCount` also counts those that are still uploading. */
const ItemsField = ({ type, items, itemCount = items.length, canAdd = true, onPick, onRemove }) => {
  const sourceSheet = useDisclosure();
  const isCompact = items.length > MAX_LARGE_TILE_COUNT;
  const cellStyle = [styles.cell, isCompact ? styles.quarterWidth : styles.thirdWidth];
  const tileStyle = isCompact ? styles.compactTile : styles.tile;

  if (!canAdd && items.length === 0) {
    return null;
  }
  if (itemCount === 0 && type !== 'note') {
    return (
      <View style={styles.sources}>
        {FIRST_SOURCES_BY_TYPE[type].map((mediaSource) => (
          <AddItemTile
            key={mediaSource.label}
            icon={mediaSource.icon}
            label={mediaSource.label}
            onPress={() => onPick(mediaSource)}
            style={styles.source}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {items.map((item, index) => (
        <View key={item.id} style={cellStyle}>
          <ItemTile item={item} index={index} onRemove={onRemove} style={tileStyle} />
        </View>
      ))}
      {itemCount === 0 && (
        <View style={[styles.cell, styles.fullWidth]}>
          <Button
            compact
            variant="secondary"
            icon="camera-plus-outline"
            label="Add photos or videos"
            onPress={sourceSheet.open}
          />
        </View>
      )}
      {canAdd && itemCount > 0 && itemCount < MAX_ITEMS_PER_MEMORY && (
        <View style={cellStyle}>
          <AddItemTile
            icon="camera-plus-outline"
            label="Add more"
            hideLabel={isCompact}
            caption={`${itemCount} of ${MAX_ITEMS_PER_MEMORY}`}
            onPress={sourceSheet.open}
            style={tileStyle}
          />
        </View>
      )}
      <OptionSheet
        visible={sourceSheet.visible}
        onDismiss={sourceSheet.close}
        title="Add to this memory"
        options={FURTHER_SOURCES.map((mediaSource) => ({
          ...mediaSource,
          onPress: () => onPick(mediaSource),
        }))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: 10 },
  // Aligned to the top, so that the icons stay level when only one label wraps.
  source: {
    flex: 1,
    minHeight: 132,
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: 36,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { padding: 5 },
  fullWidth: { width: '100%' },
  thirdWidth: { width: '33.33%' },
  quarterWidth: { width: '24.99%' },
  tile: { aspectRatio: 0.8, borderRadius: RADIUS.card },
  compactTile: { aspectRatio: 0.85, borderRadius: RADIUS.control },
});

export default ItemsField;
