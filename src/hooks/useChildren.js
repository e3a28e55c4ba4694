import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import { queryClient } from '../api/queryClient';
import { ChildrenContext } from '../context/ChildrenContext';
import { useDevice } from '../context/DeviceContext';
import { createChild, deleteChild, listChildren, updateChild } from '../services/childService';
import { eraseChildDrafts } from '../stores/eraseDrafts';
import { acknowledgeChildRemoval, reportChildRemoval } from '../stores/removedChildStore';
import { useSelectedChildStore } from '../stores/selectedChildStore';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { useCreateMutation } from './useCreateMutation';
import { useCurrentUser } from './useUser';

export const childKeys = {
  list: ['children'],
  /** The prefix of every query that holds one child's data. */
  detail: (childId) => ['child', childId],
};

const includesChild = (children, child) => children.some(({ id }) => id === child.id);

const getCachedChildren = () => queryClient.getQueryData(childKeys.list) ?? [];

const fetchChildren = async () => {
  const childrenBeforeRequest = getCachedChildren();
  const children = await listChildren();
  // A child that the user added or left during the request is in only one of the two snapshots.
  const removedChild = getCachedChildren().find(
    (child) => includesChild(childrenBeforeRequest, child) && !includesChild(children, child),
  );
  if (removedChild) {
    reportChildRemoval(removedChild.name);
  }
  return children;
};

export const childrenQueryOptions = queryOptions({
  queryKey: childKeys.list,
  queryFn: fetchChildren,
  meta: { persist: true },
});

export const refreshChildren = () => queryClient.invalidateQueries({ queryKey: childKeys.list });

export const refreshChildData = (childId) =>
  queryClient.invalidateQueries({ queryKey: childKeys.detail(childId) });

/** Adds `child` to the cached list, or replaces its earlier version. */
export const applyChildChange = (child) =>
  queryClient.setQueryData(childKeys.list, (children = []) =>
    includesChild(children, child)
      ? children.map((cachedChild) => (cachedChild.id === child.id ? child : cachedChild))
      : [...children, child],
  );

/** Updates the cache after the user has left or deleted `childId`. */
export const applyChildRemoval = (childId) => {
  queryClient.setQueryData(childKeys.list, (children) =>
    children?.filter(({ id }) => id !== childId),
  );
  // The live update's refetch can finish before the response arrives.
  acknowledgeChildRemoval();
};

export const useChildrenQuery = () => useQuery(childrenQueryOptions);

/** Returns the list from ChildrenProvider, so that all components of one render see the same one. */
export const useCachedChildren = () => useContext(ChildrenContext);

/** Returns undefined when the user has no access to `childId`. */
export const useChild = (childId) => useCachedChildren()?.find(({ id }) => id === childId);

/** Returns the chosen child, otherwise the first one. Returns undefined when there is none. */
export const useSelectedChild = () => {
  const children = useCachedChildren();
  const childId = useSelectedChildStore((state) => state.childId);
  return children?.find(({ id }) => id === childId) ?? children?.[0];
};

export const useCreateChildMutation = () =>
  useCreateMutation({
    createRow: (id, fields) => createChild({ id, ...fields }),
    onSuccess: applyChildChange,
  });

export const useUpdateChildMutation = (childId) =>
  useMutation({
    mutationFn: (changes) => updateChild(childId, changes),
    onSuccess: (child) => {
      applyChildChange(child);
      // Percentiles and schedules derive from the child's dates and sex.
      refreshChildData(childId);
    },
  });

export const useDeleteChildMutation = (childId) => {
  const device = useDevice();
  const userId = useCurrentUser()?.id;

  return useMutation({
    mutationFn: (confirmationName) => deleteChild(childId, confirmationName),
    onSuccess: () => {
      eraseChildDrafts(device, { userId, childId }).catch(showStorageErrorToast);
      applyChildRemoval(childId);
    },
  });
};

/** Returns the children to whose album the user may add memories. */
export const useWritableChildren = () =>
  (useCachedChildren() ?? []).filter((child) => child.can_add);
