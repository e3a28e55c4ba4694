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

test.each([
  ['IMG_0001.heic', 880703, 'IMG_0001.heic:880703'],
  [null, 880703, null],
  ['IMG_0001.heic', null, null],
])('fileName=%p and fileSize=%p give fingerprint=%p', async (fileName, fileSize, fingerprint) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ ...PHOTO, fileName, fileSize }],
  });

  expect(await pickFromLibrary()).toMatchObject([{ fingerprint }]);
});
