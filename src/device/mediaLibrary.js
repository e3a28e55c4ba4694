import { Asset, requestPermissionsAsync } from 'expo-media-library';

const WRITE_ONLY = true;

export const mediaLibrary = {
  requestSavePermission: async () => (await requestPermissionsAsync(WRITE_ONLY)).granted,

  /** Copies a local file into the photo library. Its extension decides the media type. */
  saveFile: async (uri) => {
    await Asset.create(uri);
  },
};
