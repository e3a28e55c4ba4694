import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MembershipRead'][]>} */
export const listMemberships = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/memberships`);
  return response.data.items;
};

/**
 * @param {string} membershipId
 * @param {Schemas['MembershipUpdate']} changes
 * @returns {Promise<Schemas['MembershipRead']>}
 */
export const updateMembership = async (membershipId, changes) => {
  const response = await apiClient.patch(`/memberships/${membershipId}`, changes);
  return response.data;
};

export const endMembership = async (membershipId) => {
  await apiClient.delete(`/memberships/${membershipId}`);
};
