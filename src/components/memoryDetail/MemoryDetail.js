import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { refreshMemory } from '../../hooks/memoryCache';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatDate } from '../../utils/dates';
import CommentComposer from './CommentComposer';
import CommentList from './CommentList';
import DetailCard from './DetailCard';
import { HERO_OVERLAP, useHeroSize } from './heroLayout';
import LikeRow from './LikeRow';
import MediaCarousel from './MediaCarousel';
import MemoryMenu from './MemoryMenu';
import MemorySummary from './MemorySummary';
import NoteHero from './NoteHero';
import OverlayHeader, { useOverlayHeaderHeight } from './OverlayHeader';
import StatusBarScrim from './StatusBarScrim';

const MemoryDetail = ({ memory, child }) => {
  const navigation = useNavigation();
  const headerHeight = useOverlayHeaderHeight();
  const heroSize = useHeroSize(memory.media);
  const scrollViewRef = useRef(null);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const refreshProps = usePullToRefresh(() =>
    refreshMemory({ memoryId: memory.id, childId: child.id }),
  );

  const hasMedia = memory.media.length > 0;
  const textScrollOffset = hasMedia ? heroSize.height - HERO_OVERLAP - headerHeight : HERO_OVERLAP;

  const handleScroll = ({ nativeEvent }) =>
    setIsHeaderOpaque(nativeEvent.contentOffset.y > textScrollOffset);

  const handleMediaPress = (mediaIndex) =>
    navigation.navigate('MediaViewer', { memoryId: memory.id, mediaIndex });

  // The new comment is laid out by the next frame.
  const handleCommentSent = () => requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());

  return (
    <>
      <OverlayHeader
        title={formatDate(memory.taken_on)}
        isOpaque={isHeaderOpaque}
        right={<MemoryMenu memory={memory} child={child} />}
      />
      <ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl progressViewOffset={headerHeight} {...refreshProps} />}
        contentContainerStyle={styles.content}
      >
        {hasMedia ? (
          <>
            <MediaCarousel media={memory.media} size={heroSize} onItemPress={handleMediaPress} />
            <StatusBarScrim isCovered={isHeaderOpaque} />
          </>
        ) : (
          <NoteHero story={memory.story} />
        )}
        <DetailCard>
          <MemorySummary memory={memory} child={child} />
          <LikeRow memory={memory} />
          <Divider bold />
          <CommentList memoryId={memory.id} />
        </DetailCard>
      </ScrollView>
      <CommentComposer memoryId={memory.id} onSent={handleCommentSent} />
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default MemoryDetail;
