import { IMAGE_COMPRESSION, MAX_VIDEO_BYTES, MAX_VIDEO_EDGE_PX } from '../constants/media';
import { ItemError } from './failures';
import { getExtension } from './itemFiles';

// Android's JPEG encoder turns transparent pixels black. The server flattens a PNG onto white.
const TRANSPARENT_EXTENSIONS = ['png', 'gif', 'webp'];

export const compressImage = (mediaCompressor, uri) =>
  mediaCompressor.resizeImage(uri, {
    ...IMAGE_COMPRESSION,
    keepTransparency: TRANSPARENT_EXTENSIONS.includes(getExtension(uri, 'image')),
  });

const encodeItem = async ({ files, mediaCompressor }, item, onProgress) => {
  const uri = files.getDocumentUri(item.originalPath);
  return item.kind === 'video'
    ? mediaCompressor.compressVideo(uri, { maxEdgePx: MAX_VIDEO_EDGE_PX, onProgress })
    : (await compressImage(mediaCompressor, uri)).uri;
};

/** @returns {Promise<string>} the uri of a temporary file that is ready to upload */
export const compressItem = async (device, item, onProgress) => {
  const uri = await encodeItem(device, item, onProgress).catch((cause) => {
    throw new ItemError({ itemId: item.id, code: 'compression_failed', cause });
  });
  if ((await device.files.getFileSize(uri)) > MAX_VIDEO_BYTES) {
    await device.files.deleteFile(uri);
    throw new ItemError({ itemId: item.id, code: 'file_too_large', status: 413 });
  }
  return uri;
};
