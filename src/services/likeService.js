import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AuthorRead'][]>} */
export const listLikers = async (memoryId) => {
  const response = await apiClient.get(`/memories/${memoryId}/likes`);
  return response.data.items;
};

export const likeMemory = async (memoryId) => {
  await apiClient.put(`/memories/${memoryId}/like`);
};

export const unlikeMemory = async (memoryId) => {
  await apiClient.delete(`/memories/${memoryId}/like`);
};
