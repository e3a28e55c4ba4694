import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getPreviewUri } from '../../uploads/itemFiles';
import { formatDuration } from '../../utils/dates';
import AppText from '../AppText';
import MediaImage from '../grid/MediaImage';
import Icon from '../Icon';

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
        <View style={styles.duration}>
          <Icon name="play" size={14} color="onOverlay" />
          <AppText variant="captionStrong" color="onOverlay" allowFontScaling={false}>
            {formatDuration(durationS)}
          </AppText>
        </View>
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
    duration: {
      position: 'absolute',
      right: 6,
      bottom: 6,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.xs,
      paddingRight: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADIUS.round,
      backgroundColor: colors.overlay,
    },
  });

export default ItemThumbnail;
