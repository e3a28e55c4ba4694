import { focusManager } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { throttleInvalidation } from '../api/throttleInvalidation';
import { refreshMemory } from '../hooks/memoryCache';
import { albumKeys } from '../hooks/useAlbums';
import { refreshChildData, refreshChildren } from '../hooks/useChildren';
import { growthKeys } from '../hooks/useGrowth';
import { inviteKeys } from '../hooks/useInvites';
import { membershipKeys } from '../hooks/useMemberships';
import { memoryKeys } from '../hooks/useMemories';
import { notificationKeys } from '../hooks/useNotifications';
import { recordBookKeys } from '../hooks/useRecordBook';
import { refreshCurrentUser } from '../hooks/useUser';
import { vaccinationKeys } from '../hooks/useVaccinations';
import { reconcileVaccineReminders } from '../reminders/reconcileVaccineReminders';
import { useSessionStore } from '../stores/sessionStore';
import { getUploadQueue } from '../uploads/userQueues';
import { alertNewNotifications, recordNewNotifications } from './alerts';
import { storePushToken } from './pushToken';

const invalidateKey = (queryKey) => queryClient.invalidateQueries({ queryKey });

/** The sender fetches the memory that it creates, so that memory's event needs no request. */
const isBeingCreated = (device, memoryId) => {
  const { store } = getUploadQueue(device, useSessionStore.getState().user?.id);
  const { entries, activeEntryId } = store.getState();
  const activeEntry = entries.find(({ id }) => id === activeEntryId);
  return activeEntry?.action === 'create' && activeEntry.memory.id === memoryId;
};

/** The work that each event type starts, as a list of promises. */
const EVENT_HANDLERS = {
  resync: ({ device }) => [
    queryClient.invalidateQueries({}, { cancelRefetch: false }),
    // Someone who has just opened the app sees the bell's badge and needs no alerts.
    focusManager.isFocused() ? recordNewNotifications() : alertNewNotifications(device),
    reconcileVaccineReminders(device),
    storePushToken(device),
  ],
  session_revocation: () => [refreshCurrentUser()],
  notification: ({ device }) => [
    throttleInvalidation(notificationKeys.all),
    alertNewNotifications(device),
  ],
  // Hiding or deleting a memory or a comment also changes the inbox.
  memory: ({ device, childId, memoryId }) =>
    isBeingCreated(device, memoryId)
      ? []
      : [refreshMemory({ childId, memoryId }), throttleInvalidation(notificationKeys.all)],
  child: ({ childId }) => [refreshChildren(), refreshChildData(childId)],
  membership: ({ childId }) => [
    refreshChildren(),
    invalidateKey(membershipKeys.list(childId)),
    invalidateKey(inviteKeys.list(childId)),
    // A memory's detail has its album's title, and each author's name and is_former_member.
    invalidateKey(memoryKeys.details),
  ],
  album: ({ childId }) => [
    invalidateKey(albumKeys.list(childId)),
    invalidateKey(memoryKeys.details),
  ],
  record_answer: ({ childId }) => [invalidateKey(recordBookKeys.answers(childId))],
  growth_entry: ({ childId }) => [invalidateKey(growthKeys.all(childId))],
  vaccine_dose: ({ device, childId }) => [
    invalidateKey(vaccinationKeys.all(childId)),
    reconcileVaccineReminders(device),
  ],
};

/**
 * Refetches what `event` names. The next `resync` repeats a request that fails here, and an event
 * type that only a newer server knows is ignored.
 */
export const handlePushEvent = (device, { type, child_id: childId, memory_id: memoryId }) =>
  Promise.allSettled(EVENT_HANDLERS[type]?.({ device, childId, memoryId }) ?? []);
