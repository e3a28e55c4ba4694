import { focusManager } from '@tanstack/react-query';

import { queryClient } from '../../src/api/queryClient';
import { defineBackgroundSync } from '../../src/push/backgroundSync';
import { SESSION_STORAGE_KEY } from '../../src/stores/sessionStore';
import { apiMock } from '../support/apiMock';
import { buildChild, buildUser } from '../support/builders/accounts';
import { buildNotification } from '../support/builders/sharing';
import { createFakeDevice } from '../support/fakes';
import { createNotificationFakes } from '../support/fakes/notifications';
import { mockNotifications, mockPendingDoses } from '../support/mockRoutes';

/** Defines the task as a headless start does: with a stored session and no component. */
const startHeadless = async (device = createFakeDevice()) => {
  const session = { accessToken: 'stored-token', user: buildUser() };
  await device.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  apiMock.onGet('/children').reply(200, { items: [buildChild()] });
  defineBackgroundSync(device);
  const [, runTask] = device.backgroundTasks.defineTask.mock.lastCall;
  return { device, runTask };
};

test('alerts an unread notification with the stored session', async () => {
  mockNotifications([buildNotification()]);
  const { device, runTask } = await startHeadless();

  await runTask();

  expect(apiMock.history.get.at(-1).headers.Authorization).toBe('Bearer stored-token');
  expect(device.notifications.shown).toMatchObject([
    { title: 'Mia', body: 'Dad added a note about Mia', data: { memoryId: 'memory-1' } },
  ]);
});

test('shows the text of a comment', async () => {
  mockNotifications([buildNotification({ kind: 'comment', comment_body: 'Lovely' })]);
  const { device, runTask } = await startHeadless();

  await runTask();

  expect(device.notifications.shown).toMatchObject([
    { title: 'Dad commented on your note about Mia', body: 'Lovely' },
  ]);
});

test('does not alert again when a batch grows', async () => {
  mockNotifications([buildNotification()]);
  const { device, runTask } = await startHeadless();
  await runTask();

  mockNotifications([buildNotification({ memory_count: 6 })]);
  await runTask();

  expect(device.notifications.shown).toHaveLength(1);
});

test('alerts once when two runs overlap', async () => {
  mockNotifications([buildNotification()]);
  const { device, runTask } = await startHeadless();

  await Promise.all([runTask(), runTask()]);

  expect(device.notifications.shown).toHaveLength(1);
});

test('does not alert a notification that was read on another phone', async () => {
  mockNotifications([buildNotification({ read_at: '2025-03-22T11:00:00Z' })]);
  const { device, runTask } = await startHeadless();

  await runTask();

  expect(device.notifications.shown).toEqual([]);
});

test('does not alert without the permission', async () => {
  mockNotifications([buildNotification()]);
  const { device, runTask } = await startHeadless(
    createFakeDevice(createNotificationFakes({ permissionStatus: 'denied' })),
  );

  await runTask();

  expect(device.notifications.shown).toEqual([]);
});

test('dismisses an alert after access to its child has ended', async () => {
  mockNotifications([buildNotification()]);
  const { device, runTask } = await startHeadless();
  await runTask();
  apiMock.onGet('/children').reply(200, { items: [] });

  await runTask();

  expect(device.notifications.shown).toEqual([]);
});

test('schedules the reminder of a dose that a co-parent added', async () => {
  mockPendingDoses([{ due_on: '2099-01-10' }]);
  mockNotifications([]);
  const { device, runTask } = await startHeadless();

  await runTask();

  expect(device.notifications.scheduled).toMatchObject([{ date: new Date(2099, 0, 9, 9) }]);
});

test('alerts in the background after the request for doses has failed', async () => {
  queryClient.setQueryDefaults(['pendingVaccineDoses'], { retry: 1, retryDelay: 0 });
  focusManager.setFocused(false);
  apiMock.onGet('/me/pending-vaccine-doses').networkError();
  mockNotifications([buildNotification()]);
  const { device, runTask } = await startHeadless();

  await runTask();

  expect(device.notifications.shown).toHaveLength(1);
});

test('makes no request without a session', async () => {
  const { device, runTask } = await startHeadless();
  await device.secureStorage.removeItem(SESSION_STORAGE_KEY);

  await runTask();

  expect(apiMock.history.get).toHaveLength(0);
});
