import { screen } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildRecordAnswer } from '../../support/builders/recordBook';
import { pressButton } from '../../support/interactions';
import {
  buildAnswerPath,
  getDrafts,
  renderAnswerScreen,
  typeAnswer,
} from '../../support/recordAnswerScreen';
import { waitUntilClosed } from '../../support/renderScreen';

const saveWithConflict = async (currentAnswerOverrides) => {
  const currentAnswer = buildRecordAnswer({
    text: 'From a film.',
    revision: 'revision-2',
    updated_by: 'user-2',
    updated_by_name: 'Dad',
    ...currentAnswerOverrides,
  });
  apiMock
    .onPut(buildAnswerPath('revision-1'))
    .reply(409, { code: 'answer_changed', current_answer: currentAnswer });
  await renderAnswerScreen({ answer: buildRecordAnswer() });
  await typeAnswer('From a song.');
  await pressButton('Save answer');
};

test('shows both texts and names the co-parent', async () => {
  await saveWithConflict();

  expect(await screen.findByText('Dad’s version')).toBeOnTheScreen();
  expect(screen.getByText('From a film.')).toBeOnTheScreen();
  expect(screen.getByText('From a song.')).toBeOnTheScreen();
});

test('names nobody when the user saved the other version on another phone', async () => {
  await saveWithConflict({ updated_by: 'user-1', updated_by_name: 'Mum' });

  expect(await screen.findByText('Saved version')).toBeOnTheScreen();
});

test('keeping both puts the two texts in the form, based on the current revision', async () => {
  await saveWithConflict();

  await pressButton('Keep both');

  expect(await screen.findByLabelText('Your answer')).toBeOnTheScreen();
  expect(getDrafts()).toMatchObject([
    { text: 'From a film.\n\nFrom a song.', baseRevision: 'revision-2' },
  ]);
});

test('keeping the draft saves it over the current revision', async () => {
  apiMock
    .onPut(buildAnswerPath('revision-2'))
    .reply(200, buildRecordAnswer({ text: 'From a song.' }));
  await saveWithConflict();

  await pressButton('Keep only mine');

  await waitUntilClosed();
  expect(getRequestBodies('put', buildAnswerPath('revision-2'))).toEqual([
    { text: 'From a song.', answered_on: null },
  ]);
});

test('keeping the co-parent’s version discards the draft', async () => {
  await saveWithConflict();

  await pressButton('Keep only Dad’s');

  expect(getDrafts()).toEqual([]);
});

test('a retry after a lost response counts as saved', async () => {
  await saveWithConflict({ text: 'From a song.', updated_by: 'user-1' });

  await waitUntilClosed();
  expect(getDrafts()).toEqual([]);
});
