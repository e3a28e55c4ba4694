import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import MediaImage from '../grid/MediaImage';
import Icon from '../Icon';

const MAX_ICON_SIZE = 48;

const AlbumCover = ({ album, size, radius = RADIUS.control }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.cover, { width: size, height: size, borderRadius: radius }]}>
      {album.cover_media ? (
        <MediaImage media={album.cover_media} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="image-album" size={Math.min(size / 2, MAX_ICON_SIZE)} color="note" />
      )}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cover: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.noteContainer,
    },
  });

export default AlbumCover;
