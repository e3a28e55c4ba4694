import { listNotifications } from '../services/notificationService';
import { createPersistedStore } from '../stores/createPersistedStore';
import { useSessionStore } from '../stores/sessionStore';
import { describeNotification } from '../utils/notificationText';

const MAX_KNOWN_ID_COUNT = 200;

/** The notifications that this phone has fetched, newest first. A batch keeps its id as it grows. */
const knownNotificationStore = createPersistedStore({
  name: 'knownNotifications',
  version: 1,
  initialState: { knownIds: [] },
});

const getAccessToken = () => useSessionStore.getState().accessToken;

const buildAlert = (notification) => {
  const { actor, action } = describeNotification(notification);
  const sentence = `${actor} ${action}`;
  return {
    id: notification.id,
    ...(notification.comment_body
      ? { title: sentence, body: notification.comment_body }
      : { title: notification.child_name, body: sentence }),
    data: {
      type: 'activity',
      notificationId: notification.id,
      childId: notification.child_id,
      memoryId: notification.memories[0].id,
    },
  };
};

/** Fetches the latest notifications and returns those that no earlier call has returned. */
export const recordNewNotifications = async () => {
  const accessToken = getAccessToken();
  const { items } = await listNotifications();
  if (accessToken !== getAccessToken()) {
    return [];
  }
  const { knownIds } = knownNotificationStore.getState();
  const newNotifications = items.filter(({ id }) => !knownIds.includes(id));
  await knownNotificationStore.setState({
    knownIds: [...newNotifications.map(({ id }) => id), ...knownIds].slice(0, MAX_KNOWN_ID_COUNT),
  });
  return newNotifications;
};

/** Shows one local notification for each new unread notification, oldest first. */
export const alertNewNotifications = async ({ notifications }) => {
  const newNotifications = await recordNewNotifications();
  if ((await notifications.getPermissionStatus()) !== 'granted') {
    return;
  }
  for (const notification of newNotifications.filter(({ read_at }) => !read_at).reverse()) {
    await notifications.showNotification(buildAlert(notification));
  }
};

/** Removes from the notification tray each alert or reminder about a child not in `children`. */
export const dismissRevokedAlerts = async ({ notifications }, children) => {
  const revokedAlerts = (await notifications.getShownNotifications()).filter(
    ({ data }) => data.childId && !children.some(({ id }) => id === data.childId),
  );
  await Promise.all(revokedAlerts.map(({ id }) => notifications.dismissNotification(id)));
};

export const eraseKnownNotifications = () => knownNotificationStore.setState({ knownIds: [] });
