import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { VISIBILITIES } from '../../constants/visibility';
import { useQueuedItemCount } from '../../hooks/useUploadQueue';
import { formatAgePhrase } from '../../utils/ages';
import { formatCount } from '../../utils/counts';
import { formatDate } from '../../utils/dates';
import { formatAddedBy } from '../../utils/memoryLabels';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Notice from '../Notice';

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
        <Button
          compact
          variant="text"
          icon="image-album"
          label={memory.album_title}
          aria-label={`Album, ${memory.album_title}`}
          onPress={handleAlbumPress}
          style={styles.album}
        />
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
  album: { alignSelf: 'flex-start', marginLeft: -10, marginVertical: -SPACING.md },
});

export default MemorySummary;
