import { screen, waitFor } from '@testing-library/react-native';

import DateViewScreen from '../../../src/screens/memories/DateViewScreen';
import { apiMock } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildTile } from '../../support/builders/memories';
import { pressButton } from '../../support/interactions';
import {
  buildQueuedPhoto,
  listTileLabels,
  mockMemoryList,
  setQueueState,
} from '../../support/memoryGrid';
import { renderScreen } from '../../support/renderScreen';

const renderDateView = (date, options) =>
  renderScreen(DateViewScreen, { params: { childId: 'child-1', date }, ...options });

beforeEach(() => {
  mockMemoryList([buildTile({ id: 'memory-2', taken_on: '2024-05-11' }), buildTile()]);
  apiMock.onGet('/children/child-1/day-counts').reply(200, {
    items: [
      { day: '2024-05-10', memory_count: 1 },
      { day: '2024-05-11', memory_count: 1 },
    ],
  });
});

test('shows the memories of exactly one date, and the age on it', async () => {
  await renderDateView('2024-05-10');

  await waitFor(() => expect(listTileLabels()).toEqual(['Photo, 10 May 2024']));
  expect(screen.getByText('Mia · 8 weeks')).toBeOnTheScreen();
});

test('moves to another day of the month that has memories', async () => {
  await renderDateView('2024-05-10');

  await pressButton('11 May 2024, 1 memory');

  await waitFor(() => expect(listTileLabels()).toEqual(['Photo, 11 May 2024']));
});

test('omits a queued memory of another date', async () => {
  const { device } = await renderDateView('2024-05-11');

  await setQueueState(device, { entries: [buildQueuedPhoto({ taken_on: '2024-05-10' })] });

  await waitFor(() => expect(listTileLabels()).toEqual(['Photo, 11 May 2024']));
});

test('an empty day offers to add a memory with that date', async () => {
  const { onNavigate } = await renderDateView('2024-05-12');

  await pressButton('Add a memory for this day');

  expect(onNavigate).toHaveBeenCalledWith('AddMemory', {
    childId: 'child-1',
    takenOn: '2024-05-12',
  });
});

test('an empty day offers no action without can_add', async () => {
  await renderDateView('2024-05-12', {
    children: [buildChild({ role: 'friend', can_add: false })],
  });

  await screen.findByText('Nothing from this day');
  expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
});
