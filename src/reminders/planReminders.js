import { subDays } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';

import {
  addCalendarDays,
  countDaysBetween,
  formatDayAndMonth,
  formatWeekday,
  getDateInTimeZone,
} from '../utils/dates';

export const REMINDER_TYPE = 'vaccine_reminder';

const REMINDER_TIME = '09:00';
// iOS keeps at most 64 pending local notifications for an app.
const MAX_SCHEDULED_REMINDERS = 64;
// Longer than the largest remind_days_before, so a record outlasts its due date.
const FIRED_RETENTION_DAYS = 30;

export const getReminderId = (dose) => `${REMINDER_TYPE}:${dose.id}:${dose.due_on}`;

/** Returns the first 09:00 after now from the reminder day to due_on, or undefined. */
const findFireTime = (dose, now, timeZone) => {
  const getReminderTime = (date) => fromZonedTime(`${date}T${REMINDER_TIME}`, timeZone).getTime();
  const today = getDateInTimeZone(now, timeZone);
  const earliestDay = getReminderTime(today) > now.getTime() ? today : addCalendarDays(today, 1);
  const reminderDay = addCalendarDays(dose.due_on, -dose.remind_days_before);
  const fireDay = reminderDay > earliestDay ? reminderDay : earliestDay;
  return fireDay <= dose.due_on ? getReminderTime(fireDay) : undefined;
};

const formatDueDay = (dueOn, fireDay) => {
  const dayCount = countDaysBetween(fireDay, dueOn);
  if (dayCount === 0) {
    return 'today';
  }
  if (dayCount === 1) {
    return 'tomorrow';
  }
  return `on ${formatWeekday(dueOn)} ${formatDayAndMonth(dueOn)}`;
};

const buildReminder = (dose, date, timeZone) => ({
  id: getReminderId(dose),
  title: `${dose.child_name}’s vaccination`,
  body: `${dose.name} is due ${formatDueDay(dose.due_on, getDateInTimeZone(date, timeZone))}.`,
  data: { type: REMINDER_TYPE, childId: dose.child_id },
  date,
});

/**
 * Computes the notifications that must be pending for doses that are not given.
 *
 * fireTimes maps the id of each reminder that this phone has scheduled to its epoch time in
 * milliseconds. A time that has passed means that the reminder has fired, and it is not repeated.
 * The returned fireTimes is the input of the next call.
 */
export const planReminders = ({ doses, fireTimes, now, timeZone }) => {
  const retentionStart = subDays(now, FIRED_RETENTION_DAYS).getTime();
  const firedTimes = Object.fromEntries(
    Object.entries(fireTimes).filter(([, time]) => time > retentionStart && time <= now.getTime()),
  );

  const reminders = doses
    .filter((dose) => !(getReminderId(dose) in firedTimes))
    .flatMap((dose) => {
      // After a time zone change skips the last 09:00, the reminder keeps its previous time.
      const fireTime = findFireTime(dose, now, timeZone) ?? fireTimes[getReminderId(dose)];
      return fireTime > now.getTime() ? [buildReminder(dose, new Date(fireTime), timeZone)] : [];
    })
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_SCHEDULED_REMINDERS);

  const pendingTimes = Object.fromEntries(reminders.map(({ id, date }) => [id, date.getTime()]));
  return { reminders, fireTimes: { ...firedTimes, ...pendingTimes } };
};
