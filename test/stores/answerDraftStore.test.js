import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  eraseAnswerDrafts,
  getAnswerDraft,
  redactOrphanedAnswerDrafts,
  updateAnswerDraft,
  useAnswerDraftStore,
} from '../../src/stores/answerDraftStore';
import { endSession } from '../../src/stores/sessionStore';
import storedDraftsV1 from '../fixtures/answerDrafts.v1.json';
import { buildRecordAnswer } from '../support/builders/recordBook';
import { addAnswerDraftPhoto, ANSWER_DRAFT_KEY, writeAnswerDraft } from '../support/drafts';
import { createFakeDevice } from '../support/fakes';

const STORAGE_KEY = 'dandle.answerDrafts';
const OTHER_USER_KEY = { ...ANSWER_DRAFT_KEY, userId: 'user-2' };

test('reads the drafts that format version 1 stored', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(storedDraftsV1));

  await useAnswerDraftStore.persist.rehydrate();

  expect(getAnswerDraft(ANSWER_DRAFT_KEY)).toMatchObject({
    baseRevision: 'revision-1',
    text: 'We had a list of twelve, and',
    answeredOn: '2024-03-16',
    photoPath: 'answer-drafts/user-1/photo-1.jpg',
  });
});

test('writes drafts in the format of the newest fixture', async () => {
  const device = createFakeDevice({ crypto: { createUuid: () => 'photo-1' } });

  await writeAnswerDraft(device, {
    text: 'We had a list of twelve, and',
    answeredOn: '2024-03-16',
  });
  await addAnswerDraftPhoto(device);

  expect(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))).toEqual(storedDraftsV1);
});

test('a draft and its photo survive an expired session', async () => {
  const device = createFakeDevice();
  const photoPath = await addAnswerDraftPhoto(device);

  await endSession(device, { isExpired: true });

  expect(getAnswerDraft(ANSWER_DRAFT_KEY)).toMatchObject({ photoPath });
  expect([...device.files.documents.keys()]).toEqual([photoPath]);
});

test('a draft keeps its base revision when the answer changes meanwhile', async () => {
  const device = createFakeDevice();
  await writeAnswerDraft(device, { text: 'One' });
  const answer = buildRecordAnswer({ revision: 'revision-2' });

  await updateAnswerDraft(device, { key: ANSWER_DRAFT_KEY, answer, changes: { text: 'One, two' } });

  expect(getAnswerDraft(ANSWER_DRAFT_KEY).baseRevision).toBe('revision-1');
});

test('undoing every change removes the draft', async () => {
  const device = createFakeDevice();
  await writeAnswerDraft(device, { text: 'Saved!' });

  await writeAnswerDraft(device, { text: 'Saved' });

  expect(getAnswerDraft(ANSWER_DRAFT_KEY)).toBeUndefined();
});

test('a new photo deletes the file of the previous one', async () => {
  const device = createFakeDevice();
  await addAnswerDraftPhoto(device);

  const photoPath = await addAnswerDraftPhoto(device);

  expect([...device.files.documents.keys()]).toEqual([photoPath]);
});

test('erasing removes the drafts and photos of one user only', async () => {
  const device = createFakeDevice();
  await addAnswerDraftPhoto(device);
  const otherPhotoPath = await addAnswerDraftPhoto(device, OTHER_USER_KEY);

  await eraseAnswerDrafts(device, 'user-1');

  expect(useAnswerDraftStore.getState().drafts).toMatchObject([OTHER_USER_KEY]);
  expect([...device.files.documents.keys()]).toEqual([otherPhotoPath]);
});

describe('when access to the child has ended', () => {
  const NO_ACCESS = { userId: 'user-1', children: [] };

  test('a draft keeps its edited text', async () => {
    await writeAnswerDraft(createFakeDevice(), { text: 'We had a list' });

    await redactOrphanedAnswerDrafts(NO_ACCESS);

    expect(getAnswerDraft(ANSWER_DRAFT_KEY).text).toBe('We had a list');
  });

  test('a draft keeps its photo without the text of the saved answer', async () => {
    const photoPath = await addAnswerDraftPhoto(createFakeDevice());

    await redactOrphanedAnswerDrafts(NO_ACCESS);

    expect(getAnswerDraft(ANSWER_DRAFT_KEY)).toMatchObject({ photoPath, text: '' });
  });

  test('a draft loses its base revision, so that it cannot overwrite the answer later', async () => {
    await addAnswerDraftPhoto(createFakeDevice());

    await redactOrphanedAnswerDrafts(NO_ACCESS);

    expect(getAnswerDraft(ANSWER_DRAFT_KEY).baseRevision).toBeNull();
  });

  test('the draft of another user is unchanged', async () => {
    await addAnswerDraftPhoto(createFakeDevice(), OTHER_USER_KEY);

    await redactOrphanedAnswerDrafts(NO_ACCESS);

    expect(getAnswerDraft(OTHER_USER_KEY).text).toBe('Saved');
  });
});
