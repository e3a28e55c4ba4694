import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import RecentlyDeletedScreen from '../../../src/screens/memories/RecentlyDeletedScreen';
import { apiMock } from '../../support/apiMock';
import { buildMemory, buildTile } from '../../support/builders/memories';
import { pressButton } from '../../support/interactions';
import { mockMemoryList } from '../../support/memoryGrid';
import { renderScreen } from '../../support/renderScreen';

const DELETED_MEMORIES_PATH = '/children/child-1/deleted-memories';

beforeEach(async () => {
  const tile = buildTile({ erases_at: addDays(new Date(), 28).toISOString() });
  mockMemoryList([tile], DELETED_MEMORIES_PATH);
  await renderScreen(RecentlyDeletedScreen, { params: { childId: 'child-1' } });
  await screen.findByText('10 May 2024');
  mockMemoryList([], DELETED_MEMORIES_PATH);
});

test('shows how long a memory can still be restored', () => {
  expect(screen.getByText('28 days left')).toBeOnTheScreen();
});

test('a restored memory leaves the list', async () => {
  apiMock.onPost('/memories/memory-1/restore').reply(200, buildMemory());

  await pressButton('Restore Photo, 10 May 2024');

  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});

test('a failed restore shows its cause and keeps the memory in the list', async () => {
  apiMock.onPost('/memories/memory-1/restore').networkError();

  await pressButton('Restore Photo, 10 May 2024');

  expect(await screen.findByText(/We can’t reach Dandle/)).toBeOnTheScreen();
  expect(screen.getByText('10 May 2024')).toBeOnTheScreen();
});

test('Erase sends nothing before it is confirmed', async () => {
  await pressButton('Erase Photo, 10 May 2024');

  expect(apiMock.history.delete).toEqual([]);
});

test('an erased memory leaves the list', async () => {
  apiMock.onDelete('/deleted-memories/memory-1').reply(204);

  await pressButton('Erase Photo, 10 May 2024');
  await pressButton('Erase for good');

  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});
