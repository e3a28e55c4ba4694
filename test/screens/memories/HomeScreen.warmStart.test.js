import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { apiMock, createPendingResponse } from '../../support/apiMock';
import { killApp } from '../../support/appLifecycle';
import { buildTile } from '../../support/builders/memories';
import { createFakeDevice, createFakeNetwork } from '../../support/fakes';
import { mockMemoryList } from '../../support/memoryGrid';
import { renderApp } from '../../support/renderApp';

const CACHE_STORAGE_KEY = 'dandle.queryCache';

/** Runs the app until its timeline is on disk, then discards everything that was in memory. */
const runAndKillApp = async () => {
  mockMemoryList([buildTile()]);
  await renderApp();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toMatch('memory-1'),
  );
  await killApp();
};

beforeEach(runAndKillApp);

test('a warm start shows the cached timeline before any request returns', async () => {
  apiMock.onGet(/.*/).reply(createPendingResponse);

  await renderApp();

  expect(await screen.findByLabelText('Photo, 10 May 2024')).toBeOnTheScreen();
});

test('an offline start shows the cached timeline and the banner', async () => {
  apiMock.onGet(/.*/).networkError();

  await renderApp({
    device: createFakeDevice({ network: createFakeNetwork({ isOnline: false }) }),
  });

  expect(await screen.findByLabelText('Photo, 10 May 2024')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});
