import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';

import { setAccessToken } from '../../src/api/client';
import { clearQueryCache } from '../../src/api/queryPersistence';
import { apiMock } from './apiMock';

const { createdStores } = jest.requireMock('zustand');

/** Unmounts the app and discards its in-memory state. AsyncStorage then holds only `storedPairs`. */
export const resetApp = async (storedPairs = []) => {
  await cleanupAsync();
  apiMock.reset();
  setAccessToken(null);
  await clearQueryCache();
  await Promise.allSettled(
    createdStores.map((store) => store.setState(store.getInitialState(), true)),
  );
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedPairs);
  await Promise.all(createdStores.map((store) => store.persist?.rehydrate()));
};

/** Discards everything that the app has not written to disk. */
export const killApp = async () =>
  resetApp(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
