import * as Notifications from 'expo-notifications';

const ACTIVITY_CHANNEL_ID = 'activity';
const REMINDER_CHANNEL_ID = 'reminders';

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Channels exist on Android only; on iOS these calls do nothing.
const createChannels = async () => {
  await Notifications.setNotificationChannelAsync(ACTIVITY_CHANNEL_ID, {
    name: 'Memories, comments and likes',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Vaccination reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
};

// Android 13 reports status "denied" before the first request, so canAskAgain decides.
const toPermissionStatus = ({ status, granted, canAskAgain }) => {
  if (status === 'granted') {
    return 'granted';
  }
  return !granted && canAskAgain ? 'undetermined' : 'denied';
};

const getPermissionStatus = async () =>
  toPermissionStatus(await Notifications.getPermissionsAsync());

const requestPermission = async () => {
  // Android shows its prompt only when the app has a channel.
  await createChannels();
  return toPermissionStatus(await Notifications.requestPermissionsAsync());
};

const postNotification = async ({ id, title, body, data }, trigger) => {
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
};

const showNotification = (notification) =>
  postNotification(notification, { channelId: ACTIVITY_CHANNEL_ID });

// Android also lists notifications that this adapter did not post, such as a group's summary.
const getShownNotifications = async () => {
  const presentedNotifications = await Notifications.getPresentedNotificationsAsync();
  return presentedNotifications.map(({ request }) => ({
    id: request.identifier,
    data: request.content.data ?? {},
  }));
};

const dismissNotification = (id) => Notifications.dismissNotificationAsync(id);

// iOS stores a date trigger as an interval, so the date is kept in data.timestampMs.
const scheduleNotification = ({ date, data, ...notification }) =>
  postNotification(
    { ...notification, data: { ...data, timestampMs: date.getTime() } },
    { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: REMINDER_CHANNEL_ID },
  );

const getScheduledNotifications = async () => {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => {
    const { timestampMs, ...data } = content.data;
    const date = new Date(timestampMs);
    return { id: identifier, title: content.title, body: content.body, data, date };
  });
};

const cancelScheduledNotification = (id) => Notifications.cancelScheduledNotificationAsync(id);

const clearNotifications = async () => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
};

/**
 * Calls `listener` with the `data` of each tapped notification, starting with the tap that
 * launched the app. Returns the function that unsubscribes.
 */
const subscribeToTaps = (listener) => {
  const handleResponse = (response) => {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
};

export const notifications = {
  getPermissionStatus,
  requestPermission,
  showNotification,
  getShownNotifications,
  dismissNotification,
  scheduleNotification,
  getScheduledNotifications,
  cancelScheduledNotification,
  clearNotifications,
  subscribeToTaps,
};
