import { Image } from 'expo-image';

export const imageCache = {
  clear: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
