import { Image } from 'expo-image';

import { imageCache } from '../../src/device/imageCache';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

test.each(['clearMemoryCache', 'clearDiskCache'])('clear calls %s', async (methodName) => {
  await imageCache.clear();

  expect(Image[methodName]).toHaveBeenCalled();
});
