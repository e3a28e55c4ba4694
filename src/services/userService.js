import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserRead']>} */
export const getCurrentUser = async () => {
  const response = await apiClient.get('/me');
  return response.data;
};

/**
 * @param {Schemas['UserUpdate']} changes
 * @returns {Promise<Schemas['UserRead']>}
 */
export const updateCurrentUser = async (changes) => {
  const response = await apiClient.patch('/me', changes);
  return response.data;
};

export const deleteCurrentUser = async () => {
  await apiClient.delete('/me');
};
