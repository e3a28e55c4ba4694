import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';

import MediaViewer from '../../components/memoryDetail/MediaViewer';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import UnavailableState from '../../components/UnavailableState';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { useMemoryQuery } from '../../hooks/useMemories';

const MediaViewerScreen = ({ navigation, route }) => {
  const { memoryId, mediaIndex } = route.params;
  const memoryQuery = useMemoryQuery(memoryId);
  const isFocused = useIsFocused();

  // An edit on another phone can make the memory a note while the viewer is open.
  if (!memoryQuery.data || memoryQuery.data.media.length === 0) {
    return (
      <Screen offlineMessage={OFFLINE_MESSAGES.onlineOnly} leading="close">
        <QueryBoundary query={memoryQuery} skeleton={<Skeleton style={styles.skeleton} />}>
          {() => <UnavailableState message="This has been taken out of the memory." />}
        </QueryBoundary>
      </Screen>
    );
  }

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <MediaViewer
        memory={memoryQuery.data}
        initialIndex={mediaIndex}
        onClose={() => navigation.goBack()}
        onPlaybackError={memoryQuery.refetch}
      />
    </>
  );
};

const styles = StyleSheet.create({
  skeleton: { flex: 1 },
});

export default MediaViewerScreen;
