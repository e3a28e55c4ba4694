import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ExportSummary']>} */
export const getExportSummary = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/export`);
  return response.data;
};

/** @returns {Promise<Schemas['ExportLink']>} */
export const createExportLink = async (childId) => {
  const response = await apiClient.post(`/children/${childId}/export`);
  return response.data;
};
