import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getApiUrl } from '../api/client';
import { useDevice } from '../context/DeviceContext';
import { getNotificationDestination } from '../navigation/linking';
import { eraseKnownNotifications } from '../push/alerts';
import { registerBackgroundSync } from '../push/backgroundSync';
import { handlePushEvent } from '../push/handlePushEvent';
import { setPendingDestination } from '../stores/pendingDestinationStore';
import { useSessionStore } from '../stores/sessionStore';
import { useIsOnline } from './useIsOnline';
import { useMarkNotificationReadMutation } from './useNotifications';

const getSocketUrl = () => `${getApiUrl().replace(/^http/i, 'ws')}/events`;

const usePushRegistration = ({ pushService }) => {
  const userId = useSessionStore((state) => state.user?.id);
  const accessToken = useSessionStore((state) => state.accessToken);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !accessToken) {
      return undefined;
    }
    const registration = pushService.register({ userId, accessToken, socketUrl: getSocketUrl() });
    // The system can cut a suspended app's socket without reporting it.
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) {
        registration.reconnect();
      }
    });
    return () => {
      unsubscribeFromFocus();
      registration.unregister();
    };
  }, [pushService, userId, accessToken, isOnline]);
};

const useNotificationTaps = ({ notifications }) => {
  const { mutate: markRead } = useMarkNotificationReadMutation();

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        setPendingDestination(getNotificationDestination(data));
        if (data.notificationId) {
          markRead(data.notificationId);
        }
      }),
    [notifications, markRead],
  );
};

const handleSessionChange = ({ status }) => {
  if (status === 'signedOut') {
    eraseKnownNotifications();
  }
};

/** Keeps open screens current, shows alerts and opens the tapped ones, for the signed-in user. */
export const useLiveUpdates = () => {
  const device = useDevice();

  useEffect(
    () => device.pushService.onReceive((event) => handlePushEvent(device, event)),
    [device],
  );
  usePushRegistration(device);
  useNotificationTaps(device);

  useEffect(() => {
    registerBackgroundSync(device);
  }, [device]);

  useEffect(() => useSessionStore.subscribe(handleSessionChange), []);
};
