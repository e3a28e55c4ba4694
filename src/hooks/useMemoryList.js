import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listChildMemories, searchMemories } from '../services/memoryService';
import {
  findCursorToFetch,
  listTiles,
  storeFirstPage,
  storePageAtCursor,
} from '../utils/tilePages';
import { matchesFilters, mergeQueuedTiles } from '../utils/tiles';
import { memoryKeys } from './useMemories';
import { useQueuedMemories } from './useUploadQueue';

// useInfiniteQuery would refetch every loaded page. This query refetches the first one, and
// useNearbyPageQuery fetches any other page when it is about to be seen.
const useMemoryList = ({ queryKey, fetchPage, isPersisted }) => {
  const query = useQuery({
    queryKey,
    queryFn: async ({ client }) => {
      const page = await fetchPage();
      return storeFirstPage(client.getQueryData(queryKey) ?? [], page);
    },
    staleTime: 0,
    meta: { persist: isPersisted, isPageArray: true },
  });
  const tiles = useMemo(() => listTiles(query.data ?? []), [query.data]);
  return { query, queryKey, fetchPage, tiles };
};

/** Returns the `list` of a MemoryGrid: one child's memories within from, to and album_id. */
export const useReadyMemoryList = (childId, filters = {}) =>
  useMemoryList({
    queryKey: memoryKeys.list(childId, filters),
    fetchPage: (cursor) => listChildMemories(childId, { ...filters, cursor }),
    isPersisted: !filters.to,
  });

/** As useReadyMemoryList, with the matching memories of the upload queue. */
export const useChildMemoryList = (childId, { from, to, album_id } = {}) => {
  const filters = useMemo(() => ({ from, to, album_id }), [from, to, album_id]);
  const list = useReadyMemoryList(childId, filters);
  const queuedMemories = useQueuedMemories(childId);
  const tiles = useMemo(() => {
    const queuedTiles = queuedMemories.filter((memory) => matchesFilters(memory, filters));
    return mergeQueuedTiles(list.tiles, queuedTiles);
  }, [list.tiles, queuedMemories, filters]);
  return { ...list, tiles };
};

/** Returns the `list` of a MemoryGrid for the query parameters of a search. */
export const useSearchResultList = (filters) =>
  useMemoryList({
    queryKey: memoryKeys.search(filters),
    fetchPage: (cursor) => searchMemories({ ...filters, cursor }),
    isPersisted: false,
  });

/** Fetches the first stale or missing page among `nearbyTiles` into `list`. */
export const useNearbyPageQuery = ({ query, queryKey, fetchPage }, nearbyTiles) => {
  const cursor =
    query.data && nearbyTiles.length > 0
      ? findCursorToFetch(query.data, nearbyTiles[0], nearbyTiles.at(-1))
      : null;

  return useQuery({
    queryKey: ['memory-pages', queryKey, cursor],
    queryFn: async ({ client }) => {
      const page = await fetchPage(cursor);
      client.setQueryData(queryKey, (pages) => pages && storePageAtCursor(pages, cursor, page));
      return null;
    },
    enabled: cursor !== null,
    staleTime: 0,
    gcTime: 0,
  });
};
