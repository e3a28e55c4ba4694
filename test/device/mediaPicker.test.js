import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { mediaPicker } from '../../src/device/mediaPicker';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(),
}));

const PHOTO = {
  uri: 'file:///a.heic',
  type: 'image',
  duration: null,
  exif: { DateTimeOriginal: '2022:03:26 14:01:00' },
};
const VIDEO = { uri: 'file:///b.mov', type: 'video', duration: 4000, exif: null };

const pickFromLibrary = (selectionLimit = 20) =>
  mediaPicker.pickFromLibrary({ kinds: ['image', 'video'], selectionLimit });

test('counts limited library access as granted', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: true,
    accessPrivileges: 'limited',
  });

  expect(await mediaPicker.requestLibraryPermission()).toBe(true);
});

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await mediaPicker.requestCameraPermission()).toBe(false);
});

test('asks for several originals with EXIF, from iCloud too', async () => {
  await pickFromLibrary();

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images', 'videos'],
    exif: true,
    quality: 1,
    allowsMultipleSelection: true,
    selectionLimit: 20,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  });
});

test('stays within the selection limit of the platform’s picker', async () => {
  await pickFromLibrary(200);

  const [[{ selectionLimit }]] = ImagePicker.launchImageLibraryAsync.mock.calls;
  expect(selectionLimit).toBe({ ios: 200, android: 100 }[Platform.OS]);
});

test('returns the kind, duration and EXIF date of each asset', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [PHOTO, VIDEO],
  });

  expect(await pickFromLibrary()).toMatchObject([
    { uri: PHOTO.uri, kind: 'image', durationMs: null, exifDate: '2022:03:26 14:01:00' },
    { uri: VIDEO.uri, kind: 'video', durationMs: 4000, exifDate: null },
  ]);
});

test('returns no assets for a cancelled pick', async () => {
  expect(await pickFromLibrary()).toEqual([]);
});

test('limits the length of a recording', async () => {
  await mediaPicker.captureWithCamera({ kind: 'video', maxDurationS: 180 });

  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['videos'], videoMaxDuration: 180 }),
  );
});

test.each([
  ['no result', null, 0],
  ['an error result', { code: 'ERR_PICK', message: 'Failed' }, 0],
  ['a successful result', { canceled: false, assets: [PHOTO] }, 1],
])('reads the pending assets of %s', async (_description, result, expectedCount) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await mediaPicker.getPendingAssets()).toHaveLength(expectedCount);
});

describe('fingerprint', () => {
  const FILE = { fileName: 'IMG_0001', fileSize: 880703, assetId: null };

  const pickFingerprints = async (...assets) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
      assets: assets.map((asset) => ({ ...FILE, ...asset })),
    });
    return (await pickFromLibrary()).map(({ fingerprint }) => fingerprint);
  };

  test('is equal for two picks of one item', async () => {
    const fingerprints = await pickFingerprints(PHOTO, { ...PHOTO, uri: 'file:///copy.heic' });

    expect(fingerprints).toEqual([expect.any(String), fingerprints[0]]);
  });

  test.each([
    ['asset id', { ...PHOTO, assetId: 'A' }, { assetId: 'B' }],
    ['size, as after an edit', { ...PHOTO, assetId: 'A' }, { fileSize: 5 }],
    ['EXIF date', PHOTO, { exif: { DateTimeOriginal: '2024:03:01 10:00:00' } }],
    ['duration', VIDEO, { duration: 5000 }],
  ])('differs with the %s', async (_description, asset, changes) => {
    const [first, second] = await pickFingerprints(asset, { ...asset, ...changes });

    expect(first).not.toBe(second);
  });

  test.each([
    ['only a name and a size', { exif: null }],
    ['no size', { assetId: 'A', fileSize: null }],
    ['no name or asset id', { fileName: null }],
  ])('is null with %s', async (_description, changes) => {
    expect(await pickFingerprints({ ...PHOTO, ...changes })).toEqual([null]);
  });
});
