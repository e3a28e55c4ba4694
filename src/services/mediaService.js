import { uploadFile } from '../api/uploadFile';

/** @returns {Promise<import('../api/schema').components['schemas']['MediaItemRead']>} */
export const uploadMediaItem = (device, memoryId, { id, position, uri, onProgress, signal }) =>
  uploadFile(device, {
    method: 'POST',
    path: `/memories/${memoryId}/media`,
    fields: { id, position: String(position) },
    uri,
    onProgress,
    signal,
  });
