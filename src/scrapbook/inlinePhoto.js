import { resolveMediaUrl } from '../api/client';
import { createNetworkError } from '../api/errors';

// The first step prints at about 250 dpi. The last keeps even a photo of pure noise near 150 KB.
const COMPRESSION_STEPS = [
  { maxEdgePx: 1400, quality: 0.8 },
  { maxEdgePx: 1200, quality: 0.65 },
  { maxEdgePx: 900, quality: 0.6 },
  { maxEdgePx: 600, quality: 0.5 },
];

const encodePhoto = async ({ files, mediaCompressor }, sourceUri, compressionStep) => {
  const { uri, width, height } = await mediaCompressor.resizeImage(sourceUri, compressionStep);
  try {
    return { dataUri: `data:image/jpeg;base64,${await files.readBase64(uri)}`, width, height };
  } finally {
    await files.deleteFile(uri);
  }
};

/** Downloads `photo` and returns its best `{ dataUri, width, height }` within `maxBytes`. */
export const inlinePhoto = async (device, photo, maxBytes) => {
  const fileName = `${device.crypto.createUuid()}.jpg`;
  const sourceUri = await device.files
    .downloadToCache(resolveMediaUrl(photo.url), fileName)
    .catch((error) => {
      throw createNetworkError(error.message);
    });
  try {
    let encodedPhoto;
    for (const compressionStep of COMPRESSION_STEPS) {
      encodedPhoto = await encodePhoto(device, sourceUri, compressionStep);
      if (encodedPhoto.dataUri.length <= maxBytes) {
        break;
      }
    }
    return encodedPhoto;
  } finally {
    await device.files.deleteFile(sourceUri);
  }
};
