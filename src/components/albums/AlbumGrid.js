import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatMemoryCount } from '../../utils/counts';
import AppText from '../AppText';
import Card from '../Card';
import MemoryThumbnail from '../media/MemoryThumbnail';
import Skeleton from '../Skeleton';

const SKELETON_CARD_COUNT = 4;

const useCardWidth = () =>
  Math.floor((useWindowDimensions().width - 2 * SPACING.lg - SPACING.md) / 2);

export const AlbumGridSkeleton = () => {
  const width = useCardWidth();

  return (
    <View accessible role="progressbar" aria-label="Loading albums" style={styles.grid}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={[styles.card, { width }]}>
          <Skeleton height={width - 2 * SPACING.sm} />
          <View style={[styles.caption, styles.skeletonCaption]}>
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
};

const AlbumGrid = ({ albums, onAlbumPress }) => {
  const width = useCardWidth();

  return (
    <View style={styles.grid}>
      {albums.map((album) => (
        <Card
          key={album.id}
          label={`${album.title}, ${formatMemoryCount(album.memory_count)}`}
          onPress={() => onAlbumPress(album)}
          style={[styles.card, { width }]}
        >
          <MemoryThumbnail
            media={album.cover_media}
            icon="image-album"
            size={width - 2 * SPACING.sm}
          />
          <View style={styles.caption}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {album.title}
            </AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {formatMemoryCount(album.memory_count)}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { padding: SPACING.sm },
  caption: { padding: SPACING.xs, paddingTop: SPACING.sm },
  skeletonCaption: { gap: SPACING.sm },
});

export default AlbumGrid;
