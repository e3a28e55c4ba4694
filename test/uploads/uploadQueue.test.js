import AsyncStorage from '@react-native-async-storage/async-storage';

import { FORM_KEYS } from '../../src/uploads/drafts';
import { buildDailyTemplates } from '../../src/uploads/entryTemplates';
import { eraseUploads } from '../../src/uploads/userQueues';
import { buildChild } from '../support/builders/accounts';
import { createFakeDevice } from '../support/fakes';
import { buildPickedPhoto, buildPickedVideo } from '../support/fakes/media';
import {
  createDraft,
  enqueueMemory,
  listEntries,
  openQueue,
  submitDraft,
} from '../support/uploadQueue';

const TWINS = [buildChild({ id: 'mia' }), buildChild({ id: 'leo' })];
const PHOTO_DRAFT = { story: 'Bath time', assets: [buildPickedPhoto()] };

let device;
let queue;

beforeEach(async () => {
  device = createFakeDevice();
  queue = await openQueue(device);
});

const listStoredPaths = () => [...device.files.documents.keys()];

test('a draft and its file survive a restart', async () => {
  await createDraft(queue, PHOTO_DRAFT);

  const draft = (await openQueue(device)).findDraft(FORM_KEYS.add);

  expect(draft.story).toBe('Bath time');
  expect(listStoredPaths()).toEqual([draft.items[0].originalPath]);
});

test('a restart after saving finds the entry and no draft', async () => {
  const entry = await enqueueMemory(queue, PHOTO_DRAFT);

  const restartedQueue = await openQueue(device);

  expect(restartedQueue.store.getState()).toMatchObject({ entries: [entry], drafts: [] });
});

test('a failed write rejects the save and keeps the draft', async () => {
  await createDraft(queue, PHOTO_DRAFT);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));

  await expect(submitDraft(queue)).rejects.toThrow('disk full');

  expect(queue.store.getState()).toMatchObject({ entries: [], drafts: [{ story: 'Bath time' }] });
});

test('a failed copy for the second child saves for neither child', async () => {
  await createDraft(queue, PHOTO_DRAFT);
  device.files.copyToDocuments.mockRejectedValueOnce(new Error('disk full'));

  await expect(submitDraft(queue, TWINS)).rejects.toThrow('disk full');

  expect(listEntries(await openQueue(device))).toEqual([]);
});

test('a save that fills the disk deletes the copies that it made', async () => {
  await createDraft(queue, PHOTO_DRAFT);
  const expectedPaths = listStoredPaths();
  const { copyToDocuments } = device.files;
  copyToDocuments
    .mockImplementationOnce(copyToDocuments.getMockImplementation())
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(submitDraft(queue, [...TWINS, buildChild()])).rejects.toThrow('disk full');

  expect(listStoredPaths()).toEqual(expectedPaths);
});

test('refuses templates that leave out an item of the draft', async () => {
  await createDraft(queue, PHOTO_DRAFT);

  const submission = queue.submitDraft(FORM_KEYS.add, (draft) => buildDailyTemplates(draft, TWINS));

  await expect(submission).rejects.toThrow('0 of 1 draft items');
});

test('two simultaneous saves queue one memory', async () => {
  await createDraft(queue, PHOTO_DRAFT);

  await Promise.all([submitDraft(queue), submitDraft(queue)]);

  expect(listEntries(queue)).toHaveLength(1);
});

test('a keystroke during the save does not turn the entry back into a draft', async () => {
  await createDraft(queue, PHOTO_DRAFT);

  await Promise.all([submitDraft(queue), queue.saveDraft(FORM_KEYS.add, { story: 'Bath time!' })]);

  expect(listEntries(await openQueue(device))).toHaveLength(1);
});

test('the entries of twins share no id and no file', async () => {
  await createDraft(queue, { assets: [buildPickedVideo()] });

  await submitDraft(queue, TWINS);

  const identifiers = listEntries(queue).flatMap(({ id, memory, items: [item] }) => [
    id,
    memory.id,
    item.id,
    item.originalPath,
    item.posterPath,
  ]);
  expect(new Set(identifiers).size).toBe(10);
});

test('another user’s queue is empty and leaves the first user’s files alone', async () => {
  await enqueueMemory(queue, PHOTO_DRAFT);
  await createDraft(queue, PHOTO_DRAFT);

  const otherQueue = await openQueue(device, 'user-2');

  expect(otherQueue.store.getState()).toMatchObject({ entries: [], drafts: [] });
  expect(listStoredPaths()).toHaveLength(2);
});

test('discarding a draft deletes its record and its files', async () => {
  await createDraft(queue, { assets: [buildPickedVideo()] });

  await queue.discardDraft(FORM_KEYS.add);

  expect(listStoredPaths()).toEqual([]);
  expect((await openQueue(device)).findDraft(FORM_KEYS.add)).toBeUndefined();
});

test('opening deletes a file that no record refers to', async () => {
  device.files.documents.set('uploads/user-1/orphan.jpg', 'photo');

  await openQueue(device);

  expect(listStoredPaths()).toEqual([]);
});

test('a failed read leaves the queue closed and deletes nothing', async () => {
  await enqueueMemory(queue, PHOTO_DRAFT);
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('database locked'));

  const restartedQueue = await openQueue(device);

  expect(restartedQueue.store.getState().isOpen).toBe(false);
  expect(listStoredPaths()).toHaveLength(1);
});

test('erasing removes the records and files of one user only', async () => {
  await enqueueMemory(queue, PHOTO_DRAFT);
  const otherEntry = await enqueueMemory(await openQueue(device, 'user-2'), PHOTO_DRAFT);

  await eraseUploads(device, 'user-1');

  expect(listStoredPaths()).toEqual([otherEntry.items[0].originalPath]);
  expect(listEntries(await openQueue(device))).toEqual([]);
  expect(listEntries(await openQueue(device, 'user-2'))).toEqual([otherEntry]);
});
