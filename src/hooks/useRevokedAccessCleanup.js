import { useEffect, useRef } from 'react';

import { subscribeToApiErrors } from '../api/client';
import { queryClient } from '../api/queryClient';
import { useDevice } from '../context/DeviceContext';
import { dismissRevokedAlerts } from '../push/alerts';
import { redactOrphanedAnswerDrafts } from '../stores/answerDraftStore';
import { pruneHistory } from '../uploads/importHistory';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { childKeys, useChildrenQuery } from './useChildren';
import { useCurrentUser } from './useUser';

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
  const userId = useCurrentUser()?.id;
  const { data: children, isSuccess, isFetchedAfterMount } = useChildrenQuery();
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

  // A list that was restored from disk can lack a child that the user has joined since.
  const isListCurrent = isSuccess && isFetchedAfterMount;
  useEffect(() => {
    if (isListCurrent) {
      redactOrphanedAnswerDrafts({ userId, children }).catch(showStorageErrorToast);
      pruneHistory(userId, children).catch(showStorageErrorToast);
    }
  }, [isListCurrent, userId, children]);
};
