import { useEffect } from 'react';

import { useQueueState, useUploadQueue } from '../../hooks/useUploadQueue';
import ErrorState from '../ErrorState';
import ListSkeleton from '../ListSkeleton';
import Screen from '../Screen';

/** Renders its screen once the stored drafts and queue entries have loaded. */
const QueueBoundary = ({ title, children }) => {
  const queue = useUploadQueue();
  const isOpen = useQueueState((state) => state.isOpen);
  const openError = useQueueState((state) => state.openError);

  useEffect(() => {
    queue.open();
  }, [queue]);

  if (isOpen) {
    return children;
  }
  return (
    <Screen title={title}>
      {openError ? <ErrorState error={openError} onRetry={queue.open} /> : <ListSkeleton />}
    </Screen>
  );
};

export default QueueBoundary;
