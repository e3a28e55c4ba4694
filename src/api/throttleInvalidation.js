import { queryClient } from './queryClient';

export const MIN_REFETCH_INTERVAL_MS = 3000;

// A query is in this map during its interval. The value is whether it needs another refetch.
const throttledQueries = new WeakMap();

const throttleRefetch = (query) => {
  if (throttledQueries.has(query)) {
    throttledQueries.set(query, true);
    return;
  }
  throttledQueries.set(query, false);
  queryClient.invalidateQueries({ predicate: (other) => other === query });
  setTimeout(() => {
    const needsRefetch = throttledQueries.get(query);
    throttledQueries.delete(query);
    if (needsRefetch) {
      throttleRefetch(query);
    }
  }, MIN_REFETCH_INTERVAL_MS);
};

/**
 * Invalidates the queries below `queryKey`, for changes that come in bursts. An active query is
 * refetched at once, and then at most once per MIN_REFETCH_INTERVAL_MS.
 */
export const throttleInvalidation = (queryKey) => {
  queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  queryClient.getQueryCache().findAll({ queryKey, type: 'active' }).forEach(throttleRefetch);
};
