import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import Icon from '../Icon';
import MediaImage from './MediaImage';

const MAX_ICON_SIZE = 48;

/** The rounded cover of a memory or an album. It shows `icon` when `media` is null. */
const MemoryThumbnail = ({ media, size, icon = 'format-quote-open' }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      {media ? (
        <MediaImage media={media} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={Math.min(size / 2, MAX_ICON_SIZE)} color="note" />
      )}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    thumbnail: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADIUS.control,
      backgroundColor: colors.noteContainer,
    },
  });

export default MemoryThumbnail;
