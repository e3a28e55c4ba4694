import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import AppText from '../AppText';
import MediaImage from '../media/MediaImage';
import QueryErrorNotice from '../QueryErrorNotice';
import Skeleton from '../Skeleton';
import DetailCard from './DetailCard';
import { useHeroSize } from './heroLayout';
import NoteHero from './NoteHero';
import StatusBarScrim from './StatusBarScrim';

const PlaceholderHero = ({ tile }) => {
  const size = useHeroSize();

  if (!tile) {
    return <Skeleton {...size} radius={0} />;
  }
  if (!tile.cover_media) {
    return <NoteHero story={tile.story_excerpt} />;
  }
  return (
    <>
      <MediaImage media={tile.cover_media} isFullSize style={size} />
      <StatusBarScrim />
    </>
  );
};

/** Shows what the cached `tile` holds, if there is one, while the memory loads or cannot load. */
const MemoryDetailPlaceholder = ({ tile, error, onRetry }) => (
  <ScrollView contentContainerStyle={styles.content}>
    <PlaceholderHero tile={tile} />
    <DetailCard>
      {tile ? (
        <AppText role="heading" variant="titleSmall">
          {formatDate(tile.taken_on)}
        </AppText>
      ) : (
        <Skeleton width={160} height={26} />
      )}
      {error ? (
        <QueryErrorNotice error={error} onRetry={onRetry} />
      ) : (
        <View accessible role="progressbar" aria-label="Loading" style={styles.lines}>
          <Skeleton height={16} />
          <Skeleton width="70%" height={16} />
        </View>
      )}
    </DetailCard>
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  lines: { gap: SPACING.md },
});

export default MemoryDetailPlaceholder;
