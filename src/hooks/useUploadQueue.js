import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '../context/DeviceContext';
import { useSessionStore } from '../stores/sessionStore';
import { hasDraftContent } from '../uploads/drafts';
import { getPreviewUri } from '../uploads/itemFiles';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { getUploadQueue } from '../uploads/userQueues';

/** Returns the signed-in user's queue. */
export const useUploadQueue = () => {
  const userId = useSessionStore((state) => state.user?.id);
  return getUploadQueue(useDevice(), userId);
};

export const useQueueState = (selector) => useStore(useUploadQueue().store, selector);

export const getUploadState = (entry, activeEntryId) => {
  if (entry.failure) {
    return 'failed';
  }
  return entry.id === activeEntryId ? 'uploading' : 'pending';
};

const buildCoverMedia = (files, item) => ({
  id: item.id,
  kind: item.kind,
  duration_s: item.durationS,
  local_uri: getPreviewUri(files, item),
});

/** Returns a grid tile for each unsent memory of `childId`. Upload progress does not change them. */
export const useQueuedMemories = (childId) => {
  const { files } = useDevice();
  const entries = useQueueState((state) => state.entries);
  const activeEntryId = useQueueState((state) => state.activeEntryId);

  return useMemo(
    () =>
      entries
        .filter((entry) => entry.action === 'create' && entry.memory.child_id === childId)
        .map((entry) => ({
          ...entry.memory,
          created_at: entry.queuedAt,
          story_excerpt: entry.memory.type === 'note' ? entry.memory.story : null,
          media_count: entry.items.length,
          upload_state: getUploadState(entry, activeEntryId),
          cover_media: entry.items.length > 0 ? buildCoverMedia(files, entry.items[0]) : null,
        })),
    [activeEntryId, childId, entries, files],
  );
};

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
