import { MAX_ITEMS_PER_MEMORY } from '../constants/media';
import { deleteMediaItem, uploadMediaItem } from '../services/mediaService';
import { createMemory, getMemory, updateMemory } from '../services/memoryService';
import { getFullSizeCacheKey, getThumbnailCacheKey } from '../utils/imageCacheKeys';
import { compressItem } from './compressItem';
import { buildStoryMerge, overwritesStory } from './entryEdit';
import { attributeToItem } from './failures';

// The part of an item's progress that compression takes; uploading takes the rest.
const COMPRESSION_FRACTIONS = { image: 0.1, video: 0.5 };

// React Native's AbortSignal has no throwIfAborted.
const throwIfAborted = (signal) => {
  if (signal.aborted) {
    throw new Error('The upload attempt was aborted');
  }
};

/** Deleting an album keeps its memories, including those that are still queued. */
const sendWithAlbumFallback = async (sendRequest, body, signal) => {
  try {
    return await sendRequest(body);
  } catch (error) {
    if (error.code !== 'album_unavailable') {
      throw error;
    }
    throwIfAborted(signal);
    return sendRequest({ ...body, album_id: null });
  }
};

/** Returns the fields to update. A merge is stored first, so that a retry does not merge again. */
const prepareChanges = async (queue, entry, serverStory) => {
  let { unsentChanges } = entry;
  if (overwritesStory(entry, serverStory)) {
    const merge = buildStoryMerge(entry, serverStory);
    await queue.updateEntry(entry.id, () => merge);
    unsentChanges = merge.unsentChanges;
  }
  return 'story' in unsentChanges
    ? { ...unsentChanges, expected_story: serverStory }
    : unsentChanges;
};

/**
 * An earlier attempt may have created the row, and a repeated create changes none of its fields but
 * can lower its media_count, which could publish it to the old audience. So the create sends the
 * highest count, and one update then sets the fields and the real count together.
 */
const createEditedMemory = async (queue, entry, signal) => {
  const { memory, items } = entry;
  // A note cannot be created with that count. The update's count of 0 makes the row a note.
  const type = memory.type === 'note' ? 'photo' : memory.type;
  const unfinishedMemory = { ...memory, type, media_count: MAX_ITEMS_PER_MEMORY };
  const row = await sendWithAlbumFallback(createMemory, unfinishedMemory, signal);
  throwIfAborted(signal);
  const fields = await prepareChanges(queue, entry, row.story);
  throwIfAborted(signal);
  const changes = { ...fields, media_count: items.length };
  return sendWithAlbumFallback((body) => updateMemory(memory.id, body), changes, signal);
};

/** Returns the server's row, which lists the items that an earlier attempt stored. */
const prepareMemory = async (queue, entry, signal) => {
  if (entry.action === 'append') {
    return getMemory(entry.memory.id);
  }
  if (!entry.unsentChanges) {
    const body = { ...entry.memory, media_count: entry.items.length };
    return sendWithAlbumFallback(createMemory, body, signal);
  }
  const memory = await createEditedMemory(queue, entry, signal);
  throwIfAborted(signal);
  await queue.updateEntry(entry.id, () => ({ unsentChanges: null, replacedStories: [] }));
  return memory;
};

// An acknowledged item that a ready memory lacks was removed by an edit, and stays removed. One that
// an unfinished memory lacks was erased by the server's cleanup, and is sent again.
const isItemSent = (item, memory) =>
  (item.isAcknowledged && memory.upload_state === 'ready') ||
  memory.media.some((media) => media.id === item.id);

const getNextPosition = (memory) => Math.max(-1, ...memory.media.map((item) => item.position)) + 1;

/** Lets the server's tile replace the queued one without a download. Errors are ignored. */
const seedImageCache = (files, item) => {
  const path = item.kind === 'image' ? item.compressedPath : item.posterPath;
  const cacheKeys = path ? [getThumbnailCacheKey(item), getFullSizeCacheKey(item)] : [];
  return Promise.allSettled(
    cacheKeys.map((cacheKey) => files.copyToImageCache(files.getDocumentUri(path), cacheKey)),
  );
};

/**
 * Returns the processor's `sendEntry`. Every request is idempotent, so an attempt can end at any
 * step. `signal` is checked before each request, because the session may belong to another user
 * once it has aborted. `onSent(memory)` receives the ready memory.
 */
export const createEntrySender = ({ device, queue, onSent }) => {
  const updateItem = (entry, item, changes) =>
    queue.updateEntry(entry.id, ({ items }) => ({
      items: items.map((other) => (other.id === item.id ? { ...other, ...changes } : other)),
    }));

  // A full disk must not stop the upload, which frees space.
  const markMayBePublished = (entry) =>
    queue.updateEntry(entry.id, () => ({ mayBePublished: true })).catch(() => {});

  /** Keeps the compressed file, so that a retry does not encode a video again. */
  const storeCompressedFile = async (entry, item, { signal, onProgress }) => {
    const uri = await compressItem(device, item, onProgress);
    if (signal.aborted) {
      await device.files.deleteFile(uri);
    }
    throwIfAborted(signal);
    const compressedPath = await queue.itemFiles.storeFile(uri, item.kind);
    await updateItem(entry, item, { compressedPath });
    return compressedPath;
  };

  const sendItem = async (entry, item, { position, signal, onProgress }) => {
    const compressionFraction = COMPRESSION_FRACTIONS[item.kind];
    const compressedPath =
      item.compressedPath ??
      (await storeCompressedFile(entry, item, {
        signal,
        onProgress: (fraction) => onProgress(fraction * compressionFraction),
      }));
    if (item === entry.items.at(-1)) {
      await markMayBePublished(entry);
    }
    throwIfAborted(signal);
    await uploadMediaItem(device, entry.memory.id, {
      id: item.id,
      position,
      uri: device.files.getDocumentUri(compressedPath),
      signal,
      onProgress: (fraction) =>
        onProgress(compressionFraction + fraction * (1 - compressionFraction)),
    }).catch((error) => {
      throw attributeToItem(error, item.id);
    });
    await updateItem(entry, item, { isAcknowledged: true });
    throwIfAborted(signal);
    await seedImageCache(device.files, { ...item, compressedPath });
  };

  return async (entry, { signal, onProgress }) => {
    // With no item left to upload, as for a note, the first requests make the memory ready.
    if (entry.items.every((item) => item.compressedPath !== null)) {
      await markMayBePublished(entry);
      throwIfAborted(signal);
    }
    const memory = await prepareMemory(queue, entry, signal);
    let position = getNextPosition(memory);

    for (const [index, item] of entry.items.entries()) {
      throwIfAborted(signal);
      if (!isItemSent(item, memory)) {
        await sendItem(entry, item, {
          position,
          signal,
          onProgress: (fraction) => onProgress((index + fraction) / entry.items.length),
        });
        position += 1;
      }
      if (index === 0 && entry.replacedMediaId) {
        throwIfAborted(signal);
        await deleteMediaItem(memory.id, entry.replacedMediaId);
      }
    }

    throwIfAborted(signal);
    const sentMemory = entry.items.length > 0 ? await getMemory(memory.id) : memory;
    if (sentMemory.upload_state !== 'ready') {
      throw new Error(`Memory id=${memory.id} has upload_state=${sentMemory.upload_state}`);
    }
    throwIfAborted(signal);
    onSent(sentMemory);
  };
};
