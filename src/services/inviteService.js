import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['InviteRead'][]>} */
export const listOpenInvites = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/invites`);
  return response.data.items;
};

/** @returns {Promise<Schemas['InviteRead']>} */
export const createInvite = async (invite) => {
  const response = await apiClient.post('/invites', invite);
  return response.data;
};

export const revokeInvite = async (code) => {
  await apiClient.delete(`/invites/${code}`);
};

/** @returns {Promise<Schemas['InvitePreview']>} */
export const previewInvite = async (code) => {
  const response = await apiClient.get(`/invites/${code}`);
  return response.data;
};

/** @returns {Promise<Schemas['ChildRead']>} */
export const acceptInvite = async (code) => {
  const response = await apiClient.post(`/invites/${code}/accept`);
  return response.data;
};

export const declineInvite = async (code) => {
  await apiClient.post(`/invites/${code}/decline`);
};
