import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['GrowthEntryRead'][]>} */
export const listGrowthEntries = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/growth-entries`);
  return response.data.items;
};

/** @returns {Promise<Schemas['GrowthCurvesRead']>} */
export const getGrowthCurves = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/growth-curves`);
  return response.data;
};

/** @returns {Promise<Schemas['GrowthEntryRead']>} */
export const createGrowthEntry = async (childId, entry) => {
  const response = await apiClient.post(`/children/${childId}/growth-entries`, entry);
  return response.data;
};

/** @returns {Promise<Schemas['GrowthEntryRead']>} */
export const updateGrowthEntry = async (entryId, changes) => {
  const response = await apiClient.patch(`/growth-entries/${entryId}`, changes);
  return response.data;
};

export const deleteGrowthEntry = async (entryId) => {
  await apiClient.delete(`/growth-entries/${entryId}`);
};
