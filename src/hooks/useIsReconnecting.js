import { create } from 'zustand';

import { isAwaitingServer, queryClient } from '../api/queryClient';

/** Whether a mounted screen shows cached data because the server does not answer. */
export const useIsReconnecting = create(() => false);

const queryCache = queryClient.getQueryCache();

// One subscription serves every image and screen, each of which would otherwise scan the cache.
queryCache.subscribe(() =>
  useIsReconnecting.setState(
    queryCache.getAll().some((query) => isAwaitingServer(query) && query.isActive()),
  ),
);
