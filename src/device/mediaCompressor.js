import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { getVideoMetaData, Video } from 'react-native-compressor';

const PROGRESS_STEP_PERCENT = 5;
const POSTER_QUALITY = 0.7;

const getFileName = (uri) => uri.split('/').at(-1);

export const mediaCompressor = {
  /**
   * Writes an upright copy without EXIF to the cache directory. A smaller image is not enlarged.
   * @returns {Promise<{ uri: string, width: number, height: number }>}
   */
  resizeImage: async (uri, { maxEdgePx, quality, keepTransparency = false }) => {
    const context = ImageManipulator.manipulate(uri);
    let image;
    try {
      image = await context.renderAsync();
      if (Math.max(image.width, image.height) > maxEdgePx) {
        context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
        const resizedImage = await context.renderAsync();
        image.release();
        image = resizedImage;
      }
      const format = keepTransparency ? SaveFormat.PNG : SaveFormat.JPEG;
      return await image.saveAsync({ format, compress: quality });
    } finally {
      // A decoded photo holds about 50 MB of native memory, too much to leave to garbage collection.
      image?.release();
      context.release();
    }
  },

  /** @returns {Promise<string>} the uri of an H.264 MP4 in a temporary directory */
  compressVideo: async (uri, { maxEdgePx, onProgress }) => {
    const options = { maxSize: maxEdgePx, progressDivider: PROGRESS_STEP_PERCENT };
    const compressedUri = await Video.compress(uri, options, onProgress);
    // A failed export resolves with the source file, which the caller would then move or delete.
    if (getFileName(compressedUri) === getFileName(uri)) {
      throw new Error(`Compressing uri=${uri} produced no output file`);
    }
    return compressedUri;
  },

  /** @returns {Promise<string>} the uri of a JPEG of the first frame, in the cache directory */
  createVideoPoster: async (uri) =>
    (await getThumbnailAsync(uri, { time: 0, quality: POSTER_QUALITY })).uri,

  /** @returns {Promise<string | null>} the container's creation timestamp, unparsed */
  readVideoTimestamp: async (uri) => {
    const metadata = await getVideoMetaData(uri);
    // iOS names the field creationDate, and Android creationTime.
    return metadata.creationDate ?? metadata.creationTime ?? null;
  },
};
