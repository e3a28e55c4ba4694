import { screen, waitFor } from '@testing-library/react-native';

import OrphanedDraftsScreen from '../../../src/screens/settings/OrphanedDraftsScreen';
import { buildChild } from '../../support/builders/accounts';
import { addAnswerDraftPhoto, writeAnswerDraft, writeCommentDraft } from '../../support/drafts';
import { createFakeDevice } from '../../support/fakes';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

let device;

const renderDrafts = (children = []) => renderScreen(OrphanedDraftsScreen, { device, children });

const chooseOption = async (cardTitle, optionName) => {
  await pressButton(`Options for ${cardTitle}`);
  await pressButton(optionName);
};

beforeEach(() => {
  device = createFakeDevice();
});

test('the text of an answer can be copied', async () => {
  await writeAnswerDraft(device, { text: 'We had a list of twelve' });
  await renderDrafts();

  await chooseOption('Baby book answer', /^Copy/);

  expect(device.clipboard.copyText).toHaveBeenCalledWith('We had a list of twelve');
});

test('the photo of an answer can be saved to the phone', async () => {
  const photoUri = device.files.getDocumentUri(await addAnswerDraftPhoto(device));
  await renderDrafts();

  await chooseOption('Baby book answer', 'Save to phone');

  await waitFor(() => expect(device.mediaLibrary.saveFile).toHaveBeenCalledWith(photoUri));
});

test('discarding an answer deletes its photo', async () => {
  await addAnswerDraftPhoto(device);
  await renderDrafts();

  await chooseOption('Baby book answer', 'Discard…');
  await pressButton('Discard');

  await waitFor(() => expect(device.files.documents.size).toBe(0));
});

test('discarding the only comment shows the empty state', async () => {
  await writeCommentDraft();
  await renderDrafts();

  await chooseOption('Comment', 'Discard…');
  await pressButton('Discard');

  expect(await screen.findByText('Nothing left here')).toBeOnTheScreen();
});

test('a parent who has returned as a follower sees only the answer', async () => {
  await addAnswerDraftPhoto(device);
  await writeCommentDraft();

  await renderDrafts([buildChild({ role: 'family' })]);

  expect(screen.getByRole('button', { name: /^Options for/ })).toHaveAccessibleName(/answer/);
});

test.each([
  ['another user', { userId: 'user-2' }, []],
  ['an accessible child', {}, [buildChild()]],
])('the drafts of %s are not listed', async (_description, key, children) => {
  await addAnswerDraftPhoto(device, key);
  await writeCommentDraft(key);

  await renderDrafts(children);

  expect(screen.getByText('Nothing left here')).toBeOnTheScreen();
});
