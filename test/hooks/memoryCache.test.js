import { queryClient } from '../../src/api/queryClient';
import { refreshMemory } from '../../src/hooks/memoryCache';
import { albumKeys } from '../../src/hooks/useAlbums';
import { memoryKeys } from '../../src/hooks/useMemories';
import { listTiles } from '../../src/utils/tilePages';
import { apiMock } from '../support/apiMock';
import { buildMemory, buildTile } from '../support/builders/memories';

const OLD_CHILD_EVENT = { memoryId: 'memory-1', childId: 'child-1' };

const cacheTimeline = (childId, items) =>
  queryClient.setQueryData(memoryKeys.list(childId, {}), [{ items, next_cursor: null }]);

const listCachedTiles = (childId) =>
  listTiles(queryClient.getQueryData(memoryKeys.list(childId, {})));

describe('after a memory has moved to another child', () => {
  beforeEach(() => {
    cacheTimeline('child-1', [buildTile()]);
    cacheTimeline('child-2', []);
    apiMock.onGet('/memories/memory-1').reply(200, buildMemory({ child_id: 'child-2' }));
  });

  test('its tile changes timeline for a member of both children', async () => {
    await refreshMemory(OLD_CHILD_EVENT);

    expect(listCachedTiles('child-1')).toEqual([]);
    expect(listCachedTiles('child-2')).toMatchObject([{ id: 'memory-1' }]);
  });

  test('its tile is removed for a member of the old child alone', async () => {
    apiMock.onGet('/memories/memory-1').reply(403, { code: 'forbidden' });

    await refreshMemory(OLD_CHILD_EVENT);

    expect(listCachedTiles('child-1')).toEqual([]);
  });

  test.each([
    [memoryKeys.monthCounts('child-1')],
    [memoryKeys.monthCounts('child-2')],
    [albumKeys.list('child-1')],
  ])('%j is invalidated', async (queryKey) => {
    queryClient.setQueryData(queryKey, []);

    await refreshMemory(OLD_CHILD_EVENT);

    expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
  });
});
