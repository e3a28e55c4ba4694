import { reconcileVaccineReminders } from '../reminders/reconcileVaccineReminders';
import { listChildren } from '../services/childService';
import { restoreSession, useSessionStore } from '../stores/sessionStore';
import { alertNewNotifications, dismissRevokedAlerts } from './alerts';

const TASK_NAME = 'dandle.backgroundSync';

const runBackgroundSync = async (device) => {
  await restoreSession(device);
  if (useSessionStore.getState().status === 'signedIn') {
    // Reminders go first because their reconciliation does not reject when a request fails.
    await reconcileVaccineReminders(device);
    await alertNewNotifications(device);
    await dismissRevokedAlerts(device, await listChildren());
  }
};

/** Defines the task that updates reminders and alerts while the app is closed. */
export const defineBackgroundSync = (device) =>
  device.backgroundTasks.defineTask(TASK_NAME, () => runBackgroundSync(device));

export const registerBackgroundSync = (device) => device.backgroundTasks.registerTask(TASK_NAME);
