import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import { queryClient } from '../api/queryClient';
import { ChildrenContext } from '../context/ChildrenContext';
import { useDevice } from '../context/DeviceContext';
import { createChild, deleteChild, listChildren, updateChild } from '../services/childService';
import { eraseChildDrafts } from '../stores/eraseDrafts';
import { useSelectedChildStore } from '../stores/selectedChildStore';
import { dismissToast, showToast } from '../stores/toastStore';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { useCreateMutation } from './useCreateMutation';
import { useCurrentUser } from './useUser';

export const childKeys = {
  list: ['children'],
  /** The prefix of every query that holds one child's data. */
  detail: (childId) => ['child', childId],
};

const includesChild = (children, child) => children?.some(({ id }) => id === child.id);

// The user's own removal of a child updates the cache directly, and has a message of its own.
const fetchChildrenAndReportRemoval = async () => {
  const cachedChildren = queryClient.getQueryData(childKeys.list) ?? [];
  const children = await listChildren();
  const removedChild = cachedChildren.find(
    (child) =>
      !includesChild(children, child) &&
      includesChild(queryClient.getQueryData(childKeys.list), child),
  );
  if (removedChild) {
    showToast(`${removedChild.name}’s album is no longer available to you.`, {
      actionLabel: 'OK',
      onAction: dismissToast,
    });
  }
  return children;
};

export const childrenQueryOptions = queryOptions({
  queryKey: childKeys.list,
  queryFn: fetchChildrenAndReportRemoval,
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

export const applyChildRemoval = (childId) =>
  queryClient.setQueryData(childKeys.list, (children) =>
    children?.filter(({ id }) => id !== childId),
  );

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
