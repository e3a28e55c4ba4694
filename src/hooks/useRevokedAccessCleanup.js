import { useEffect, useRef } from 'react';

import { subscribeToApiErrors } from '../api/client';
import { queryClient } from '../api/queryClient';
import { useDevice } from '../context/DeviceContext';
import { dismissRevokedAlerts } from '../push/alerts';
import { childKeys, useChildrenQuery } from './useChildren';

const hasSameAccess = (child, children) =>
  children.some(({ id, role }) => id === child.id && role === child.role);

// Memories, search results and the inbox are not keyed by child, so every query is reset except
// the list of children and the queries of the children whose access is unchanged.
const resetRevokedQueries = (retainedChildren) => {
  const retainedKeys = [childKeys.list, ...retainedChildren.map(({ id }) => childKeys.detail(id))];
  const retainedQueries = retainedKeys.flatMap((queryKey) =>
    queryClient.getQueryCache().findAll({ queryKey }),
  );
  queryClient.resetQueries({ predicate: (query) => !retainedQueries.includes(query) });
};

/** Drops what the phone holds of a child when the user loses access or gets another role. */
export const useRevokedAccessCleanup = () => {
  const device = useDevice();
  const { data: children } = useChildrenQuery();
  const previousChildrenRef = useRef([]);

  useEffect(
    () =>
      subscribeToApiErrors((error) => {
        if (error.status === 403) {
          // Restarting a request in flight would loop if a proxy refuses this request itself.
          queryClient.invalidateQueries({ queryKey: childKeys.list }, { cancelRefetch: false });
        }
      }),
    [],
  );

  useEffect(() => {
    if (!children) {
      return;
    }
    const previousChildren = previousChildrenRef.current;
    previousChildrenRef.current = children;
    const retainedChildren = previousChildren.filter((child) => hasSameAccess(child, children));
    if (retainedChildren.length < previousChildren.length) {
      resetRevokedQueries(retainedChildren);
      device.imageCache.clear();
      dismissRevokedAlerts(device, children);
    }
  }, [children, device]);
};
