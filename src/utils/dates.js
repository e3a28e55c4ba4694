// A calendar date is a 'YYYY-MM-DD' string and a month is a 'YYYY-MM' string. Both compare
// correctly with < and >. They are only ever converted to local Date objects, never through UTC.
import {
  addDays,
  addMonths,
  addYears,
  differenceInCalendarDays,
  differenceInCalendarMonths,
  differenceInMinutes,
  endOfMonth,
  format,
  isValid,
  parseISO,
} from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns the start of a calendar date, or of a month, as a Date in the device's time zone. */
export const parseCalendarDate = (date) => parseISO(date);

/** Returns the calendar date that a Date falls on in the device's time zone. */
export const toCalendarDate = (localDate) => format(localDate, CALENDAR_DATE_FORMAT);

/**
 * @param {string | null} timeZone The phone's IANA zone, where it has one. Hermes keeps Date in
 * the previous zone until the app restarts.
 */
export const getDateInTimeZone = (instant, timeZone) =>
  timeZone ? formatInTimeZone(instant, timeZone, CALENDAR_DATE_FORMAT) : toCalendarDate(instant);

export const getToday = (timeZone) => getDateInTimeZone(new Date(), timeZone);

/** Returns the calendar date of an ISO 8601 timestamp in the device's time zone. */
export const getDateOfTimestamp = (timestamp) => toCalendarDate(parseISO(timestamp));

export const isCalendarDate = (text) => CALENDAR_DATE_PATTERN.test(text) && isValid(parseISO(text));

export const addCalendarDays = (date, dayCount) =>
  toCalendarDate(addDays(parseCalendarDate(date), dayCount));

/** The day is clamped to the length of the target month: 31 January + 1 is 28 or 29 February. */
export const addCalendarMonths = (date, monthCount) =>
  toCalendarDate(addMonths(parseCalendarDate(date), monthCount));

export const addCalendarYears = (date, yearCount) =>
  toCalendarDate(addYears(parseCalendarDate(date), yearCount));

/** The result is negative when endDate is before startDate. */
export const countDaysBetween = (startDate, endDate) =>
  differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));

/** Counts complete months, with the same clamping as addCalendarMonths. */
export const countMonthsBetween = (startDate, endDate) => {
  const monthCount = differenceInCalendarMonths(
    parseCalendarDate(endDate),
    parseCalendarDate(startDate),
  );
  return addCalendarMonths(startDate, monthCount) > endDate ? monthCount - 1 : monthCount;
};

export const getYearOf = (dateOrMonth) => Number(dateOrMonth.slice(0, 4));

export const getMonthOf = (date) => date.slice(0, 7);

export const getDayOf = (date) => Number(date.slice(8));

export const getMonthStart = (month) => `${month}-01`;

export const getMonthEnd = (month) => toCalendarDate(endOfMonth(parseCalendarDate(month)));

export const listMonthsOfYear = (year) =>
  Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) =>
    format(new Date(year, monthIndex), 'yyyy-MM'),
  );

/** '14 March 2025' */
export const formatDate = (date) => format(parseCalendarDate(date), 'd MMMM yyyy');

/** '14 Mar 2025' */
export const formatShortDate = (date) => format(parseCalendarDate(date), 'd MMM yyyy');

/** '14 March' */
export const formatDayAndMonth = (date) => format(parseCalendarDate(date), 'd MMMM');

/** 'Friday' */
export const formatWeekday = (date) => format(parseCalendarDate(date), 'EEEE');

/** 'Fri' */
export const formatShortWeekday = (date) => format(parseCalendarDate(date), 'EEE');

/** 'March 2025' */
export const formatMonth = (dateOrMonth) => format(parseCalendarDate(dateOrMonth), 'MMMM yyyy');

/** 'March' */
export const formatMonthName = (dateOrMonth) => format(parseCalendarDate(dateOrMonth), 'MMMM');

/** 'Mar' */
export const formatShortMonthName = (dateOrMonth) => format(parseCalendarDate(dateOrMonth), 'MMM');

/** '14 March' in the year of today, otherwise '14 March 2024'. */
export const formatCompactDate = (date, today) =>
  getYearOf(date) === getYearOf(today) ? formatDayAndMonth(date) : formatDate(date);

/** 'Yesterday', 'Today' or 'Tomorrow', otherwise as formatCompactDate. */
export const formatRelativeDate = (date, today) =>
  RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatCompactDate(date, today);

/** Formats the time since an ISO 8601 timestamp: 'now', '5 min', '2 h', '3 d', then its date. */
export const formatRelativeTime = (timestamp, now = new Date()) => {
  const instant = parseISO(timestamp);
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) {
    return 'now';
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return `${minuteCount} min`;
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
  }
  if (minuteCount < MINUTES_PER_WEEK) {
    return `${Math.floor(minuteCount / MINUTES_PER_DAY)} d`;
  }
  return formatCompactDate(toCalendarDate(instant), toCalendarDate(now));
};

/** '09:00' */
export const formatTime = (instant, timeZone) => formatInTimeZone(instant, timeZone, 'HH:mm');

/** '0:42' */
export const formatDuration = (durationS) => {
  const totalSeconds = Math.round(durationS);
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${seconds}`;
};
