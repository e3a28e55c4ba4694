import { screen } from '@testing-library/react-native';

import HomeScreen from '../../../src/screens/memories/HomeScreen';
import { addCalendarDays, getToday } from '../../../src/utils/dates';
import { buildChild } from '../../support/builders/accounts';
import { pressButton } from '../../support/interactions';
import { mockMemoryList } from '../../support/memoryGrid';
import { renderScreen } from '../../support/renderScreen';

const BIRTH_PROMPT = /Has your baby arrived/;

const buildPregnancy = (daysUntilDue, overrides) =>
  buildChild({
    birth_date: null,
    due_date: addCalendarDays(getToday(), daysUntilDue),
    ...overrides,
  });

const renderEmptyHome = async (child) => {
  mockMemoryList([]);
  const result = await renderScreen(HomeScreen, { children: [child] });
  await screen.findByText(/No memories yet/);
  return result;
};

test('the empty timeline of a born child links to the import', async () => {
  const { onNavigate } = await renderEmptyHome(buildChild());

  await pressButton('Bring in your camera roll');

  expect(onNavigate).toHaveBeenCalledWith('ImportByDay', { childId: 'child-1' });
});

test('from week 37 the birth prompt links to Edit Child', async () => {
  const { onNavigate } = await renderEmptyHome(buildPregnancy(21));

  await pressButton(BIRTH_PROMPT);

  expect(onNavigate).toHaveBeenCalledWith('EditChild', { childId: 'child-1', isBorn: true });
});

test.each([
  ['in week 36', buildPregnancy(22)],
  ['for a follower', buildPregnancy(0, { role: 'family' })],
  ['after the birth', buildPregnancy(0, { birth_date: getToday() })],
])('there is no birth prompt %s', async (_description, child) => {
  await renderEmptyHome(child);

  expect(screen.queryByText(BIRTH_PROMPT)).toBeNull();
});

test('the birth prompt can be dismissed', async () => {
  await renderEmptyHome(buildPregnancy(-7, { membership_id: 'membership-9' }));

  await pressButton('Don’t ask again');

  expect(screen.queryByText(BIRTH_PROMPT)).toBeNull();
});
