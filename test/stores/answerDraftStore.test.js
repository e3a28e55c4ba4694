import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  eraseAnswerDrafts,
  getAnswerDraft,
  storeDraftPhoto,
  updateAnswerDraft,
  useAnswerDraftStore,
} from '../../src/stores/answerDraftStore';
import { endSession } from '../../src/stores/sessionStore';
import storedDraftsV1 from '../fixtures/answerDrafts.v1.json';
import { buildRecordAnswer } from '../support/builders/recordBook';
import { createFakeDevice } from '../support/fakes';

const STORAGE_KEY = 'dandle.answerDrafts';
const KEY = { userId: 'user-1', childId: 'child-1', questionId: 'arrival-name' };
const OTHER_USER_KEY = { ...KEY, userId: 'user-2' };

const changeDraft = (device, changes, key = KEY) =>
  updateAnswerDraft(device, { key, answer: buildRecordAnswer({ text: 'Saved' }), changes });

const addPhoto = async (device, key = KEY) => {
  const photoPath = await storeDraftPhoto(device, key.userId, 'file:///cache/picked.jpg');
  await changeDraft(device, { photoPath }, key);
  return photoPath;
};

test('reads the drafts that format version 1 stored', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(storedDraftsV1));

  await useAnswerDraftStore.persist.rehydrate();

  expect(getAnswerDraft(KEY)).toMatchObject({
    baseRevision: 'revision-1',
    text: 'We had a list of twelve, and',
    answeredOn: '2024-03-16',
    photoPath: 'answer-drafts/user-1/photo-1.jpg',
  });
});

test('writes drafts in the format of the newest fixture', async () => {
  const device = createFakeDevice({ crypto: { createUuid: () => 'photo-1' } });

  await changeDraft(device, { text: 'We had a list of twelve, and', answeredOn: '2024-03-16' });
  await addPhoto(device);

  expect(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))).toEqual(storedDraftsV1);
});

test('a draft and its photo survive an expired session', async () => {
  const device = createFakeDevice();
  const photoPath = await addPhoto(device);

  await endSession(device, { isExpired: true });

  expect(getAnswerDraft(KEY)).toMatchObject({ photoPath });
  expect([...device.files.documents.keys()]).toEqual([photoPath]);
});

test('a draft keeps its base revision when the answer changes meanwhile', async () => {
  const device = createFakeDevice();
  await changeDraft(device, { text: 'One' });
  const answer = buildRecordAnswer({ revision: 'revision-2' });

  await updateAnswerDraft(device, { key: KEY, answer, changes: { text: 'One, two' } });

  expect(getAnswerDraft(KEY).baseRevision).toBe('revision-1');
});

test('undoing every change removes the draft', async () => {
  const device = createFakeDevice();
  await changeDraft(device, { text: 'Saved!' });

  await changeDraft(device, { text: 'Saved' });

  expect(getAnswerDraft(KEY)).toBeUndefined();
});

test('a new photo deletes the file of the previous one', async () => {
  const device = createFakeDevice();
  await addPhoto(device);

  const photoPath = await addPhoto(device);

  expect([...device.files.documents.keys()]).toEqual([photoPath]);
});

test('erasing removes the drafts and photos of one user only', async () => {
  const device = createFakeDevice();
  await addPhoto(device);
  const otherPhotoPath = await addPhoto(device, OTHER_USER_KEY);

  await eraseAnswerDrafts(device, 'user-1');

  expect(useAnswerDraftStore.getState().drafts).toMatchObject([OTHER_USER_KEY]);
  expect([...device.files.documents.keys()]).toEqual([otherPhotoPath]);
});
