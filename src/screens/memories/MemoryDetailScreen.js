import { useEffect } from 'react';

import ErrorState from '../../components/ErrorState';
import MemoryDetail from '../../components/memoryDetail/MemoryDetail';
import MemoryDetailPlaceholder from '../../components/memoryDetail/MemoryDetailPlaceholder';
import OverlayHeader from '../../components/memoryDetail/OverlayHeader';
import Screen from '../../components/Screen';
import UnavailableState from '../../components/UnavailableState';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { applyMemoryRemoval, findCachedTile } from '../../hooks/memoryCache';
import { useChild } from '../../hooks/useChildren';
import { useMemoryQuery } from '../../hooks/useMemories';

const MemoryDetailScreen = ({ route }) => {
  const { memoryId } = route.params;
  const { data: memory, error, refetch } = useMemoryQuery(memoryId);
  const child = useChild(memory?.child_id);
  const cachedCopy = memory ?? findCachedTile(memoryId);
  const isForbidden = error?.status === 403;

  useEffect(() => {
    if (isForbidden && cachedCopy) {
      applyMemoryRemoval(cachedCopy);
    }
  }, [isForbidden, cachedCopy]);

  if (isForbidden || (error && !cachedCopy)) {
    return (
      <Screen offlineMessage={OFFLINE_MESSAGES.onlineOnly} scroll={false}>
        {isForbidden ? (
          <UnavailableState message="This memory has been deleted, or it’s no longer shared with you." />
        ) : (
          <ErrorState error={error} onRetry={refetch} />
        )}
      </Screen>
    );
  }

  return (
    <Screen scroll={false} showHeader={false} background="plain">
      {memory && child ? (
        <MemoryDetail key={memoryId} memory={memory} child={child} />
      ) : (
        <>
          <OverlayHeader />
          <MemoryDetailPlaceholder tile={cachedCopy} error={error} onRetry={refetch} />
        </>
      )}
    </Screen>
  );
};

export default MemoryDetailScreen;
