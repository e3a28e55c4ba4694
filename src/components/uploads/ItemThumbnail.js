import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getPreviewUri } from '../../uploads/itemFiles';
import { formatDuration } from '../../utils/dates';
import Icon from '../Icon';
import MediaImage from '../media/MediaImage';
import MediaPill from '../media/MediaPill';

/** A still of a local item or of a server's media item, over an icon that shows if it cannot load. */
const ItemThumbnail = ({ item, showDuration = true, style }) => {
  const { files } = useDevice();
  const styles = useThemedStyles(createStyles);
  const isVideo = item.kind === 'video';
  const durationS = item.durationS ?? item.duration_s;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={isVideo ? 'video-outline' : 'image-outline'} color="outlineStrong" />
      {item.thumbnail_url ? (
        <MediaImage media={item} style={StyleSheet.absoluteFill} />
      ) : (
        <Image
          source={getPreviewUri(files, item)}
          recyclingKey={item.id}
          cachePolicy="none"
          // Without this, iOS decodes each original at its full size.
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
      )}
      {showDuration && Boolean(durationS) && (
        <MediaPill
          marks={[{ icon: 'play', text: formatDuration(durationS) }]}
          style={styles.duration}
        />
      )}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.control,
      backgroundColor: colors.skeleton,
    },
    duration: { right: 6, bottom: 6 },
  });

export default ItemThumbnail;
