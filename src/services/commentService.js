import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_CommentRead_']>} */
export const listComments = async (memoryId, cursor) => {
  const response = await apiClient.get(`/memories/${memoryId}/comments`, { params: { cursor } });
  return response.data;
};

/** @returns {Promise<Schemas['CommentRead']>} */
export const createComment = async (memoryId, comment) => {
  const response = await apiClient.post(`/memories/${memoryId}/comments`, comment);
  return response.data;
};

export const deleteComment = async (commentId) => {
  await apiClient.delete(`/comments/${commentId}`);
};
