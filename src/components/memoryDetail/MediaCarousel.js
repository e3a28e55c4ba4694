import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatDuration } from '../../utils/dates';
import { formatMediaLabel } from '../../utils/memoryLabels';
import Icon from '../Icon';
import MediaImage from '../media/MediaImage';
import MediaPill from '../media/MediaPill';
import Touchable from '../Touchable';
import { HERO_OVERLAP } from './heroLayout';

const BACKDROP_BLUR_RADIUS = 40;

// Cropping more than this would cut people out of a group photo.
const MIN_VISIBLE_WIDTH_FRACTION = 0.72;

const CarouselPage = ({ item, label, size, onPress }) => {
  const styles = useThemedStyles(createStyles);
  const coverWidth = (size.height * item.width) / item.height;
  const isLetterboxed = size.width / coverWidth < MIN_VISIBLE_WIDTH_FRACTION;
  const isVideo = item.kind === 'video';

  return (
    <Touchable
      aria-label={`${label}, ${isVideo ? 'play' : 'view full screen'}`}
      onPress={onPress}
      style={[styles.page, size]}
    >
      {isLetterboxed && (
        <MediaImage media={item} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
      )}
      <MediaImage
        media={item}
        isFullSize
        contentFit={isLetterboxed ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
      {isVideo && (
        <>
          <View style={styles.playButton}>
            <Icon name="play" size={40} color="onOverlay" />
          </View>
          <MediaPill marks={[{ text: formatDuration(item.duration_s) }]} style={styles.duration} />
        </>
      )}
    </Touchable>
  );
};

const MediaCarousel = ({ media, size, onItemPress }) => {
  const styles = useThemedStyles(createStyles);
  const [pageIndex, setPageIndex] = useState(0);
  const pageNumber = Math.min(Math.max(pageIndex + 1, 1), media.length);

  const handleScroll = ({ nativeEvent }) =>
    setPageIndex(Math.round(nativeEvent.contentOffset.x / size.width));

  return (
    <View style={size}>
      <FlatList
        testID="media-carousel"
        horizontal
        pagingEnabled
        scrollEnabled={media.length > 1}
        showsHorizontalScrollIndicator={false}
        data={media}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: size.width, offset: size.width * index })}
        onScroll={handleScroll}
        renderItem={({ item, index }) => (
          <CarouselPage
            item={item}
            label={formatMediaLabel(media, index)}
            size={size}
            onPress={() => onItemPress(index)}
          />
        )}
      />
      {media.length > 1 && (
        <MediaPill marks={[{ text: `${pageNumber} / ${media.length}` }]} style={styles.counter} />
      )}
    </View>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS },
    playButton: {
      padding: SPACING.md,
      borderRadius: RADIUS.round,
      backgroundColor: colors.overlay,
    },
    duration: { left: SPACING.lg, bottom: HERO_OVERLAP + SPACING.md },
    counter: { right: SPACING.lg, bottom: HERO_OVERLAP + SPACING.md },
  });

export default MediaCarousel;
