import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { queryClient } from '../../src/api/queryClient';
import { resetApp } from './appLifecycle';

// Timers advance only inside `act` and `waitFor`, so no animation updates a component outside them.
jest.useFakeTimers();

configure({ asyncUtilTimeout: 15_000 });

// An infinite gcTime starts no timer that would outlive the test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(async () => {
  await resetApp();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
});
