import { useMutation, useQueries } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { useDevice } from '../context/DeviceContext';
import { deleteCurrentUser } from '../services/userService';
import { eraseUserDrafts } from '../stores/eraseDrafts';
import { selectChild } from '../stores/selectedChildStore';
import { endSession } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { eraseUploads } from '../uploads/userQueues';
import { useChildrenQuery } from './useChildren';
import { getMembershipsQueryOptions, membershipKeys } from './useMemberships';
import { useCurrentUser } from './useUser';

const hasParentRole = ({ role }) => role === 'parent';

/** A result for `QueryBoundary`, whose data is the children that have no parent but the user. */
export const useLastParentChildrenQuery = () => {
  const childrenQuery = useChildrenQuery();
  const ownChildren = childrenQuery.data?.filter(hasParentRole) ?? [];
  const parentCountQueries = useQueries({
    queries: ownChildren.map(({ id }) => ({
      ...getMembershipsQueryOptions(id),
      select: (memberships) => memberships.filter(hasParentRole).length,
    })),
  });

  const unsettledQuery = [childrenQuery, ...parentCountQueries].find(
    ({ data }) => data === undefined,
  );
  return (
    unsettledQuery ?? {
      data: ownChildren.filter((_, index) => parentCountQueries[index].data === 1),
    }
  );
};

/** Deletes the account on the server, then everything that this phone holds for the user. */
export const useDeleteAccountMutation = () => {
  const device = useDevice();
  const { id: userId } = useCurrentUser();

  return useMutation({
    mutationFn: deleteCurrentUser,
    onSuccess: async () => {
      selectChild(null);
      await Promise.all([
        endSession(device),
        eraseUploads(device, userId),
        eraseUserDrafts(device, userId),
      ]);
      showToast('Your account is deleted.');
    },
    onError: (error) => {
      // A co-parent has left since the memberships were fetched.
      if (error.code === 'last_parent') {
        error.body.children.forEach(({ id }) =>
          queryClient.invalidateQueries({ queryKey: membershipKeys.list(id) }),
        );
      }
    },
  });
};
