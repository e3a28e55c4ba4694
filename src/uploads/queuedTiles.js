import { isEntryHeld } from './entryEdit';
import { getPreviewUri } from './itemFiles';

// Sending an item replaces its entry but not `entry.memory`.
const tilesByMemory = new WeakMap();

export const getUploadState = (queueState, entry) => {
  if (isEntryHeld(queueState, entry)) {
    return 'held';
  }
  if (entry.failure) {
    return 'failed';
  }
  return entry.id === queueState.activeEntryId ? 'uploading' : 'pending';
};

const buildCoverMedia = (files, item) => ({
  id: item.id,
  kind: item.kind,
  duration_s: item.durationS,
  local_uri: getPreviewUri(files, item),
});

/** Returns the grid tile of an entry: the same object for as long as it looks the same. */
export const getQueuedTile = (files, queueState, entry) => {
  const { memory, items } = entry;
  const uploadState = getUploadState(queueState, entry);
  const cachedTile = tilesByMemory.get(memory);
  if (cachedTile?.upload_state !== uploadState || cachedTile.media_count !== items.length) {
    tilesByMemory.set(memory, {
      ...memory,
      created_at: entry.queuedAt,
      story_excerpt: memory.type === 'note' ? memory.story : null,
      media_count: items.length,
      upload_state: uploadState,
      cover_media: items.length > 0 ? buildCoverMedia(files, items[0]) : null,
    });
  }
  return tilesByMemory.get(memory);
};
