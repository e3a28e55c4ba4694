import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../../src/api/queryClient';
import LikeRow from '../../../src/components/memoryDetail/LikeRow';
import { refreshMemory } from '../../../src/hooks/memoryCache';
import { memoryKeys } from '../../../src/hooks/useMemories';
import HomeScreen from '../../../src/screens/memories/HomeScreen';
import { formatDate } from '../../../src/utils/dates';
import { formatTileLabel } from '../../../src/utils/memoryLabels';
import { apiMock, getRequestParams } from '../../support/apiMock';
import { buildDailyTiles, buildMemory } from '../../support/builders/memories';
import { pressButton } from '../../support/interactions';
import {
  buildQueuedPhoto,
  listTileLabels,
  mockMemoryList,
  PAGE_SIZE,
  pullToRefresh,
  scrollToRow,
  setQueueState,
  TIMELINE_PATH,
} from '../../support/memoryGrid';
import { renderScreen } from '../../support/renderScreen';

// MemoryTile calls formatTileLabel once in each render.
jest.mock('../../../src/utils/memoryLabels', () => {
  const labels = jest.requireActual('../../../src/utils/memoryLabels');
  return { ...labels, formatTileLabel: jest.fn(labels.formatTileLabel) };
});

const TILES = buildDailyTiles(10_000);
const MAX_MOUNTED_TILE_COUNT = 60;
const DEEP_ROW_INDEX = 3000;

const listRenderedTileIds = () => formatTileLabel.mock.calls.map(([tile]) => tile.id);

const countTimelineRequests = () => getRequestParams(TIMELINE_PATH).length;

const cacheEveryPage = () => {
  const pages = Array.from({ length: Math.ceil(TILES.length / PAGE_SIZE) }, (_, pageIndex) => {
    const items = TILES.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
    return { items, next_cursor: items.length === PAGE_SIZE ? JSON.stringify(items.at(-1)) : null };
  });
  queryClient.setQueryData(memoryKeys.list('child-1', {}), pages);
};

/** Runs the list's viewability timer, and the chain of requests that follows it. */
const flushTimers = async () => {
  for (let round = 0; round < 5; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(200));
  }
};

const renderLoadedTimeline = async (ScreenComponent = HomeScreen) => {
  cacheEveryPage();
  mockMemoryList(TILES);
  const result = await renderScreen(ScreenComponent);
  await flushTimers();
  return result;
};

const scrollAndFlush = async (rowIndex) => {
  await scrollToRow(rowIndex);
  await flushTimers();
};

const countMountedTilesAt = async (rowIndices) => {
  const mountedCounts = [];
  for (const rowIndex of rowIndices) {
    await scrollAndFlush(rowIndex);
    mountedCounts.push(listTileLabels().length);
  }
  return mountedCounts;
};

test('the number of mounted tiles stays bounded from the first of 10,000 memories to the last', async () => {
  await renderLoadedTimeline();

  const mountedCounts = await countMountedTilesAt([5, 10, 15, 20, 500, 1000, 2000, 3000, 3808]);

  expect(Math.max(...mountedCounts)).toBeLessThanOrEqual(MAX_MOUNTED_TILE_COUNT);
  expect(listTileLabels()).toContain(`Photo, ${formatDate(TILES.at(-1).taken_on)}`);
});

test('a like re-renders one tile', async () => {
  const memory = buildMemory(TILES[0]);
  queryClient.setQueryData(memoryKeys.detail(memory.id), memory);
  apiMock.onPut(`/memories/${memory.id}/like`).reply(204);
  await renderLoadedTimeline((props) => (
    <>
      <HomeScreen {...props} />
      <LikeRow memory={memory} />
    </>
  ));
  formatTileLabel.mockClear();

  await pressButton('Like, 0 likes');
  await flushTimers();

  expect(listRenderedTileIds()).toEqual([memory.id]);
});

test('upload progress re-renders the progress mark of its tile and nothing else in the grid', async () => {
  const entry = buildQueuedPhoto({ taken_on: '2025-03-31' });
  const { device } = await renderLoadedTimeline();
  await setQueueState(device, { entries: [entry], activeEntryId: entry.id });
  formatTileLabel.mockClear();

  await setQueueState(device, { activeProgress: 0.4 });

  expect(screen.getByLabelText('Upload progress')).toHaveAccessibilityValue({ now: 40 });
  expect(listRenderedTileIds()).toEqual([]);
});

describe('scrolled 3,000 rows down', () => {
  beforeEach(async () => {
    await renderLoadedTimeline();
    await scrollAndFlush(DEEP_ROW_INDEX);
    apiMock.resetHistory();
  });

  test('a refresh requests the first page and the nearby pages, out of 167', async () => {
    await pullToRefresh();
    await flushTimers();

    expect(countTimelineRequests()).toBeLessThanOrEqual(4);
  });

  test('a refresh leaves the same tiles on screen', async () => {
    const labels = listTileLabels();

    await pullToRefresh();
    await flushTimers();

    expect(listTileLabels()).toEqual(labels);
  });

  test('a refresh removes a visible memory that was deleted elsewhere', async () => {
    const [deletedLabel] = listTileLabels();
    mockMemoryList(TILES.filter((tile) => formatTileLabel(tile) !== deletedLabel));

    await pullToRefresh();

    await waitFor(() => expect(listTileLabels()).not.toContain(deletedLabel));
  });

  test('a live update requests no page and leaves the same tiles on screen', async () => {
    const labels = listTileLabels();
    const memory = buildMemory({ id: 'new-memory', taken_on: '2025-04-01' });
    apiMock.onGet('/memories/new-memory').reply(200, memory);

    await act(() => refreshMemory({ memoryId: memory.id, childId: memory.child_id }));
    await flushTimers();

    expect(countTimelineRequests()).toBe(0);
    expect(listTileLabels().sort()).toEqual(labels.sort());
  });
});
