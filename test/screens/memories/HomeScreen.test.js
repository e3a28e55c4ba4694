import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { applyMemoryChange, refreshMemory } from '../../../src/hooks/memoryCache';
import HomeScreen from '../../../src/screens/memories/HomeScreen';
import { apiMock } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import {
  buildDailyTiles,
  buildMediaItem,
  buildMemory,
  buildNoteTile,
  buildTile,
} from '../../support/builders/memories';
import { pressButton } from '../../support/interactions';
import {
  buildQueuedPhoto,
  listTileLabels,
  mockMemoryList,
  pullToRefresh,
  scrollToRow,
  setQueueState,
  TIMELINE_PATH,
} from '../../support/memoryGrid';
import { renderScreen } from '../../support/renderScreen';

const AS_FOLLOWER = { children: [buildChild({ role: 'family', can_add: false })] };

const renderHome = async (tiles, options) => {
  mockMemoryList(tiles);
  const result = await renderScreen(HomeScreen, options);
  await waitFor(() => expect(screen.queryByLabelText('Loading memories')).toBeNull());
  return result;
};

describe('the grid', () => {
  test('shows a memory under its month, with the child’s age', async () => {
    await renderHome([buildTile()]);

    expect(screen.getByRole('heading', { name: 'May 2024' })).toBeOnTheScreen();
    expect(screen.getByText('2 months')).toBeOnTheScreen();
  });

  test('names every mark of a tile', async () => {
    await renderHome([buildTile({ media_count: 5, visibility: 'parents' })]);

    expect(listTileLabels()).toEqual(['Photo, 10 May 2024, 5 items, parents only']);
  });

  test('shows the duration of a video', async () => {
    const cover = buildMediaItem({ kind: 'video', duration_s: 42 });

    await renderHome([buildTile({ type: 'video', cover_media: cover })]);

    expect(screen.getByText('0:42')).toBeOnTheScreen();
  });

  test('shows the text of a note', async () => {
    await renderHome([buildNoteTile('She said duck')]);

    expect(screen.getByText('She said duck')).toBeOnTheScreen();
  });

  test('opens a memory', async () => {
    const { onNavigate } = await renderHome([buildTile()]);

    await pressButton('Photo, 10 May 2024');

    expect(onNavigate).toHaveBeenCalledWith('MemoryDetail', { memoryId: 'memory-1' });
  });

  test('loads a failed page again on request', async () => {
    const tiles = buildDailyTiles(61);
    await renderHome(tiles);
    apiMock.onGet(TIMELINE_PATH).reply(500);
    await scrollToRow(18);
    await screen.findByRole('button', { name: 'Try again' });
    mockMemoryList(tiles);

    await pressButton('Try again');

    expect(await screen.findByLabelText('Photo, 30 January 2025')).toBeOnTheScreen();
  });
});

describe('with nothing to show', () => {
  test('a parent is invited to add the first memory', async () => {
    await renderHome([]);

    expect(screen.getByText('No memories yet. Add the first one.')).toBeOnTheScreen();
  });

  test('the add button opens Add Memory', async () => {
    const { onNavigate } = await renderHome([]);

    await pressButton('Add a memory');

    expect(onNavigate).toHaveBeenCalledWith('AddMemory', { childId: 'child-1' });
  });

  test('a follower is told where memories will come from', async () => {
    await renderHome([], AS_FOLLOWER);

    expect(screen.getByText(/When Mia’s parents share/)).toBeOnTheScreen();
  });

  test('a memory can be added after a failed load', async () => {
    apiMock.onGet(TIMELINE_PATH).replyOnce(500);
    const { onNavigate } = await renderHome([]);

    await pressButton('Add a memory');

    expect(onNavigate).toHaveBeenCalledWith('AddMemory', { childId: 'child-1' });
  });

  test('a failed load can be tried again', async () => {
    apiMock.onGet(TIMELINE_PATH).replyOnce(500);
    await renderHome([buildTile()]);

    await pressButton('Try again');

    expect(await screen.findByLabelText('Photo, 10 May 2024')).toBeOnTheScreen();
  });
});

test.each([
  [false, 0],
  [true, 1],
])('a follower with can_add=%s has %i add buttons', async (canAdd, expectedCount) => {
  await renderHome([buildTile()], { children: [buildChild({ role: 'friend', can_add: canAdd })] });

  expect(screen.queryAllByRole('button', { name: 'Add a memory' })).toHaveLength(expectedCount);
});

test('the child switcher opens the details of a parent’s child', async () => {
  const { onNavigate } = await renderHome([]);
  await pressButton('Mia, switch child');

  await pressButton('Edit Mia’s details');

  expect(onNavigate).toHaveBeenCalledWith('EditChild', { childId: 'child-1' });
});

test('the child switcher offers a follower no editing', async () => {
  await renderHome([], AS_FOLLOWER);

  await pressButton('Mia, switch child');

  expect(screen.queryByText('Edit Mia’s details')).toBeNull();
});

test('offline, the tiles stay under a banner after a failed refresh', async () => {
  await renderHome([buildTile()]);
  apiMock.onGet(TIMELINE_PATH).networkError();

  await act(async () => onlineManager.setOnline(false));
  await pullToRefresh();

  expect(screen.getByText('You’re offline. New memories will upload later.')).toBeOnTheScreen();
  expect(listTileLabels()).toEqual(['Photo, 10 May 2024']);
});

describe('a queued memory', () => {
  test('shows as pending and opens in its form', async () => {
    const { device, onNavigate } = await renderHome([]);
    await setQueueState(device, { entries: [buildQueuedPhoto()] });

    await pressButton('Photo, 10 May 2024, waiting to upload');

    expect(onNavigate).toHaveBeenCalledWith('EditMemory', { memoryId: 'queued-1' });
  });

  test('that failed is pending again after Retry', async () => {
    const { device } = await renderHome([]);
    await setQueueState(device, { entries: [buildQueuedPhoto({ failure: { code: 'timeout' } })] });

    await pressButton('Retry upload');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('that has an edit draft is marked as on hold', async () => {
    const { device } = await renderHome([]);
    const draft = { formKey: 'edit:queued-1', changes: { story: 'Duck' }, items: [] };

    await setQueueState(device, { entries: [buildQueuedPhoto()], drafts: [draft] });

    expect(await screen.findByText('On hold')).toBeOnTheScreen();
  });

  test('keeps its one tile mounted when it becomes ready', async () => {
    const { device } = await renderHome([]);
    await setQueueState(device, { entries: [buildQueuedPhoto()] });
    const queuedTile = screen.getByTestId('memory-tile');

    await act(async () => applyMemoryChange(buildMemory({ id: 'queued-1' })));

    await waitFor(() => expect(listTileLabels()).toEqual(['Photo, 10 May 2024']));
    expect(queuedTile).toBeOnTheScreen();
  });

  test('is not lost to a list response that was sent before it became ready', async () => {
    let sendOutdatedResponse;
    const outdatedResponse = new Promise((resolve) => (sendOutdatedResponse = resolve));
    apiMock.onGet(TIMELINE_PATH).replyOnce(() => outdatedResponse);
    mockMemoryList([buildTile()]);
    await renderScreen(HomeScreen);

    await act(async () => applyMemoryChange(buildMemory()));
    sendOutdatedResponse([200, { items: [], next_cursor: null }]);

    expect(await screen.findByLabelText('Photo, 10 May 2024')).toBeOnTheScreen();
  });
});

describe('a change on another phone', () => {
  const receiveChange = () =>
    act(() => refreshMemory({ memoryId: 'memory-1', childId: 'child-1' }));

  test('moves a memory to its new month', async () => {
    await renderHome([buildTile()]);
    apiMock.onGet('/memories/memory-1').reply(200, buildMemory({ taken_on: '2024-04-02' }));

    await receiveChange();

    expect(await screen.findByRole('heading', { name: 'April 2024' })).toBeOnTheScreen();
    expect(listTileLabels()).toEqual(['Photo, 2 April 2024']);
  });

  test('removes a memory that is no longer shared', async () => {
    await renderHome([buildTile()], AS_FOLLOWER);
    apiMock.onGet('/memories/memory-1').reply(403);

    await receiveChange();

    expect(await screen.findByText('No memories yet')).toBeOnTheScreen();
  });
});
