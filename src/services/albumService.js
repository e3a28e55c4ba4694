import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AlbumRead'][]>} */
export const listAlbums = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/albums`);
  return response.data.items;
};

/** @returns {Promise<Schemas['AlbumRead']>} */
export const createAlbum = async (childId, album) => {
  const response = await apiClient.post(`/children/${childId}/albums`, album);
  return response.data;
};

/** @returns {Promise<Schemas['AlbumRead']>} */
export const updateAlbum = async (albumId, changes) => {
  const response = await apiClient.patch(`/albums/${albumId}`, changes);
  return response.data;
};

export const deleteAlbum = async (albumId) => {
  await apiClient.delete(`/albums/${albumId}`);
};
