import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createPersistedStore,
  waitForPersistedStores,
} from '../../src/stores/createPersistedStore';

const STORAGE_KEY = 'dandle.sample';

const openStore = async (storedValue, options) => {
  await AsyncStorage.setItem(STORAGE_KEY, storedValue);
  const store = createPersistedStore({
    name: 'sample',
    version: 2,
    initialState: { text: '' },
    ...options,
  });
  await waitForPersistedStores();
  return store;
};

test('restores the stored state', async () => {
  const store = await openStore('{"version":2,"state":{"text":"kept"}}');

  expect(store.getState()).toEqual({ text: 'kept' });
});

test('migrates the state of an earlier version', async () => {
  const store = await openStore('{"version":1,"state":{"story":"kept"}}', {
    migrate: ({ story }) => ({ text: story }),
  });

  expect(store.getState()).toEqual({ text: 'kept' });
});

test.each([
  ['a damaged value', '{"version":2,"sta'],
  ['the value of a later version', '{"version":3,"state":{"text":"newer"}}'],
])('refuses to overwrite %s', async (_description, storedValue) => {
  const store = await openStore(storedValue);

  await expect(store.setState({ text: 'replacement' })).rejects.toThrow();

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(storedValue);
});
