import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../../src/api/queryClient';
import { findCachedTile, refreshMemory } from '../../../src/hooks/memoryCache';
import { memoryKeys } from '../../../src/hooks/useMemories';
import MemoryDetailScreen from '../../../src/screens/memories/MemoryDetailScreen';
import { apiMock } from '../../support/apiMock';
import {
  buildAuthor,
  buildMediaItem,
  buildMemory,
  buildTile,
} from '../../support/builders/memories';
import { pressButton, swipeToPage } from '../../support/interactions';
import { MEMORY_PATH, renderMemoryDetail } from '../../support/memoryDetail';
import { renderScreen, waitUntilClosed } from '../../support/renderScreen';

const TWO_ITEMS = [buildMediaItem(), buildMediaItem({ id: 'media-2' })];

const cacheTimelineTile = () =>
  queryClient.prefetchQuery({
    queryKey: memoryKeys.list('child-1', {}),
    queryFn: () => [{ items: [buildTile()], next_cursor: null }],
    meta: { isPageArray: true },
  });

const openMemory = () => renderScreen(MemoryDetailScreen, { params: { memoryId: 'memory-1' } });

test('shows the date, age, author, audience and story', async () => {
  await renderMemoryDetail({ story: 'A real smile.' });

  expect(screen.getByRole('heading', { name: '10 May 2024' })).toBeOnTheScreen();
  expect(screen.getByText('8 weeks old · added by Mum')).toBeOnTheScreen();
  expect(screen.getByText('Family')).toBeOnTheScreen();
  expect(screen.getByText('A real smile.')).toBeOnTheScreen();
});

test('shows the story of a note once', async () => {
  await renderMemoryDetail({ type: 'note', story: 'She said duck', cover_media: null });

  expect(screen.getAllByText('She said duck')).toHaveLength(1);
});

test('credits a deleted account as a former member', async () => {
  const author = buildAuthor({ id: null, display_name: null, is_former_member: true });

  await renderMemoryDetail({ author });

  expect(screen.getByText(/added by a former member/)).toBeOnTheScreen();
});

test('the counter follows a swipe of the carousel', async () => {
  await renderMemoryDetail({ media: TWO_ITEMS });

  await swipeToPage('media-carousel', 1);

  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

test('a press on an item opens the viewer at that item', async () => {
  const { onNavigate } = await renderMemoryDetail({ media: TWO_ITEMS });

  await pressButton('Photo 2 of 2, view full screen');

  expect(onNavigate).toHaveBeenCalledWith('MediaViewer', { memoryId: 'memory-1', mediaIndex: 1 });
});

describe('the menu', () => {
  test('offers only saving to someone who cannot edit', async () => {
    await renderMemoryDetail({ can_edit: false });

    await pressButton('More options');

    expect(screen.getByRole('button', { name: 'Save to phone' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /(Edit|Delete) memory/ })).toBeNull();
  });

  test('saves every item to the phone', async () => {
    const { device } = await renderMemoryDetail({ media: TWO_ITEMS });

    await pressButton('More options');
    await pressButton('Save all to phone');

    await screen.findByText(/saved to your phone/);
    expect(device.mediaLibrary.saveFile).toHaveBeenCalledTimes(2);
  });

  test('opens Edit Memory', async () => {
    const { onNavigate } = await renderMemoryDetail();

    await pressButton('More options');
    await pressButton('Edit memory');

    expect(onNavigate).toHaveBeenCalledWith('EditMemory', { memoryId: 'memory-1' });
  });
});

describe('deleting', () => {
  const deleteMemory = async () => {
    await renderMemoryDetail();
    await cacheTimelineTile();
    await pressButton('More options');
    await pressButton('Delete memory');
    await pressButton('Delete');
  };

  test('closes the screen and removes the tile', async () => {
    apiMock.onDelete(MEMORY_PATH).reply(204);

    await deleteMemory();

    await waitUntilClosed();
    expect(findCachedTile('memory-1')).toBeUndefined();
  });

  test('is reversed by Undo', async () => {
    apiMock.onDelete(MEMORY_PATH).reply(204);
    apiMock.onPost(`${MEMORY_PATH}/restore`).reply(200, buildMemory());
    await deleteMemory();

    await pressButton('Undo');

    await screen.findByText('Memory restored');
    expect(findCachedTile('memory-1')).toEqual(buildTile());
  });

  test('offers a failed Undo again', async () => {
    apiMock.onDelete(MEMORY_PATH).reply(204);
    apiMock.onPost(`${MEMORY_PATH}/restore`).networkErrorOnce();
    apiMock.onPost(`${MEMORY_PATH}/restore`).reply(200, buildMemory());
    await deleteMemory();

    await pressButton('Undo');
    await pressButton('Try again');

    expect(await screen.findByText('Memory restored')).toBeOnTheScreen();
  });

  test('shows the cause of a failure and keeps the tile', async () => {
    apiMock.onDelete(MEMORY_PATH).networkError();

    await deleteMemory();

    expect(await screen.findByText(/We can’t reach Dandle/)).toBeOnTheScreen();
    expect(findCachedTile('memory-1')).toEqual(buildTile());
  });
});

test('a refused memory is no longer available, and its tile leaves the cache', async () => {
  await cacheTimelineTile();
  apiMock.onGet(MEMORY_PATH).reply(403);

  await openMemory();

  await waitFor(() => expect(findCachedTile('memory-1')).toBeUndefined());
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('an open memory disappears when a parent stops sharing it', async () => {
  await renderMemoryDetail({ story: 'A real smile.' });
  apiMock.onGet(MEMORY_PATH).reply(403);

  await act(() => refreshMemory({ memoryId: 'memory-1', childId: 'child-1' }));

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('A real smile.')).toBeNull();
});

test('without a connection, the cached tile stands in for the memory', async () => {
  await cacheTimelineTile();
  apiMock.onGet(MEMORY_PATH).networkError();

  await openMemory();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '10 May 2024' })).toBeOnTheScreen();
});
