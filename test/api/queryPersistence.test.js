import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { queryClient } from '../../src/api/queryClient';
import {
  MAX_CACHE_CHARACTERS,
  MAX_PERSISTED_PAGE_COUNT,
  restoreQueryCache,
  serializeQueryCache,
} from '../../src/api/queryPersistence';

const STORAGE_KEY = 'dandle.queryCache';

const cacheQuery = (name, data, meta = { persist: true }) =>
  queryClient.fetchQuery({ queryKey: [name], queryFn: async () => data, meta });

const serializeCacheOf = (userId) =>
  serializeQueryCache({ buster: `1:${userId}`, timestamp: 1, clientState: dehydrate(queryClient) });

const getStoredData = (serializedCache) =>
  JSON.parse(serializedCache).clientState.queries.map(({ state }) => state.data);

const storeCacheOf = async (userId) => {
  await cacheQuery('children', ['Mia']);
  await AsyncStorage.setItem(STORAGE_KEY, serializeCacheOf(userId));
  queryClient.clear();
};

test('restores the cache of the same user, however old it is', async () => {
  await storeCacheOf('user-1');

  await restoreQueryCache('user-1');

  expect(queryClient.getQueryData(['children'])).toEqual(['Mia']);
});

test('discards the cache of another user', async () => {
  await storeCacheOf('user-1');

  await restoreQueryCache('user-2');

  expect(queryClient.getQueryData(['children'])).toBeUndefined();
});

test('stores only queries that have meta.persist', async () => {
  await cacheQuery('search', 'temporary', {});
  await restoreQueryCache('user-1');

  await cacheQuery('children', 'persisted');

  await waitFor(async () =>
    expect(getStoredData(await AsyncStorage.getItem(STORAGE_KEY))).toEqual(['persisted']),
  );
});

test('omits a query that exceeds the size limit', async () => {
  await cacheQuery('small', 'fits');
  await cacheQuery('large', 'x'.repeat(MAX_CACHE_CHARACTERS));

  expect(getStoredData(serializeCacheOf('user-1'))).toEqual(['fits']);
});

test('stores only the first pages of a long list', async () => {
  await cacheQuery('timeline', Array(50).fill({ items: [] }), { persist: true, isPageArray: true });

  const [pages] = getStoredData(serializeCacheOf('user-1'));

  expect(pages).toHaveLength(MAX_PERSISTED_PAGE_COUNT);
});
