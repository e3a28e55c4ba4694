import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { getUploadQueue } from '../../src/uploads/userQueues';
import { compareTiles, matchesFilters } from '../../src/utils/tiles';
import { apiMock } from './apiMock';

export const PAGE_SIZE = 60;

/** The height that mockLibraries.js gives to every row of a FlashList. */
const ROW_HEIGHT = 130;

export const TIMELINE_PATH = '/children/child-1/memories';

/** Serves sorted `tiles` in pages, with keyset cursors and the API's filters. */
export const mockMemoryList = (tiles, url = TIMELINE_PATH) =>
  apiMock.onGet(url).reply(({ params }) => {
    const cursorTile = params.cursor && JSON.parse(params.cursor);
    const remainingTiles = tiles.filter(
      (tile) => matchesFilters(tile, params) && (!cursorTile || compareTiles(tile, cursorTile) > 0),
    );
    const items = remainingTiles.slice(0, PAGE_SIZE);
    const nextCursor = remainingTiles.length > PAGE_SIZE ? JSON.stringify(items.at(-1)) : null;
    return [200, { items, next_cursor: nextCursor }];
  });

export const listTileLabels = () =>
  screen.queryAllByTestId('memory-tile').map((tile) => tile.props.accessibilityLabel);

export const scrollToRow = (rowIndex) =>
  fireEventAsync.scroll(screen.getByTestId('memory-grid'), {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
  });

export const pullToRefresh = () =>
  act(() => screen.getByTestId('memory-grid').props.refreshControl.props.onRefresh());

export const buildQueuedPhoto = ({ id = 'queued-1', failure = null, ...memory } = {}) => ({
  id: `${id}-entry`,
  action: 'create',
  queuedAt: '2024-05-10T13:00:00.000Z',
  memory: {
    id,
    child_id: 'child-1',
    type: 'photo',
    story: '',
    taken_on: '2024-05-10',
    album_id: null,
    visibility: 'family',
    ...memory,
  },
  items: [{ id: `${id}-cover`, kind: 'image', originalPath: `uploads/user-1/${id}.jpg` }],
  failure,
});

export const setQueueState = (device, state) =>
  act(async () => getUploadQueue(device, 'user-1').store.setState({ isOpen: true, ...state }));
