import { queryClient } from '../api/queryClient';
import { throttleInvalidation } from '../api/throttleInvalidation';
import { getMemory } from '../services/memoryService';
import { refreshCommentDraftChild } from '../stores/commentDraftStore';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { listTiles, removeTile, upsertTile } from '../utils/tilePages';
import { matchesFilters, toTile } from '../utils/tiles';
import { albumKeys } from './useAlbums';
import { memoryKeys } from './useMemories';

const updateLists = (queryKeyPrefix, updatePages) => {
  for (const [queryKey, pages] of queryClient.getQueriesData({ queryKey: queryKeyPrefix })) {
    if (pages) {
      queryClient.setQueryData(queryKey, updatePages(pages, queryKey.at(-1)));
    }
  }
};

// A response that is already in flight can predate the change, and would undo it.
const restartListFetches = async (childId) => {
  const queryKey = memoryKeys.lists(childId);
  if (queryClient.isFetching({ queryKey }) === 0) {
    return;
  }
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
};

const invalidateDerivedQueries = (childId) => {
  restartListFetches(childId);
  throttleInvalidation(memoryKeys.summaries(childId));
  throttleInvalidation(memoryKeys.searches);
  throttleInvalidation(albumKeys.list(childId));
};

/** Returns the memory's tile from any cached list, or undefined. */
export const findCachedTile = (memoryId) =>
  queryClient
    .getQueriesData({ predicate: (query) => query.meta?.isPageArray === true })
    .flatMap(([, pages]) => listTiles(pages ?? []))
    .find((tile) => tile.id === memoryId);

/** Writes a MemoryRead to its detail query and to its tile in every cached list. */
export const storeMemory = (memory) => {
  queryClient.setQueryData(memoryKeys.detail(memory.id), memory);
  refreshCommentDraftChild(memory).catch(showStorageErrorToast);
  if (memory.upload_state !== 'ready') {
    return;
  }

  const tile = toTile(memory);
  updateLists(memoryKeys.lists(memory.child_id), (pages, filters) =>
    matchesFilters(tile, filters) ? upsertTile(pages, tile) : removeTile(pages, tile.id),
  );
  // Only the server can match search_text, so search results are updated but never extended.
  updateLists(memoryKeys.searches, (pages) =>
    listTiles(pages).some(({ id }) => id === tile.id) ? upsertTile(pages, tile) : pages,
  );
};

const removeFromChildLists = (childId, memoryId) =>
  updateLists(memoryKeys.lists(childId), (pages) => removeTile(pages, memoryId));

/** Updates the cache after a memory was created, edited, restored or moved from `previousChildId`. */
export const applyMemoryChange = (memory, previousChildId = memory.child_id) => {
  storeMemory(memory);
  invalidateDerivedQueries(memory.child_id);
  if (previousChildId !== memory.child_id) {
    removeFromChildLists(previousChildId, memory.id);
    invalidateDerivedQueries(previousChildId);
  }
};

/** Updates the cache after a memory was deleted or hidden from the user. */
export const applyMemoryRemoval = (memory) => {
  removeFromChildLists(memory.child_id, memory.id);
  updateLists(memoryKeys.searches, (pages) => removeTile(pages, memory.id));
  queryClient.resetQueries({ queryKey: memoryKeys.detail(memory.id) });
  invalidateDerivedQueries(memory.child_id);
};

/** Refetches one memory that changed on the server, with its likes and comments. */
export const refreshMemory = async ({ memoryId, childId }) => {
  try {
    applyMemoryChange(await getMemory(memoryId), childId);
    queryClient.invalidateQueries({ queryKey: memoryKeys.comments(memoryId) });
    queryClient.invalidateQueries({ queryKey: memoryKeys.likers(memoryId) });
  } catch (error) {
    if (error.status === 403) {
      applyMemoryRemoval({ id: memoryId, child_id: childId });
    } else {
      queryClient.invalidateQueries({ queryKey: memoryKeys.detail(memoryId) });
      queryClient.invalidateQueries({ queryKey: memoryKeys.lists(childId) });
    }
  }
};
