import { readBlob } from './files';
import { loadVideoElement } from './videoElement';

const encodeJpeg = async (source, { width, height, quality }) => {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
};

export const mediaCompressor = {
  resizeImage: async (uri, { maxEdgePx, quality }) => {
    const blob = await readBlob(uri);
    const bitmap = await createImageBitmap(blob).catch(() => null);
    // Chromium cannot decode HEIC or TIFF, so the preview leaves those to the server.
    if (!bitmap) {
      return { uri: URL.createObjectURL(blob), width: maxEdgePx, height: maxEdgePx };
    }
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    return { uri: await encodeJpeg(bitmap, { width, height, quality }), width, height };
  },

  // The preview has no transcoder, so it uploads a video unchanged.
  compressVideo: async (uri) => URL.createObjectURL(await readBlob(uri)),

  createVideoPoster: async (uri) => {
    const video = await loadVideoElement(uri);
    return encodeJpeg(video, { width: video.videoWidth, height: video.videoHeight });
  },

  readVideoTimestamp: async () => null,
};
