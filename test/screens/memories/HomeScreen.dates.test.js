import { screen, waitFor } from '@testing-library/react-native';

import HomeScreen from '../../../src/screens/memories/HomeScreen';
import { dismissOnThisDay } from '../../../src/stores/onThisDayStore';
import { addCalendarDays, addCalendarYears, getToday } from '../../../src/utils/dates';
import { apiMock } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildTile } from '../../support/builders/memories';
import { pressButton, pressControl } from '../../support/interactions';
import { listTileLabels, mockMemoryList } from '../../support/memoryGrid';
import { renderScreen } from '../../support/renderScreen';

beforeEach(() => {
  mockMemoryList([buildTile({ id: 'memory-2', taken_on: '2025-03-14' }), buildTile()]);
  apiMock.onGet('/children/child-1/month-counts').reply(200, {
    items: [
      { month: '2025-03', memory_count: 1 },
      { month: '2024-05', memory_count: 1 },
    ],
  });
  apiMock
    .onGet('/children/child-1/day-counts', { params: { month: '2024-05' } })
    .reply(200, { items: [{ day: '2024-05-10', memory_count: 1 }] });
});

const chooseMay2024 = async () => {
  await pressControl('radio', '2024');
  await pressButton('May 2024, 1 memory');
};

describe('the month picker', () => {
  beforeEach(async () => {
    await renderScreen(HomeScreen);
    await pressButton('March 2025, jump to another month');
  });

  test('disables a month without memories', async () => {
    expect(await screen.findByRole('button', { name: 'April 2025, 0 memories' })).toBeDisabled();
  });

  test('restarts the timeline at the chosen month', async () => {
    await chooseMay2024();

    await waitFor(() => expect(listTileLabels()).toEqual(['Photo, 10 May 2024']));
  });

  test('is undone by Back to latest', async () => {
    await chooseMay2024();

    await pressButton('Back to latest');

    expect(await screen.findByLabelText('Photo, 14 March 2025')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  test('reaches a marked day of another year', async () => {
    const { onNavigate } = await renderScreen(HomeScreen);
    await pressButton('Calendar');
    await pressButton(/choose a month and year/);
    await chooseMay2024();

    await pressButton('10 May 2024, 1 memory');

    expect(onNavigate).toHaveBeenCalledWith('DateView', { childId: 'child-1', date: '2024-05-10' });
  });

  test('steps back from the month of the newest memory', async () => {
    await renderScreen(HomeScreen);
    await screen.findByLabelText('Photo, 14 March 2025');
    await pressButton('Calendar');

    await pressButton('Previous month');

    expect(await screen.findByLabelText('28 February 2025, 0 memories')).toBeOnTheScreen();
  });
});

describe('On this day', () => {
  beforeEach(() => {
    const tile = buildTile({ id: 'memory-3', taken_on: addCalendarYears(getToday(), -1) });
    apiMock.onGet('/children/child-1/on-this-day').reply(200, { items: [tile] });
  });

  test('opens a memory from a year ago', async () => {
    const { onNavigate } = await renderScreen(HomeScreen);

    await pressButton(/^1 year ago/);

    expect(onNavigate).toHaveBeenCalledWith('MemoryDetail', { memoryId: 'memory-3' });
  });

  test('can be dismissed', async () => {
    await renderScreen(HomeScreen);

    await pressButton('Hide On this day until tomorrow');

    expect(screen.queryByText('On this day')).toBeNull();
  });

  test('returns on the day after a dismissal', async () => {
    await dismissOnThisDay(buildChild(), addCalendarDays(getToday(), -1));

    await renderScreen(HomeScreen);

    expect(await screen.findByText('On this day')).toBeOnTheScreen();
  });

  test('ignores a dismissal for another child or account', async () => {
    await dismissOnThisDay(buildChild({ membership_id: 'membership-2' }), getToday());

    await renderScreen(HomeScreen);

    expect(await screen.findByText('On this day')).toBeOnTheScreen();
  });
});
