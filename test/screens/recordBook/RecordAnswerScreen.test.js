import { screen } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildUser } from '../../support/builders/accounts';
import { buildRecordAnswer, buildRecordPhoto } from '../../support/builders/recordBook';
import { chooseDate, pressButton } from '../../support/interactions';
import {
  buildAnswerPath,
  getDrafts,
  renderAnswerScreen,
  typeAnswer,
} from '../../support/recordAnswerScreen';
import { waitUntilClosed } from '../../support/renderScreen';

const PHOTO_ONLY_ANSWER = buildRecordAnswer({ text: '', photo: buildRecordPhoto() });

const addPhoto = async () => {
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Change photo' });
};

const mockUpload = (device, status, body) =>
  device.uploader.sendFile.mockResolvedValue({ status, body: JSON.stringify(body) });

test('names the child whose book it is', async () => {
  await renderAnswerScreen();

  expect(screen.getByText('Mia')).toBeOnTheScreen();
});

test('saves the trimmed text and the date', async () => {
  const fields = { text: 'From a song.', answered_on: '2024-03-16' };
  apiMock.onPut(buildAnswerPath('none')).reply(200, buildRecordAnswer(fields));
  await renderAnswerScreen();

  await typeAnswer('  From a song. ');
  await chooseDate('Date', '2024-03-16');
  await pressButton('Save answer');

  await waitUntilClosed();
  expect(getRequestBodies('put', buildAnswerPath('none'))).toEqual([fields]);
  expect(getDrafts()).toEqual([]);
});

test('refuses an answer that is only whitespace', async () => {
  await renderAnswerScreen();

  await typeAnswer('  \n ');
  await pressButton('Save answer');

  expect(screen.getByText('Write a few words, or add a date or a photo.')).toBeOnTheScreen();
  expect(apiMock.history.put).toEqual([]);
});

test('refuses more than 2,000 characters', async () => {
  await renderAnswerScreen();

  await typeAnswer('a'.repeat(2001));
  await pressButton('Save answer');

  expect(screen.getByRole('alert')).toHaveTextContent(/characters or fewer/);
  expect(screen.getByText('1 character too many')).toBeOnTheScreen();
  expect(apiMock.history.put).toEqual([]);
});

test('counts an emoji as one character', async () => {
  await renderAnswerScreen();

  await typeAnswer('🍼'.repeat(1995));

  expect(screen.getByText('5 characters left')).toBeOnTheScreen();
});

test('keeps the draft and shows the cause when the server cannot be reached', async () => {
  apiMock.onPut(buildAnswerPath('none')).networkError();
  await renderAnswerScreen();

  await typeAnswer('Half written');
  await pressButton('Save answer');

  expect(await screen.findByText(/We can’t reach Dandle/)).toBeOnTheScreen();
  expect(getDrafts()).toMatchObject([{ text: 'Half written' }]);
});

test('reopens with the draft', async () => {
  await renderAnswerScreen();
  await typeAnswer('Half written');
  await screen.unmountAsync();

  await renderAnswerScreen();

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Half written');
});

test('does not show the draft to another account', async () => {
  await renderAnswerScreen();
  await typeAnswer('Half written');
  await screen.unmountAsync();

  await renderAnswerScreen({ user: buildUser({ id: 'user-2' }) });

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
});

test('keeps text that was typed while the save was in progress', async () => {
  let resolveResponse;
  const response = new Promise((resolve) => {
    resolveResponse = resolve;
  });
  apiMock.onPut(buildAnswerPath('none')).reply(() => response);
  await renderAnswerScreen();

  await typeAnswer('First');
  await pressButton('Save answer');
  await typeAnswer('First, then more');
  resolveResponse([200, buildRecordAnswer({ text: 'First' })]);

  await waitUntilClosed();
  expect(getDrafts()).toMatchObject([{ text: 'First, then more', baseRevision: 'revision-1' }]);
});

test('deletes the local photo once the server has stored it', async () => {
  apiMock.onPut(buildAnswerPath('revision-1')).reply(200, PHOTO_ONLY_ANSWER);
  const { device } = await renderAnswerScreen();
  mockUpload(device, 200, PHOTO_ONLY_ANSWER);

  await addPhoto();
  await pressButton('Save answer');

  await waitUntilClosed();
  expect(device.files.documents.size).toBe(0);
  expect(getDrafts()).toEqual([]);
});

test('keeps the local photo when its upload fails', async () => {
  const { device } = await renderAnswerScreen();
  mockUpload(device, 503, { code: 'unavailable' });

  await addPhoto();
  await pressButton('Save answer');

  await screen.findByText('Not saved yet, but your draft is safe');
  expect([...device.files.documents.keys()]).toEqual([getDrafts()[0].photoPath]);
});

test('does not upload the photo again when only the text failed to save', async () => {
  apiMock.onPut(buildAnswerPath('revision-1')).networkErrorOnce();
  apiMock.onPut(buildAnswerPath('revision-1')).reply(200, { ...PHOTO_ONLY_ANSWER, text: 'Hello' });
  const { device } = await renderAnswerScreen();
  mockUpload(device, 200, PHOTO_ONLY_ANSWER);
  await addPhoto();
  await typeAnswer('Hello');
  await pressButton('Save answer');
  await screen.findByText('Not saved yet, but your draft is safe');

  await pressButton('Save answer');

  await waitUntilClosed();
  expect(device.uploader.sendFile).toHaveBeenCalledTimes(1);
});

test('says so when the photo cannot be kept on the phone', async () => {
  const { device } = await renderAnswerScreen();
  device.files.moveToDocuments.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Add a photo');
  await pressButton('Choose from library');

  expect(await screen.findByText(/couldn’t be kept on this phone/)).toBeOnTheScreen();
});

test('removes the saved photo', async () => {
  const answer = buildRecordAnswer({ photo: buildRecordPhoto() });
  apiMock.onPut(buildAnswerPath('revision-1')).reply(200, { ...answer, revision: 'revision-2' });
  apiMock.onDelete().reply(200, buildRecordAnswer({ revision: 'revision-3' }));
  await renderAnswerScreen({ answer });

  await pressButton('Change photo');
  await pressButton('Remove photo');
  await pressButton('Save answer');

  await waitUntilClosed();
  expect(apiMock.history.delete).toMatchObject([{ url: buildAnswerPath('revision-2', '/photo') }]);
  expect(getDrafts()).toEqual([]);
});

test('discarding the draft restores the saved text', async () => {
  await renderAnswerScreen({ answer: buildRecordAnswer({ text: 'Saved' }) });
  await typeAnswer('Edited');

  await pressButton('More options');
  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Saved');
});

test('deletes the answer after confirmation', async () => {
  apiMock.onDelete().reply(204);
  await renderAnswerScreen({ answer: buildRecordAnswer() });

  await pressButton('More options');
  await pressButton('Delete answer');
  await pressButton('Delete');

  await waitUntilClosed();
  expect(apiMock.history.delete).toMatchObject([{ url: buildAnswerPath('revision-1') }]);
});
