import { useEffect } from 'react';

import { useQueueState, useUploadQueue } from '../../hooks/useUploadQueue';
import EmptyState from '../EmptyState';
import ListSkeleton from '../ListSkeleton';
import Screen from '../Screen';

/** Renders its screen once the stored drafts and queue entries have loaded. */
const QueueBoundary = ({ skeleton = <ListSkeleton />, children, ...screenProps }) => {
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
    <Screen {...screenProps}>
      {openError ? (
        <EmptyState
          illustration="error"
          title="This didn’t open"
          message="Dandle couldn’t read the drafts on this phone. Nothing has been deleted."
          actionLabel="Try again"
          onAction={queue.open}
        />
      ) : (
        skeleton
      )}
    </Screen>
  );
};

export default QueueBoundary;
