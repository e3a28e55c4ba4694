import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { endMembership, listMemberships, updateMembership } from '../services/membershipService';
import { applyChildRemoval, childKeys } from './useChildren';

export const membershipKeys = {
  list: (childId) => [...childKeys.detail(childId), 'memberships'],
};

const updateCachedMemberships = (childId, updateList) =>
  queryClient.setQueryData(
    membershipKeys.list(childId),
    (memberships) => memberships && updateList(memberships),
  );

export const getMembershipsQueryOptions = (childId) =>
  queryOptions({
    queryKey: membershipKeys.list(childId),
    queryFn: () => listMemberships(childId),
    meta: { persist: true },
  });

/** The active members of `childId`. */
export const useMembershipsQuery = (childId) => useQuery(getMembershipsQueryOptions(childId));

export const useUpdateMembershipMutation = (childId, membershipId) =>
  useMutation({
    mutationFn: (changes) => updateMembership(membershipId, changes),
    // Mutations that share a scope run in order, so the last change is the one that is stored.
    scope: { id: membershipId },
    onSuccess: (updatedMembership) =>
      updateCachedMemberships(childId, (memberships) =>
        memberships.map((membership) =>
          membership.id === membershipId ? updatedMembership : membership,
        ),
      ),
  });

export const useRemoveMemberMutation = (childId, membershipId) =>
  useMutation({
    mutationFn: () => endMembership(membershipId),
    onSuccess: () =>
      updateCachedMemberships(childId, (memberships) =>
        memberships.filter(({ id }) => id !== membershipId),
      ),
  });

export const useLeaveChildMutation = (child) =>
  useMutation({
    mutationFn: () => endMembership(child.membership_id),
    onSuccess: () => applyChildRemoval(child.id),
  });
