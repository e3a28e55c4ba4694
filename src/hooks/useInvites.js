import { useMutation, useQuery } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import {
  acceptInvite,
  createInvite,
  declineInvite,
  listOpenInvites,
  previewInvite,
  revokeInvite,
} from '../services/inviteService';
import { applyChildChange, childKeys } from './useChildren';
import { useCreateMutation } from './useCreateMutation';

export const inviteKeys = {
  list: (childId) => [...childKeys.detail(childId), 'invites'],
  preview: (code) => ['invitePreview', code],
};

const refreshOpenInvites = (childId) => {
  queryClient.invalidateQueries({ queryKey: inviteKeys.list(childId) });
};

export const useOpenInvitesQuery = (childId) =>
  useQuery({ queryKey: inviteKeys.list(childId), queryFn: () => listOpenInvites(childId) });

// One request for each visit: look-ups are rate limited, and accepting invalidates the code.
export const useInvitePreviewQuery = (code) =>
  useQuery({
    queryKey: inviteKeys.preview(code),
    queryFn: () => previewInvite(code),
    staleTime: 'static',
    gcTime: 0,
  });

export const useCreateInviteMutation = (childId) =>
  useCreateMutation({
    createRow: (id, role) => createInvite({ id, child_id: childId, role }),
    onSuccess: () => refreshOpenInvites(childId),
  });

export const useRevokeInviteMutation = (childId, code) =>
  useMutation({
    mutationFn: () => revokeInvite(code),
    onSettled: () => refreshOpenInvites(childId),
  });

export const useAcceptInviteMutation = () =>
  useMutation({ mutationFn: acceptInvite, onSuccess: applyChildChange });

export const useDeclineInviteMutation = (code) =>
  useMutation({ mutationFn: () => declineInvite(code) });
