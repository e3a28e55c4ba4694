import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import MediaViewer from '../../components/memoryDetail/MediaViewer';
import Screen from '../../components/Screen';
import UnavailableState from '../../components/UnavailableState';
import { useMemoryQuery } from '../../hooks/useMemories';

const MediaViewerScreen = ({ navigation, route }) => {
  const { memoryId, mediaIndex } = route.params;
  const { data: memory, refetch } = useMemoryQuery(memoryId);
  const isFocused = useIsFocused();

  // The viewer opens on a cached memory, which leaves the cache only when access to it ends.
  if (!memory) {
    return (
      <Screen scroll={false} leading="close">
        <UnavailableState />
      </Screen>
    );
  }

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <MediaViewer
        memory={memory}
        initialIndex={mediaIndex}
        onClose={() => navigation.goBack()}
        onPlaybackError={refetch}
      />
    </>
  );
};

export default MediaViewerScreen;
