import { screen } from '@testing-library/react-native';

import BabyBookScreen from '../../../src/screens/recordBook/BabyBookScreen';
import { apiMock } from '../../support/apiMock';
import { buildRecordAnswer } from '../../support/builders/recordBook';
import { pressButton } from '../../support/interactions';
import { mockRecordBook, RECORD_ANSWERS_PATH } from '../../support/mockRoutes';
import { renderScreen } from '../../support/renderScreen';

test('shows the progress of the book and of each section', async () => {
  mockRecordBook([buildRecordAnswer()]);

  await renderScreen(BabyBookScreen);

  expect(await screen.findByText('1 / 3 answered')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pregnancy, 0 / 1 answered' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Arrival, 1 / 2 answered' })).toBeOnTheScreen();
});

test('opens a section', async () => {
  mockRecordBook();
  const { onNavigate } = await renderScreen(BabyBookScreen);

  await pressButton(/^Arrival/);

  expect(onNavigate).toHaveBeenCalledWith('RecordSection', {
    childId: 'child-1',
    section: 'Arrival',
  });
});

test('loads the book on retry after an error', async () => {
  apiMock.onGet(RECORD_ANSWERS_PATH).replyOnce(500);
  mockRecordBook();
  await renderScreen(BabyBookScreen);

  await pressButton('Try again');

  expect(await screen.findByText('0 / 3 answered')).toBeOnTheScreen();
});
