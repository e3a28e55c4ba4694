import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useSaveToPhone } from '../../hooks/useSaveToPhone';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatDate } from '../../utils/dates';
import { formatMediaLabel } from '../../utils/memoryLabels';
import AppText from '../AppText';
import MediaImage from '../media/MediaImage';
import RoundIconButton from '../RoundIconButton';
import ViewerVideo from './ViewerVideo';

const ViewerButton = (buttonProps) => (
  <RoundIconButton variant="plain" color="onOverlay" {...buttonProps} />
);

/** A memory's items on black. Photos pinch to zoom, swipe sideways, and swipe down to close. */
const MediaViewer = ({ memory, initialIndex, onClose, onPlaybackError }) => {
  const { media } = memory;
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const galleryRef = useRef(null);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const [galleryIndex, setGalleryIndex] = useState(initialIndex);
  const { saveToPhone, isSaving } = useSaveToPhone();

  // An edit on another phone can remove items while the viewer is open.
  const activeIndex = Math.min(galleryIndex, media.length - 1);
  const activeItem = media[activeIndex];

  const showItem = (index) => {
    setGalleryIndex(index);
    galleryRef.current.setIndex(index);
  };

  const handleSwipe = (direction) => {
    if (direction === 'down') {
      onClose();
    }
  };

  const renderImage = (item, index) => (
    <MediaImage
      media={item}
      isFullSize
      contentFit="contain"
      allowDownscaling={false}
      label={formatMediaLabel(media, index)}
      style={fitContainer(item.width / item.height, viewportSize)}
    />
  );

  return (
    <SafeAreaView style={styles.viewer}>
      <View style={styles.bar}>
        <ViewerButton icon="close" label="Close" onPress={onClose} />
        <AppText
          role="heading"
          variant="bodyStrong"
          color="onOverlay"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDate(memory.taken_on)}
        </AppText>
        {isSaving ? (
          <ActivityIndicator
            accessibilityLabel="Saving"
            color={colors.onOverlay}
            style={styles.spinner}
          />
        ) : (
          <ViewerButton
            icon="download"
            label="Save to phone"
            onPress={() => saveToPhone([activeItem])}
          />
        )}
      </View>
      <View
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
      >
        <Gallery
          ref={galleryRef}
          data={media}
          keyExtractor={(item) => item.id}
          renderItem={renderImage}
          initialIndex={initialIndex}
          windowSize={3}
          gap={SPACING.lg}
          onIndexChange={setGalleryIndex}
          onSwipe={handleSwipe}
        />
        {/* Gallery takes every touch on its items, so the player and its controls go above it. */}
        {activeItem.kind === 'video' && (
          <ViewerVideo
            key={activeItem.id}
            item={activeItem}
            label={formatMediaLabel(media, activeIndex)}
            onError={onPlaybackError}
          />
        )}
      </View>
      {media.length > 1 && (
        <View style={styles.bar}>
          <ViewerButton
            icon="chevron-left"
            label="Previous"
            disabled={activeIndex === 0}
            onPress={() => showItem(activeIndex - 1)}
          />
          <AppText accessibilityLiveRegion="polite" variant="label" color="onOverlay">
            {`${activeIndex + 1} of ${media.length}`}
          </AppText>
          <ViewerButton
            icon="chevron-right"
            label="Next"
            disabled={activeIndex === media.length - 1}
            onPress={() => showItem(activeIndex + 1)}
          />
        </View>
      )}
    </SafeAreaView>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.mediaBackground },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      padding: SPACING.sm,
    },
    spinner: { width: MIN_TOUCH_SIZE },
    viewport: { flex: 1 },
  });

export default MediaViewer;
