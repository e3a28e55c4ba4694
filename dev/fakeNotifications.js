/**
 * The notifications adapter in memory. `shown` and `scheduled` list the notifications, and
 * `tapNotification` acts as the user's tap.
 *
 * @param {string} [options.permissionAnswer] The status that `requestPermission` results in.
 * @param {object} [options.launchData] The `data` of the notification that launched the app.
 */
export const createFakeNotifications = ({
  permissionStatus = 'granted',
  permissionAnswer = 'granted',
  launchData = null,
} = {}) => {
  const tapListeners = new Set();
  let currentStatus = permissionStatus;

  const notifications = {
    shown: [],
    scheduled: [],
    tapNotification: ({ data }) => tapListeners.forEach((listener) => listener(data)),

    getPermissionStatus: async () => currentStatus,
    requestPermission: async () => {
      if (currentStatus === 'undetermined') {
        currentStatus = permissionAnswer;
      }
      return currentStatus;
    },
    showNotification: async (notification) => {
      notifications.shown.push(notification);
    },
    getShownNotifications: async () => [...notifications.shown],
    dismissNotification: async (notificationId) => {
      notifications.shown = notifications.shown.filter(({ id }) => id !== notificationId);
    },
    scheduleNotification: async (notification) => {
      await notifications.cancelScheduledNotification(notification.id);
      notifications.scheduled.push(notification);
    },
    getScheduledNotifications: async () => [...notifications.scheduled],
    cancelScheduledNotification: async (notificationId) => {
      notifications.scheduled = notifications.scheduled.filter(({ id }) => id !== notificationId);
    },
    clearNotifications: async () => {
      notifications.shown = [];
      notifications.scheduled = [];
    },
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      if (launchData) {
        listener(launchData);
      }
      return () => {
        tapListeners.delete(listener);
      };
    },
  };
  return notifications;
};
