import { screen } from '@testing-library/react-native';

import RecordSectionScreen from '../../../src/screens/recordBook/RecordSectionScreen';
import { updateAnswerDraft } from '../../../src/stores/answerDraftStore';
import { apiMock } from '../../support/apiMock';
import { buildRecordAnswer } from '../../support/builders/recordBook';
import { createFakeDevice } from '../../support/fakes';
import { pressButton } from '../../support/interactions';
import { mockRecordBook, RECORD_ANSWERS_PATH } from '../../support/mockRoutes';
import { renderScreen } from '../../support/renderScreen';

const renderSection = () =>
  renderScreen(RecordSectionScreen, { params: { childId: 'child-1', section: 'Arrival' } });

test('lists only the questions of its section, with their answers', async () => {
  mockRecordBook([buildRecordAnswer({ text: 'From a song.', answered_on: '2024-03-16' })]);

  await renderSection();

  expect(await screen.findByText('From a song.')).toBeOnTheScreen();
  expect(screen.getByText('16 March 2024')).toBeOnTheScreen();
  expect(screen.queryByText('How did the news come?')).not.toBeOnTheScreen();
});

test('names the child whose book it is', async () => {
  mockRecordBook();

  await renderSection();

  expect(await screen.findByText('Mia')).toBeOnTheScreen();
});

test('opens a question', async () => {
  mockRecordBook();
  const { onNavigate } = await renderSection();

  await pressButton(/How did you arrive/);

  expect(onNavigate).toHaveBeenCalledWith('RecordAnswer', {
    childId: 'child-1',
    questionId: 'arrival-story',
  });
});

test('marks a question that has a draft', async () => {
  const key = { userId: 'user-1', childId: 'child-1', questionId: 'arrival-story' };
  await updateAnswerDraft(createFakeDevice(), { key, answer: null, changes: { text: 'It was' } });
  mockRecordBook();

  await renderSection();

  expect(await screen.findByRole('button', { name: /arrive.*has a draft/ })).toBeOnTheScreen();
});

test('shows that the book is no longer available after a 403', async () => {
  mockRecordBook();
  apiMock.onGet(RECORD_ANSWERS_PATH).reply(403);

  await renderSection();

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
