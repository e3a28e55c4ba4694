import { screen } from '@testing-library/react-native';

import HomeScreen from '../../../src/screens/memories/HomeScreen';
import { addCalendarDays, getToday } from '../../../src/utils/dates';
import { buildChild } from '../../support/builders/accounts';
import { pressButton } from '../../support/interactions';
import { mockMemoryList } from '../../support/memoryGrid';
import { renderScreen } from '../../support/renderScreen';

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

test('a due date that has passed causes no prompt', async () => {
  const dueDate = addCalendarDays(getToday(), -30);

  await renderEmptyHome(buildChild({ birth_date: null, due_date: dueDate }));

  expect(screen.queryByText(/arrive|birth|born|due/i)).toBeNull();
});
