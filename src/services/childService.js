import { apiClient } from '../api/client';
import { uploadFile } from '../api/uploadFile';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ChildRead'][]>} */
export const listChildren = async () => {
  const response = await apiClient.get('/children');
  return response.data.items;
};

/**
 * @param {Schemas['ChildCreate']} fields
 * @returns {Promise<Schemas['ChildRead']>}
 */
export const createChild = async (fields) => {
  const response = await apiClient.post('/children', fields);
  return response.data;
};

/**
 * @param {string} childId
 * @param {Schemas['ChildUpdate']} changes
 * @returns {Promise<Schemas['ChildRead']>}
 */
export const updateChild = async (childId, changes) => {
  const response = await apiClient.patch(`/children/${childId}`, changes);
  return response.data;
};

export const deleteChild = async (childId, confirmationName) => {
  await apiClient.delete(`/children/${childId}`, {
    params: { confirmation_name: confirmationName },
  });
};

export const uploadChildPhoto = (device, childId, uri) =>
  uploadFile(device, { method: 'PUT', path: `/children/${childId}/photo`, uri });

export const deleteChildPhoto = async (childId) => {
  await apiClient.delete(`/children/${childId}/photo`);
};
