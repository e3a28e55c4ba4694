import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { VISIBILITIES } from '../../constants/visibility';
import { useQueuedItemCount } from '../../hooks/useUploadQueue';
import { formatAgePhrase } from '../../utils/ages';
import { formatCount } from '../../utils/counts';
import { formatDate } from '../../utils/dates';
import { formatAddedBy } from '../../utils/memoryLabels';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import Notice from '../Notice';
import Touchable from '../Touchable';

const MemorySummary = ({ memory, child }) => {
  const navigation = useNavigation();
  const queuedItemCount = useQueuedItemCount(memory.id);
  const visibility = VISIBILITIES[memory.visibility];

  const handleAlbumPress = () =>
    navigation.navigate('AlbumDetail', { childId: child.id, albumId: memory.album_id });

  return (
    <>
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="titleSmall">
            {formatDate(memory.taken_on)}
          </AppText>
          {child.role === 'parent' && <Badge label={visibility.label} icon={visibility.icon} />}
        </View>
        <AppText variant="bodySmall" color="textSecondary">
          {`${formatAgePhrase(child, memory.taken_on)} · ${formatAddedBy(memory.author)}`}
        </AppText>
      </View>
      {memory.type !== 'note' && memory.story !== '' && (
        <AppText selectable>{memory.story}</AppText>
      )}
      {memory.album_title !== null && (
        <Touchable
          aria-label={`Album, ${memory.album_title}`}
          onPress={handleAlbumPress}
          style={styles.album}
        >
          <Icon name="image-album" size={20} color="primary" />
          <AppText variant="label" color="primary" style={styles.albumTitle}>
            {memory.album_title}
          </AppText>
        </Touchable>
      )}
      {queuedItemCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          message={`${formatCount(queuedItemCount, 'more item')} waiting to upload.`}
          actionLabel="See uploads"
          onAction={() => navigation.navigate('Uploads')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  album: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  albumTitle: { flex: 1 },
});

export default MemorySummary;
