import { useQuery } from '@tanstack/react-query';

import { listChildMemories, searchMemories } from '../services/memoryService';
import { findCursorToFetch, storeFirstPage, storePageAtCursor } from '../utils/tilePages';
import { memoryKeys } from './useMemories';

/** Describes one child's memories, narrowed by the from, to and album_id in `filters`. */
export const createChildMemorySource = (childId, filters) => ({
  queryKey: memoryKeys.list(childId, filters),
  fetchPage: (cursor) => listChildMemories(childId, { ...filters, cursor }),
  isPersisted: !filters.to,
});

export const createSearchSource = (filters) => ({
  queryKey: memoryKeys.search(filters),
  fetchPage: (cursor) => searchMemories({ ...filters, cursor }),
  isPersisted: false,
});

/**
 * Holds the loaded pages of a source. useInfiniteQuery would refetch all of them; this query
 * refetches the first, and useNearbyPageQuery fetches any other when it is about to be seen.
 */
export const useMemoryListQuery = ({ queryKey, fetchPage, isPersisted }) =>
  useQuery({
    queryKey,
    queryFn: async ({ client }) => {
      const page = await fetchPage();
      return storeFirstPage(client.getQueryData(queryKey) ?? [], page);
    },
    staleTime: 0,
    meta: { persist: isPersisted, isPageArray: true },
  });

/** Fetches the first stale or missing page among `nearbyTiles` into the list of a source. */
export const useNearbyPageQuery = ({ queryKey, fetchPage }, pages, nearbyTiles) => {
  const cursor =
    pages && nearbyTiles.length > 0
      ? findCursorToFetch(pages, nearbyTiles[0], nearbyTiles.at(-1))
      : null;

  return useQuery({
    queryKey: ['memory-pages', queryKey, cursor],
    queryFn: async ({ client }) => {
      const page = await fetchPage(cursor);
      client.setQueryData(queryKey, (cached) => cached && storePageAtCursor(cached, cursor, page));
      return null;
    },
    enabled: cursor !== null,
    staleTime: 0,
    gcTime: 0,
  });
};
