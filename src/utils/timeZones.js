import { formatInTimeZone } from 'date-fns-tz';

export const getDateInTimeZone = (instant, timeZone) =>
  formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');

export const getTimeInTimeZone = (instant, timeZone) =>
  formatInTimeZone(instant, timeZone, 'HH:mm');
