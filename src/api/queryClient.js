import { onlineManager, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const UNUSED_QUERY_LIFETIME_MS = 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 1;
const RECONNECTION_INTERVAL_MS = 15_000;

const shouldRetryQuery = (failureCount, error) =>
  failureCount < MAX_RETRY_COUNT && error.isRetryable === true && onlineManager.isOnline();

/** Whether `query` holds cached data that the server could not be reached to refresh. */
export const isAwaitingServer = ({ state }) =>
  state.error?.isRetryable === true && state.data !== undefined;

const getRefetchInterval = (query) =>
  isAwaitingServer(query) && onlineManager.isOnline() && RECONNECTION_INTERVAL_MS;

// networkMode 'always' makes a request fail while offline. By default it would pause, and the
// screen would show progress with no explanation.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: UNUSED_QUERY_LIFETIME_MS,
      networkMode: 'always',
      refetchOnReconnect: 'always',
      refetchInterval: getRefetchInterval,
      retry: shouldRetryQuery,
    },
    mutations: { networkMode: 'always' },
  },
});
