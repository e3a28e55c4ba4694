import { useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, SPACING } from '../../constants/theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { buildCover } from '../../utils/recordBook';
import AppText from '../AppText';
import RoundIconButton from '../RoundIconButton';
import CoverPage from './CoverPage';
import EntryPage from './EntryPage';

const COVER_ITEM = { id: 'cover' };
/** The width that the screen's margins, the page's padding and the frame take from a photo. */
const PHOTO_HORIZONTAL_INSET = 116;
const PHOTO_HEIGHT_RATIOS = { cover: 0.47, entry: 0.36, compact: 0.3 };

/** The cover and the answered `entries` as pages that turn by swipe or by button. */
const ScrapbookPager = ({ child, entries }) => {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [pageHeight, setPageHeight] = useState(0);

  const items = [COVER_ITEM, ...entries];
  const pageIndex = Math.max(0, Math.min(scrolledIndex, items.length - 1));
  const isCompact = useIsShortWindow();

  const getPhotoBounds = (heightRatio) => ({
    maxWidth: width - PHOTO_HORIZONTAL_INSET,
    maxHeight: pageHeight * (isCompact ? PHOTO_HEIGHT_RATIOS.compact : heightRatio),
  });

  const scrollToPage = (index) =>
    listRef.current.scrollToOffset({ offset: index * width, animated: !isMotionReduced });

  const handleScroll = ({ nativeEvent }) =>
    setScrolledIndex(Math.round(nativeEvent.contentOffset.x / width));

  const renderPage = ({ item, index }) => (
    <View aria-hidden={index !== pageIndex} style={[styles.page, { width, height: pageHeight }]}>
      {item === COVER_ITEM ? (
        <CoverPage
          cover={buildCover(child, entries)}
          photoBounds={getPhotoBounds(PHOTO_HEIGHT_RATIOS.cover)}
        />
      ) : (
        <EntryPage
          entry={item}
          photoBounds={getPhotoBounds(PHOTO_HEIGHT_RATIOS.entry)}
          isCompact={isCompact}
        />
      )}
    </View>
  );

  return (
    <>
      <FlatList
        ref={listRef}
        testID="scrapbook-pages"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={items}
        renderItem={renderPage}
        getItemLayout={(_items, index) => ({ length: width, offset: index * width, index })}
        initialNumToRender={2}
        windowSize={5}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        style={styles.pages}
      />
      <View style={[styles.controls, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <RoundIconButton
          icon="chevron-left"
          label="Previous page"
          disabled={pageIndex === 0}
          onPress={() => scrollToPage(pageIndex - 1)}
        />
        <AppText
          accessibilityLiveRegion="polite"
          variant="bodyStrong"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.position}
        >
          {pageIndex + 1} of {items.length}
        </AppText>
        <RoundIconButton
          icon="chevron-right"
          label="Next page"
          disabled={pageIndex === items.length - 1}
          onPress={() => scrollToPage(pageIndex + 1)}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  pages: { flex: 1 },
  page: { paddingTop: SPACING.md, paddingBottom: SPACING.lg, paddingHorizontal: 20 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  position: { minWidth: 92 },
});

export default ScrapbookPager;
