import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { mediaLibrary } from '../../src/device/mediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

test('asks only for permission to write', async () => {
  expect(await mediaLibrary.requestSavePermission()).toBe(true);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('creates a library asset from a file', async () => {
  await mediaLibrary.saveFile('file:///a.jpg');

  expect(Asset.create).toHaveBeenCalledWith('file:///a.jpg');
});
