import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { getVideoMetaData, Video } from 'react-native-compressor';

import { mediaCompressor } from '../../src/device/mediaCompressor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn() },
  getVideoMetaData: jest.fn(),
}));

const arrangeImage = (width, height) => {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
};

const resizeImage = (options) =>
  mediaCompressor.resizeImage('file:///a.heic', { maxEdgePx: 2048, quality: 0.8, ...options });

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [2048, 600, []],
])('resizes a %d × %d image with the calls %j', async (width, height, expectedCalls) => {
  const { context } = arrangeImage(width, height);

  await resizeImage();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test.each([
  [false, 'jpeg'],
  [true, 'png'],
])('keepTransparency=%p saves a %s', async (keepTransparency, format) => {
  const { image } = arrangeImage(800, 600);

  await resizeImage({ keepTransparency });

  expect(image.saveAsync).toHaveBeenCalledWith({ format, compress: 0.8 });
});

test('releases the decoded image when saving fails', async () => {
  const { image } = arrangeImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(resizeImage()).rejects.toThrow('disk full');

  expect(image.release).toHaveBeenCalled();
});

test('passes a video’s long edge as maxSize', async () => {
  const onProgress = jest.fn();
  Video.compress.mockResolvedValue('file:///tmp/c.mp4');

  await mediaCompressor.compressVideo('file:///b.mov', { maxEdgePx: 1280, onProgress });

  expect(Video.compress).toHaveBeenCalledWith(
    'file:///b.mov',
    expect.objectContaining({ maxSize: 1280 }),
    onProgress,
  );
});

test('rejects when the library resolves with the source video', async () => {
  Video.compress.mockResolvedValue('file:///b.mov');

  const compression = mediaCompressor.compressVideo('file:///b.mov', { maxEdgePx: 1280 });

  await expect(compression).rejects.toThrow('produced no output file');
});

test('returns the uri of a poster', async () => {
  getThumbnailAsync.mockResolvedValue({ uri: 'file:///poster.jpg', width: 720, height: 1280 });

  expect(await mediaCompressor.createVideoPoster('file:///b.mov')).toBe('file:///poster.jpg');
});

test.each([
  [{ creationDate: '2019-07-24T11:25:40+0300' }, '2019-07-24T11:25:40+0300'],
  [{ creationTime: '20190327T121558.000Z' }, '20190327T121558.000Z'],
  [{}, null],
])('reads the timestamp from the metadata %j', async (metadata, expectedTimestamp) => {
  getVideoMetaData.mockResolvedValue(metadata);

  expect(await mediaCompressor.readVideoTimestamp('file:///b.mov')).toBe(expectedTimestamp);
});
