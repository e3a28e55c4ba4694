import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useMarkAllNotificationsReadMutation } from './useNotifications';

/**
 * Marks `notifications` as read while the user is looking at them. Returns the ids of those that
 * were unread during this visit, so that they stay highlighted until the user leaves.
 */
export const useNewNotificationIds = (notifications) => {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { mutate: markAllRead } = useMarkAllNotificationsReadMutation();
  const [newIds, setNewIds] = useState(() => new Set());

  const unreadIds = notifications.filter(({ read_at }) => read_at === null).map(({ id }) => id);
  if (unreadIds.some((id) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadIds]));
  }

  const shouldMarkRead = isScreenFocused && isAppActive && unreadIds.length > 0;
  useEffect(() => {
    if (shouldMarkRead) {
      markAllRead();
    }
  }, [shouldMarkRead, notifications, markAllRead]);

  return newIds;
};
