import { formatCount } from './counts';
import {
  addCalendarYears,
  countDaysBetween,
  countMonthsBetween,
  DAYS_PER_WEEK,
  getMonthEnd,
  getMonthStart,
  MONTHS_PER_YEAR,
} from './dates';

const PREGNANCY_DAYS = 280;
const MAX_PREGNANCY_WEEK = 42;
const MAX_AGE_IN_DAYS = 13;
const MAX_AGE_IN_MONTHS = 23;

// Completed weeks of gestation. Without a due date, the birth counts as full term.
const getPregnancyWeek = (child, date) => {
  const daysUntilDue = countDaysBetween(date, child.due_date ?? child.birth_date);
  const week = Math.floor((PREGNANCY_DAYS - daysUntilDue) / DAYS_PER_WEEK);
  return Math.min(week, MAX_PREGNANCY_WEEK);
};

const formatPregnancyWeek = (week) => (week < 1 ? 'Before the bump' : `Week ${week}`);

const formatYearsAndMonths = (monthCount) => {
  const years = formatCount(Math.floor(monthCount / MONTHS_PER_YEAR), 'year');
  const extraMonthCount = monthCount % MONTHS_PER_YEAR;
  return extraMonthCount === 0 ? years : `${years}, ${formatCount(extraMonthCount, 'month')}`;
};

export const isBornBy = (child, date) => Boolean(child.birth_date) && child.birth_date <= date;

/** 'Newborn', '5 days', '3 weeks', '7 months', '1 year, 2 weeks' or '2 years, 3 months'. */
export const formatAgeSinceBirth = (birthDate, date) => {
  const dayCount = countDaysBetween(birthDate, date);
  const monthCount = countMonthsBetween(birthDate, date);
  if (dayCount === 0) {
    return 'Newborn';
  }
  if (dayCount <= MAX_AGE_IN_DAYS) {
    return formatCount(dayCount, 'day');
  }
  if (monthCount < 2) {
    return formatCount(Math.floor(dayCount / DAYS_PER_WEEK), 'week');
  }
  if (monthCount < MONTHS_PER_YEAR) {
    return formatCount(monthCount, 'month');
  }
  if (monthCount % MONTHS_PER_YEAR > 0) {
    return formatYearsAndMonths(monthCount);
  }

  const lastBirthday = addCalendarYears(birthDate, monthCount / MONTHS_PER_YEAR);
  const weekCount = Math.floor(countDaysBetween(lastBirthday, date) / DAYS_PER_WEEK);
  const years = formatYearsAndMonths(monthCount);
  return weekCount === 0 ? years : `${years}, ${formatCount(weekCount, 'week')}`;
};

/** The child's age on a calendar date, or the pregnancy week ('Week 31') before the birth. */
export const formatAge = (child, date) =>
  isBornBy(child, date)
    ? formatAgeSinceBirth(child.birth_date, date)
    : formatPregnancyWeek(getPregnancyWeek(child, date));

/** As formatAge, for text in which '2 weeks' alone would be ambiguous: '2 weeks old'. */
export const formatAgePhrase = (child, date) =>
  isBornBy(child, date) && date !== child.birth_date
    ? `${formatAge(child, date)} old`
    : formatAge(child, date);

/** The age that the child reaches in a month: '12 months', 'Turning 13 months' or 'Weeks 27–31'. */
export const formatAgeInMonth = (child, month, today) => {
  const firstDate = getMonthStart(month);
  const lastDate = today.startsWith(month) ? today : getMonthEnd(month);

  if (!isBornBy(child, lastDate)) {
    const firstWeek = Math.max(getPregnancyWeek(child, firstDate), 1);
    const lastWeek = getPregnancyWeek(child, lastDate);
    return firstWeek < lastWeek ? `Weeks ${firstWeek}–${lastWeek}` : formatPregnancyWeek(lastWeek);
  }

  const monthCount = countMonthsBetween(child.birth_date, getMonthEnd(month));
  if (monthCount === 0) {
    return 'Newborn';
  }
  const age =
    monthCount <= MAX_AGE_IN_MONTHS
      ? formatCount(monthCount, 'month')
      : formatYearsAndMonths(monthCount);
  return countMonthsBetween(child.birth_date, lastDate) < monthCount ? `Turning ${age}` : age;
};
