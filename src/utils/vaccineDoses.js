import { formatAgeSinceBirth, isBornBy } from './ages';
import { groupByKey } from './arrays';
import { formatCount } from './counts';
import {
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
  DAYS_PER_WEEK,
  formatCompactDate,
  formatRelativeDate,
  formatTime,
  getDateInTimeZone,
  MONTHS_PER_YEAR,
} from './dates';

const MAX_AGE_IN_WEEKS = 16;
const MAX_AGE_IN_MONTHS = 23;
const NEXT_DOSE_STATUS_ORDER = ['due', 'overdue', 'upcoming'];

/** Formats an age as schedules do: '8 weeks', '2 months', '1 year', '18 months'. */
const formatDoseAge = (child, dueOn) => {
  if (!isBornBy(child, dueOn)) {
    return child.birth_date ? 'Before birth' : 'Planned';
  }

  const weekCount = Math.floor(countDaysBetween(child.birth_date, dueOn) / DAYS_PER_WEEK);
  if (weekCount === 0) {
    return 'At birth';
  }

  const monthCount = countMonthsBetween(child.birth_date, dueOn);
  const monthAnniversary = addCalendarMonths(child.birth_date, monthCount);
  if (weekCount <= MAX_AGE_IN_WEEKS && dueOn !== monthAnniversary) {
    return formatCount(weekCount, 'week');
  }
  const isAgeInYears = monthCount === MONTHS_PER_YEAR || monthCount > MAX_AGE_IN_MONTHS;
  return isAgeInYears
    ? formatAgeSinceBirth(child.birth_date, monthAnniversary)
    : formatCount(monthCount, 'month');
};

/** Groups doses, which are ordered by due_on, by the child's age on that date. */
export const groupDosesByAge = (doses, child) =>
  groupByKey(doses, (dose) => formatDoseAge(child, dose.due_on)).map(([age, ageDoses]) => ({
    age,
    doses: ageDoses,
  }));

const isGiven = (dose) => dose.status === 'given';

const moveToEnd = (items, predicate) => [
  ...items.filter((item) => !predicate(item)),
  ...items.filter(predicate),
];

/** Moves the given doses to the end of their group, and the groups with no others to the end. */
export const sortGivenLast = (groups) =>
  moveToEnd(groups, ({ doses }) => doses.every(isGiven)).map((group) => ({
    ...group,
    isComplete: group.doses.every(isGiven),
    doses: moveToEnd(group.doses, isGiven),
  }));

/** Returns the earliest dose that is due, or else overdue, or else upcoming. */
export const findNextDose = (doses) =>
  NEXT_DOSE_STATUS_ORDER.map((status) => doses.find((dose) => dose.status === status)).find(
    Boolean,
  );

/** 'today', 'tomorrow', 'yesterday' or '14 March', for use inside a sentence. */
const formatDateInSentence = (date, today) =>
  Math.abs(countDaysBetween(today, date)) <= 1
    ? formatRelativeDate(date, today).toLowerCase()
    : formatCompactDate(date, today);

export const formatDoseDate = (dose, today) => {
  if (dose.status === 'given') {
    return `Given ${formatDateInSentence(dose.given_on, today)}`;
  }
  if (dose.status === 'overdue') {
    return `Was due ${formatDateInSentence(dose.due_on, today)}`;
  }
  return formatRelativeDate(dose.due_on, today);
};

export const formatRemindDays = (dayCount) =>
  dayCount === 0 ? 'On the day' : `${formatCount(dayCount, 'day')} before`;

/** 'Reminder at 09:00' on the due date, otherwise with its day. Null once it has fired. */
export const formatReminderTime = ({ fireTime, dueOn, timeZone, now = new Date() }) => {
  if (fireTime === undefined || fireTime <= now.getTime()) {
    return null;
  }
  const today = getDateInTimeZone(now, timeZone);
  const fireDay = getDateInTimeZone(fireTime, timeZone);
  const day = fireDay === dueOn ? '' : ` ${formatDateInSentence(fireDay, today)}`;
  return `Reminder${day} at ${formatTime(fireTime, timeZone)}`;
};

/** '1 due tomorrow', '2 overdue', 'Next on 14 September' or 'All given'. */
export const formatDoseSummary = (doses, today) => {
  if (doses.length === 0) {
    return 'Doses and reminders';
  }
  const nextDose = findNextDose(doses);
  if (!nextDose) {
    return 'All given';
  }
  if (nextDose.status === 'upcoming') {
    return `Next on ${formatCompactDate(nextDose.due_on, today)}`;
  }

  const matchingDoses = doses.filter(({ status }) => status === nextDose.status);
  if (nextDose.status === 'overdue') {
    return `${matchingDoses.length} overdue`;
  }
  const isSameDay = matchingDoses.every(({ due_on }) => due_on === nextDose.due_on);
  const dueDay = isSameDay ? formatDateInSentence(nextDose.due_on, today) : 'soon';
  return `${matchingDoses.length} due ${dueDay}`;
};
