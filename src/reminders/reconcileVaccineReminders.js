import { queryClient } from '../api/queryClient';
import { listPendingDoses } from '../services/vaccinationService';
import { useReminderStore } from '../stores/reminderStore';
import { useSessionStore } from '../stores/sessionStore';
import { getReminderId, planReminders, REMINDER_TYPE } from './planReminders';

const PENDING_DOSES_KEY = ['pending-vaccine-doses'];

let latestRun = Promise.resolve();

const areRemindersEnabled = async (notifications) =>
  useSessionStore.getState().user?.notify_vaccine &&
  (await notifications.getPermissionStatus()) === 'granted';

/** Returns the last known doses when the request fails, or undefined if there are none. */
const loadPendingDoses = () =>
  queryClient
    .query({
      queryKey: PENDING_DOSES_KEY,
      queryFn: listPendingDoses,
      staleTime: 0,
      // A retry waits for the foreground, which would block the background task and every later run.
      retry: false,
      meta: { persist: true },
    })
    .catch(() => queryClient.getQueryData(PENDING_DOSES_KEY));

const isSameReminder = (first, second) =>
  first.id === second.id &&
  first.title === second.title &&
  first.body === second.body &&
  first.date.getTime() === second.date.getTime();

const runReconciliation = async ({ notifications, locale }) => {
  const doses = (await areRemindersEnabled(notifications)) ? await loadPendingDoses() : [];
  if (!doses) {
    return;
  }

  const scheduledReminders = (await notifications.getScheduledNotifications()).filter(
    ({ data }) => data.type === REMINDER_TYPE,
  );
  const { reminders, fireTimes } = planReminders({
    doses,
    fireTimes: useReminderStore.getState().fireTimes,
    now: new Date(),
    // Hermes caches the UTC offset, so a local Date ignores a time zone change until a restart.
    timeZone: locale.getTimeZone(),
  });
  // Android can deliver an alarm late, so a reminder past its fire time stays while its dose does.
  const currentIds = doses.map(getReminderId).filter((id) => id in fireTimes);
  const obsoleteReminders = scheduledReminders.filter(({ id }) => !currentIds.includes(id));
  const missingReminders = reminders.filter(
    (reminder) => !scheduledReminders.some((scheduled) => isSameReminder(scheduled, reminder)),
  );

  await Promise.all(
    obsoleteReminders.map(({ id }) => notifications.cancelScheduledNotification(id)),
  );
  await Promise.all(
    missingReminders.map((reminder) => notifications.scheduleNotification(reminder)),
  );
  await useReminderStore.setState({ fireTimes });
};

/**
 * Makes the phone's scheduled reminders match the doses of all of the user's children. Without a
 * session, the user's consent or the system's permission, it cancels them. Calls run in sequence.
 */
export const reconcileVaccineReminders = (device) => {
  const startRun = () => runReconciliation(device);
  latestRun = latestRun.then(startRun, startRun);
  return latestRun;
};
