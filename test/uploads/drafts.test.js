import AsyncStorage from '@react-native-async-storage/async-storage';

import { addAssetsToDraft, FORM_KEYS, recoverDrafts } from '../../src/uploads/drafts';
import { createFakeDevice } from '../support/fakes';
import { buildPickedPhoto, buildPickedVideo } from '../support/fakes/media';
import { createDraft, openQueue } from '../support/uploadQueue';

let device;
let queue;

beforeEach(async () => {
  device = createFakeDevice();
  queue = await openQueue(device);
});

test.each([
  ['a recording that stopped at the limit', [buildPickedVideo({ durationMs: 180_040 })], []],
  ['a clip of 181 s', [buildPickedVideo({ durationMs: 181_000 })], ['tooLong']],
  ['a file of unknown kind', [buildPickedPhoto({ kind: null })], ['unsupported']],
  ['the same photo twice', Array(2).fill(buildPickedPhoto({ fingerprint: 'a' })), ['duplicate']],
  ['21 photos', Array(21).fill(buildPickedPhoto()), ['overLimit']],
])('reports the refusals for %s', async (_description, assets, expectedReasons) => {
  expect(await createDraft(queue, { assets })).toEqual(expectedReasons);
});

test('deletes the picker’s copy of a refused asset', async () => {
  const video = buildPickedVideo({ durationMs: 181_000 });

  await createDraft(queue, { assets: [video] });

  expect(device.files.deleteFile).toHaveBeenCalledWith(video.uri);
});

test('writes the draft once for a whole pick', async () => {
  await createDraft(queue);
  const assets = Array(200).fill(buildPickedPhoto());
  AsyncStorage.multiSet.mockClear();

  await addAssetsToDraft(queue, FORM_KEYS.add, { assets, maxItemCount: 200 });

  expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
});

test('keeps the items that were stored before the disk became full', async () => {
  device.files.moveToDocuments.mockResolvedValueOnce().mockRejectedValue(new Error('disk full'));

  const creation = createDraft(queue, { assets: Array(3).fill(buildPickedPhoto()) });

  await expect(creation).rejects.toThrow('disk full');
  expect(queue.findDraft(FORM_KEYS.add).items).toHaveLength(1);
});

test('keeps a video whose date and poster cannot be read', async () => {
  device.mediaCompressor.readVideoTimestamp.mockRejectedValue(new Error('no metadata'));
  device.mediaCompressor.createVideoPoster.mockRejectedValue(new Error('no frame'));

  await createDraft(queue, { assets: [buildPickedVideo()] });

  expect(queue.findDraft(FORM_KEYS.add).items).toMatchObject([
    { kind: 'video', capturedOn: null, posterPath: null },
  ]);
});

test('adds Android’s pending result to the draft that was waiting for it', async () => {
  await createDraft(queue, { pendingPick: { maxItemCount: 20 } });
  device.mediaPicker.getPendingAssets.mockResolvedValue([buildPickedPhoto()]);
  const restartedQueue = await openQueue(device);

  await recoverDrafts(restartedQueue, device.mediaPicker);

  expect(restartedQueue.findDraft(FORM_KEYS.add)).toMatchObject({
    items: [{ kind: 'image' }],
    pendingPick: null,
  });
});

test('keeps a pending recording that is over the duration limit', async () => {
  await createDraft(queue, { pendingPick: { maxItemCount: 20, isFromCamera: true } });
  device.mediaPicker.getPendingAssets.mockResolvedValue([
    buildPickedVideo({ durationMs: 200_000 }),
  ]);

  await recoverDrafts(queue, device.mediaPicker);

  expect(queue.findDraft(FORM_KEYS.add).items).toMatchObject([{ durationS: 200 }]);
});

test('does not give a pending result to a draft that was not waiting', async () => {
  await createDraft(queue, { story: 'Bath time' });
  device.mediaPicker.getPendingAssets.mockResolvedValue([buildPickedPhoto()]);

  await recoverDrafts(queue, device.mediaPicker);

  expect(queue.findDraft(FORM_KEYS.add).items).toEqual([]);
});

test('removes a draft that was left empty', async () => {
  await createDraft(queue, { story: '  ', pendingPick: { maxItemCount: 20 } });

  await recoverDrafts(queue, device.mediaPicker);

  expect(queue.findDraft(FORM_KEYS.add)).toBeUndefined();
});
