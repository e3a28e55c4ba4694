import { apiClient } from '../api/client';
import { uploadFile } from '../api/uploadFile';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MediaItemRead']>} */
export const uploadMediaItem = (device, memoryId, { id, position, uri, onProgress, signal }) =>
  uploadFile(device, {
    method: 'POST',
    path: `/memories/${memoryId}/media`,
    fields: { id, position: String(position) },
    uri,
    onProgress,
    signal,
  });

export const deleteMediaItem = async (memoryId, mediaId) => {
  await apiClient.delete(`/memories/${memoryId}/media/${mediaId}`);
};

/** @returns {Promise<Schemas['PublishedMediaRead'][]>} */
export const listPublishedMedia = async (mediaIds) => {
  const response = await apiClient.post('/media-lookups', { media_ids: mediaIds });
  return response.data.items;
};
