import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '../../src/api/queryClient';
import { MIN_REFETCH_INTERVAL_MS, throttleInvalidation } from '../../src/api/throttleInvalidation';

const QUERY_KEY = ['counts'];

let queryFn;
let unsubscribe;

beforeEach(() => {
  queryFn = jest.fn(async () => 1);
  const options = { queryKey: QUERY_KEY, queryFn, initialData: 0 };
  unsubscribe = new QueryObserver(queryClient, options).subscribe(() => {});
});

afterEach(() => unsubscribe());

test.each([
  ['one change is refetched at once', 1, 0, 1],
  ['one change is not refetched again', 1, 3 * MIN_REFETCH_INTERVAL_MS, 1],
  ['a burst is refetched once within the interval', 50, MIN_REFETCH_INTERVAL_MS - 1, 1],
  ['a burst is refetched once more after the interval', 50, 3 * MIN_REFETCH_INTERVAL_MS, 2],
])('%s', async (_description, changeCount, elapsedMs, expectedFetchCount) => {
  Array(changeCount).fill(QUERY_KEY).forEach(throttleInvalidation);

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(queryFn).toHaveBeenCalledTimes(expectedFetchCount);
});

test('an inactive query is only marked as invalidated', () => {
  unsubscribe();

  throttleInvalidation(QUERY_KEY);

  expect(queryClient.getQueryState(QUERY_KEY)).toMatchObject({
    isInvalidated: true,
    fetchStatus: 'idle',
  });
});
