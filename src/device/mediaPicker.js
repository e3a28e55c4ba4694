import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

// Android's photo picker throws when selectionLimit exceeds MediaStore.getPickImagesMaxLimit().
const MAX_SELECTION_LIMIT = Platform.select({ android: 100, default: Infinity });

const MEDIA_TYPE_BY_KIND = { image: 'images', video: 'videos' };

/**
 * @typedef {object} PickedAsset
 * @property {string} uri A copy in the cache directory, which the caller owns.
 * @property {'image' | 'video' | null} kind null when Android cannot identify the file.
 * @property {number | null} durationMs
 * @property {string | null} exifDate EXIF DateTimeOriginal, unparsed.
 * @property {string | null} fingerprint Equal for two picks of the same library item.
 */

// assetId can be null on both platforms and outlasts an edit, and File.md5 reads the file on the
// JavaScript thread. A name and a size alone can be equal for two different photos.
const getFingerprint = ({ assetId, fileName, fileSize, exif, duration }) => {
  const dateOrDuration = exif?.DateTimeOriginal || duration;
  const isIdentifiable = fileSize && (assetId || (fileName && dateOrDuration));
  return isIdentifiable ? [assetId, fileName, fileSize, dateOrDuration].join('|') : null;
};

/** @returns {PickedAsset[]} empty for a cancelled, failed or missing result */
const getPickedAssets = (result) =>
  (result?.assets ?? []).map((asset) => ({
    uri: asset.uri,
    kind: asset.type ?? null,
    durationMs: asset.duration ?? null,
    exifDate: asset.exif?.DateTimeOriginal ?? null,
    fingerprint: getFingerprint(asset),
  }));

// quality: 1 hands over the original file; a lower value would encode the image a second time.
const getSharedOptions = (kinds) => ({
  mediaTypes: kinds.map((kind) => MEDIA_TYPE_BY_KIND[kind]),
  exif: true,
  quality: 1,
});

export const mediaPicker = {
  /** Limited access reports `granted` on both platforms. */
  requestLibraryPermission: async () =>
    (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted,

  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  pickFromLibrary: async ({ kinds, selectionLimit }) =>
    getPickedAssets(
      await ImagePicker.launchImageLibraryAsync({
        ...getSharedOptions(kinds),
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit: Math.min(selectionLimit, MAX_SELECTION_LIMIT),
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      }),
    ),

  captureWithCamera: async ({ kind, maxDurationS }) =>
    getPickedAssets(
      await ImagePicker.launchCameraAsync({
        ...getSharedOptions([kind]),
        videoMaxDuration: maxDurationS,
      }),
    ),

  /** Returns, once, the result of a pick during which Android destroyed the app's activity. */
  getPendingAssets: async () => getPickedAssets(await ImagePicker.getPendingResultAsync()),
};
