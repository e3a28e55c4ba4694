import { act } from '@testing-library/react-native';

import { useSaveToPhone } from '../../src/hooks/useSaveToPhone';
import { useToastStore } from '../../src/stores/toastStore';
import { TEST_API_URL } from '../support/apiMock';
import { renderAppHook } from '../support/renderScreen';

const VIDEO = { id: 'media-1', kind: 'video', url: '/media/1' };

test('downloads a video and saves it with its extension', async () => {
  const { device, result } = await renderAppHook(useSaveToPhone);

  await act(async () => result.current.saveToPhone([VIDEO]));

  expect(device.files.downloadToCache).toHaveBeenCalledWith(
    `${TEST_API_URL}/media/1`,
    'dandle-media-1.mp4',
  );
  expect(device.mediaLibrary.saveFile).toHaveBeenCalledWith('file:///cache/dandle-media-1.mp4');
});

test('deletes the download when saving fails', async () => {
  const { device, result } = await renderAppHook(useSaveToPhone);
  device.mediaLibrary.saveFile.mockRejectedValue(new Error('disk full'));

  await act(async () => result.current.saveToPhone([VIDEO]));

  expect(device.files.deleteFile).toHaveBeenCalledWith('file:///cache/dandle-media-1.mp4');
});

test('offers the system settings when the permission is denied', async () => {
  const { device, result } = await renderAppHook(useSaveToPhone);
  device.mediaLibrary.requestSavePermission.mockResolvedValue(false);

  await act(async () => result.current.saveToPhone([VIDEO]));

  expect(useToastStore.getState().toast.actionLabel).toBe('Open Settings');
  expect(device.files.downloadToCache).not.toHaveBeenCalled();
});
