import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDevice } from '../context/DeviceContext';
import { useSessionStore } from '../stores/sessionStore';
import { hasDraftContent } from '../uploads/drafts';
import { getQueuedTile } from '../uploads/queuedTiles';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { getUploadQueue } from '../uploads/userQueues';

/** Returns the signed-in user's queue. */
export const useUploadQueue = () => {
  const userId = useSessionStore((state) => state.user?.id);
  return getUploadQueue(useDevice(), userId);
};

export const useQueueState = (selector) => useStore(useUploadQueue().store, selector);

/** Returns a grid tile for each unsent memory of `childId`. Upload progress does not change them. */
export const useQueuedMemories = (childId) => {
  const { files } = useDevice();
  return useQueueState(
    useShallow((state) =>
      state.entries
        .filter((entry) => entry.action === 'create' && entry.memory.child_id === childId)
        .map((entry) => getQueuedTile(files, state, entry)),
    ),
  );
};

/** Returns the entry that will create `memoryId`, or undefined. */
export const useQueuedEntry = (memoryId) =>
  useQueueState(({ entries }) =>
    entries.find((entry) => entry.action === 'create' && entry.memory.id === memoryId),
  );

/** Returns a fraction while `memoryId` is uploading, otherwise null. */
export const useUploadProgress = (memoryId) =>
  useQueueState(({ entries, activeEntryId, activeProgress }) =>
    entries.find(({ id }) => id === activeEntryId)?.memory.id === memoryId ? activeProgress : null,
  );

/** Counts the items of `memoryId` that are still in the queue. */
export const useQueuedItemCount = (memoryId) =>
  useQueueState(
    ({ entries }) =>
      entries.filter((entry) => entry.memory.id === memoryId).flatMap(({ items }) => items).length,
  );

/** Counts the queue entries and drafts that exist only on this phone. */
export const useUnsentMemoryCount = () =>
  useQueueState(
    ({ entries, drafts, unreadableRecordCount }) =>
      entries.length + drafts.filter(hasDraftContent).length + unreadableRecordCount,
  );

export const useRetryUpload = () => {
  const queue = useUploadQueue();
  return useCallback(
    (memoryId) =>
      queue.store
        .getState()
        .entries.filter((entry) => entry.memory.id === memoryId)
        .forEach((entry) => queue.retryEntry(entry.id).catch(showStorageErrorToast)),
    [queue],
  );
};
