import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { queryClient } from './queryClient';

// Increment when the shape of a persisted query changes. The cache is then discarded and refetched.
const CACHE_FORMAT_VERSION = 1;

// At 3 bytes per character at most, this stays under Android's 2 MB limit for one value and leaves
// most of AsyncStorage's 6 MB to the upload queue.
export const MAX_CACHE_CHARACTERS = 600_000;
export const MAX_PERSISTED_PAGE_COUNT = 3;

let stopPersistence = null;

const trimPages = ({ meta, state }) =>
  meta.isPageArray ? state.data.slice(0, MAX_PERSISTED_PAGE_COUNT) : state.data;

// A query whose last refetch failed is stored with its last data. Every restored query is stale.
const toStoredQuery = (query) => ({
  ...query,
  state: {
    ...query.state,
    data: trimPages(query),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  },
});

const isQueryActive = ({ queryHash }) =>
  queryClient.getQueryCache().get(queryHash)?.isActive() ?? false;

const compareQueryPriority = (first, second) =>
  isQueryActive(second) - isQueryActive(first) ||
  second.state.dataUpdatedAt - first.state.dataUpdatedAt;

/** Serializes the queries that fit in MAX_CACHE_CHARACTERS: those on screen, then the newest. */
export const serializeQueryCache = (persistedClient) => {
  const candidates = persistedClient.clientState.queries
    .map(toStoredQuery)
    .sort(compareQueryPriority);
  const queries = [];
  let characterCount = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_CACHE_CHARACTERS) {
      queries.push(query);
      characterCount += queryLength;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
};

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'dandle.queryCache',
  serialize: serializeQueryCache,
});

/** Restores the queries of `userId` that have `meta.persist`, and stores their later changes. */
export const restoreQueryCache = async (userId) => {
  stopPersistence?.();
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    buster: `${CACHE_FORMAT_VERSION}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.persist === true && query.state.data !== undefined,
    },
  });
  stopPersistence = unsubscribe;
  // The library discards an unreadable cache before it rejects, and the server has all of its data.
  await Promise.allSettled([restoration]);
};

export const clearQueryCache = async () => {
  stopPersistence?.();
  queryClient.clear();
  await persister.removeClient();
};
