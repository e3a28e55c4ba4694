import * as Notifications from 'expo-notifications';

import { notifications } from '../../src/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  id: 'id-1',
  title: 'Mia',
  body: 'MenB is due',
  data: { childId: 'child-1' },
};
const RESPONSE = { notification: { request: { content: { data: NOTIFICATION.data } } } };

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'not asked on iOS',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['not asked on Android', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['switched off on Android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps a permission that is %s', async (_description, permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notifications.getPermissionStatus()).toBe(expectedStatus);
});

test('creates a channel before it requests the permission', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await notifications.requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('shows a notification at once on the activity channel', async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'Mia', body: 'MenB is due', data: NOTIFICATION.data, sound: true },
    trigger: { channelId: 'activity' },
  });
});

test('schedules a notification with a date trigger on the reminder channel', async () => {
  const date = new Date(2030, 0, 1, 9);

  await notifications.scheduleNotification({ ...NOTIFICATION, date });

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({ type: 'date', date, channelId: 'reminders' });
});

test('reads a scheduled date back although iOS reports an interval', async () => {
  const reminder = { ...NOTIFICATION, date: new Date(2030, 0, 1, 9) };
  await notifications.scheduleNotification(reminder);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { type: 'timeInterval', seconds: 60, repeats: false } },
  ]);

  expect(await notifications.getScheduledNotifications()).toEqual([reminder]);
});

test.each([
  [NOTIFICATION.data, NOTIFICATION.data],
  [null, {}],
])('lists a shown notification whose data is %j', async (data, expectedData) => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'id-1', content: { data } } },
  ]);

  expect(await notifications.getShownNotifications()).toEqual([{ id: 'id-1', data: expectedData }]);
});

test('dismisses one shown notification by its id', async () => {
  await notifications.dismissNotification('id-1');

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('id-1');
});

test('clears scheduled and shown notifications', async () => {
  await notifications.clearNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports and consumes the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(NOTIFICATION.data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});
