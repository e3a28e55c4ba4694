import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_MemoryTile_']>} */
export const listChildMemories = async (childId, params) => {
  const response = await apiClient.get(`/children/${childId}/memories`, { params });
  return response.data;
};

/** @returns {Promise<Schemas['Page_MemoryTile_']>} */
export const searchMemories = async (params) => {
  const response = await apiClient.get('/memories', { params });
  return response.data;
};

/** @returns {Promise<Schemas['MonthCount'][]>} */
export const listMonthCounts = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/month-counts`);
  return response.data.items;
};

/** @returns {Promise<Schemas['DayCount'][]>} */
export const listDayCounts = async (childId, month) => {
  const response = await apiClient.get(`/children/${childId}/day-counts`, { params: { month } });
  return response.data.items;
};

/** @returns {Promise<Schemas['MemoryTile'][]>} */
export const listOnThisDayMemories = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/on-this-day`);
  return response.data.items;
};

/** @returns {Promise<Schemas['Page_DeletedMemoryTile_']>} */
export const listDeletedMemories = async (childId, cursor) => {
  const response = await apiClient.get(`/children/${childId}/deleted-memories`, {
    params: { cursor },
  });
  return response.data;
};

/** @returns {Promise<Schemas['MemoryRead']>} */
export const getMemory = async (memoryId) => {
  const response = await apiClient.get(`/memories/${memoryId}`);
  return response.data;
};

/** @returns {Promise<Schemas['MemoryRead']>} */
export const createMemory = async (memory) => {
  const response = await apiClient.post('/memories', memory);
  return response.data;
};

/** @returns {Promise<Schemas['MemoryRead']>} */
export const updateMemory = async (memoryId, changes) => {
  const response = await apiClient.patch(`/memories/${memoryId}`, changes);
  return response.data;
};

export const deleteMemory = async (memoryId) => {
  await apiClient.delete(`/memories/${memoryId}`);
};

/** @returns {Promise<Schemas['MemoryRead']>} */
export const restoreMemory = async (memoryId) => {
  const response = await apiClient.post(`/memories/${memoryId}/restore`);
  return response.data;
};

export const eraseMemory = async (memoryId) => {
  await apiClient.delete(`/deleted-memories/${memoryId}`);
};
