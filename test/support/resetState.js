import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';

import { setAccessToken } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import { clearQueryCache } from '../../src/api/queryPersistence';
import { apiMock } from './apiMock';

const { createdStores } = jest.requireMock('zustand');

configure({ asyncUtilTimeout: 15_000 });

// An infinite gcTime starts no timer that would outlive the test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(async () => {
  cleanup();
  apiMock.reset();
  setAccessToken(null);
  await clearQueryCache();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  await Promise.allSettled(
    createdStores.map((store) => store.setState(store.getInitialState(), true)),
  );
  await AsyncStorage.clear();
  await Promise.all(createdStores.map((store) => store.persist?.rehydrate()));
});
