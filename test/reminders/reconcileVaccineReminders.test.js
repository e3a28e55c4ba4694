import { reconcileVaccineReminders } from '../../src/reminders/reconcileVaccineReminders';
import { useReminderStore } from '../../src/stores/reminderStore';
import { useSessionStore } from '../../src/stores/sessionStore';
import { apiMock } from '../support/apiMock';
import { buildUser } from '../support/builders/accounts';
import { createFakeDevice } from '../support/fakes';
import { createNotificationFakes } from '../support/fakes/notifications';
import { mockPendingDoses } from '../support/mockRoutes';

const createReconciledDevice = async (options) => {
  const device = createFakeDevice(createNotificationFakes(options));
  mockPendingDoses([{}]);
  await reconcileVaccineReminders(device);
  return device;
};

const markAsFired = ({ id }) => useReminderStore.setState({ fireTimes: { [id]: Date.now() - 1 } });

beforeEach(() => useSessionStore.setState({ status: 'signedIn', user: buildUser() }));

test('a pending dose gets a reminder that identifies its child', async () => {
  const device = await createReconciledDevice();

  expect(device.notifications.scheduled).toMatchObject([
    { date: new Date('2099-03-28T09:00Z'), data: { type: 'vaccine_reminder', childId: 'child-1' } },
  ]);
});

test('a denied permission schedules nothing', async () => {
  const device = await createReconciledDevice({ permissionStatus: 'denied' });

  expect(device.notifications.scheduled).toEqual([]);
});

test('a dose that is no longer pending loses its reminder', async () => {
  const device = await createReconciledDevice();
  mockPendingDoses([]);

  await reconcileVaccineReminders(device);

  expect(device.notifications.scheduled).toEqual([]);
});

test.each([
  [{ name: 'Flu' }, { body: 'Flu is due tomorrow.' }],
  [{ child_name: 'Amelia' }, { title: 'Amelia’s vaccination' }],
  [{ due_on: '2099-04-10' }, { date: new Date('2099-04-09T08:00Z') }],
])('the edit %p replaces the reminder', async (changes, expectedReminder) => {
  const device = await createReconciledDevice();
  mockPendingDoses([changes]);

  await reconcileVaccineReminders(device);

  expect(device.notifications.scheduled).toMatchObject([expectedReminder]);
});

test('a change of the phone’s time zone moves the reminder', async () => {
  const device = await createReconciledDevice();

  await reconcileVaccineReminders({ ...device, locale: { getTimeZone: () => 'Asia/Tokyo' } });

  expect(device.notifications.scheduled).toMatchObject([{ date: new Date('2099-03-28T00:00Z') }]);
});

test('concurrent calls schedule a reminder once', async () => {
  const device = createFakeDevice();
  const scheduleSpy = jest.spyOn(device.notifications, 'scheduleNotification');
  mockPendingDoses([{}]);

  await Promise.all([reconcileVaccineReminders(device), reconcileVaccineReminders(device)]);

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

test('a failed request falls back to the last known doses', async () => {
  const device = await createReconciledDevice();
  await device.notifications.clearNotifications();
  apiMock.onGet('/me/pending-vaccine-doses').networkError();

  await reconcileVaccineReminders(device);

  expect(device.notifications.scheduled).toHaveLength(1);
});

test('a failed request without known doses cancels nothing', async () => {
  const device = createFakeDevice();
  await device.notifications.scheduleNotification({ id: '1', data: { type: 'vaccine_reminder' } });
  apiMock.onGet('/me/pending-vaccine-doses').networkError();

  await reconcileVaccineReminders(device);

  expect(device.notifications.scheduled).toHaveLength(1);
});

test('a delivered reminder is not scheduled again', async () => {
  const device = await createReconciledDevice();
  await markAsFired(device.notifications.scheduled.pop());

  await reconcileVaccineReminders(device);

  expect(device.notifications.scheduled).toEqual([]);
});

test('a reminder that the system delivers late is not cancelled', async () => {
  const device = await createReconciledDevice();
  await markAsFired(device.notifications.scheduled[0]);

  await reconcileVaccineReminders(device);

  expect(device.notifications.scheduled).toHaveLength(1);
});
