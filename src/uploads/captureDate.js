import { isValid, parseISO } from 'date-fns';

import { getDateInTimeZone, getToday, isCalendarDate } from '../utils/dates';

// A container whose clock was never set reports the QuickTime or the Unix epoch.
const UNSET_TIMESTAMP_PATTERN = /^(1904|1970)-?01-?01/;
const LEADING_DATE_PATTERN = /^(\d{4})[:-]?(\d{2})[:-]?(\d{2})/;
const UTC_SUFFIX_PATTERN = /(Z|\+00:?00)$/;
const EARLIEST_CAPTURE_DATE = '1900-01-01';

const readLeadingDate = (text) => LEADING_DATE_PATTERN.exec(text)?.slice(1).join('-') ?? '';

const validateCaptureDate = (date, timeZone) =>
  isCalendarDate(date) && date >= EARLIEST_CAPTURE_DATE && date <= getToday(timeZone) ? date : null;

/**
 * @param {string | null} exifDate the camera's wall-clock time, 'YYYY:MM:DD HH:MM:SS'
 * @returns {string | null} null for a missing, zero, malformed or future date
 */
export const parsePhotoCaptureDate = (exifDate, timeZone) =>
  validateCaptureDate(readLeadingDate(exifDate), timeZone);

/**
 * A timestamp with an offset is the camera's wall-clock time. One in UTC is converted to
 * `timeZone`, the phone's IANA zone, or to the engine's zone when that is null.
 * @param {string | null} timestamp '2019-07-24T11:25:40+0300' or '20190327T121558.000Z'
 * @returns {string | null} null for a missing, unset, malformed or future date
 */
export const parseVideoCaptureDate = (timestamp, timeZone) => {
  if (UNSET_TIMESTAMP_PATTERN.test(timestamp)) {
    return null;
  }
  if (!UTC_SUFFIX_PATTERN.test(timestamp)) {
    return validateCaptureDate(readLeadingDate(timestamp), timeZone);
  }
  const instant = parseISO(timestamp);
  if (!isValid(instant)) {
    return null;
  }
  return validateCaptureDate(getDateInTimeZone(instant, timeZone), timeZone);
};

/** @returns {{ date: string, source: 'user' | 'image' | 'video' | 'missing' | 'today' }} */
export const resolveTakenOn = ({ takenOn, items }, today) => {
  if (takenOn) {
    return { date: takenOn, source: 'user' };
  }
  const datedItem = items.find((item) => item.capturedOn);
  return datedItem
    ? { date: datedItem.capturedOn, source: datedItem.kind }
    : { date: today, source: items.length > 0 ? 'missing' : 'today' };
};
