import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']['AlbumRead']} Album */

/** @returns {Promise<Album[]>} */
export const listAlbums = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/albums`);
  return response.data.items;
};

/** @returns {Promise<Album>} */
export const createAlbum = async (childId, title) => {
  const response = await apiClient.post(`/children/${childId}/albums`, { title });
  return response.data;
};

/** @returns {Promise<Album>} */
export const updateAlbum = async (albumId, changes) => {
  const response = await apiClient.patch(`/albums/${albumId}`, changes);
  return response.data;
};

export const deleteAlbum = async (albumId) => {
  await apiClient.delete(`/albums/${albumId}`);
};
