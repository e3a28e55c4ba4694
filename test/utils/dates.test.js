/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {
  addCalendarDays,
  addCalendarMonths,
  addCalendarYears,
  countDaysBetween,
  countMonthsBetween,
  formatDate,
  formatDuration,
  formatMonth,
  formatRelativeDate,
  formatRelativeTime,
  getMonthEnd,
  isCalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../src/utils/dates';

const { setTimeZone } = globalThis;

describe.each(['Pacific/Pago_Pago', 'America/Santiago', 'Europe/London', 'Pacific/Kiritimati'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test('a birth date of 22 July is formatted as 22 July', () => {
      expect(formatDate('2024-07-22')).toBe('22 July 2024');
    });

    test('a calendar date survives conversion to a Date and back', () => {
      expect(toCalendarDate(parseCalendarDate('2024-09-08'))).toBe('2024-09-08');
    });

    test('23:04 on 30 December is on the 30th', () => {
      expect(toCalendarDate(new Date(2023, 11, 30, 23, 4))).toBe('2023-12-30');
    });

    test('a month is formatted by its own name', () => {
      expect(formatMonth('2025-03')).toBe('March 2025');
    });

    test('days are counted across daylight saving changes', () => {
      expect(countDaysBetween('2024-03-01', '2024-07-01')).toBe(122);
    });

    test('days are added across daylight saving changes', () => {
      expect(addCalendarDays('2024-03-01', 122)).toBe('2024-07-01');
    });
  },
);

test.each([
  ['America/Los_Angeles', '2024-05-09'],
  ['Pacific/Auckland', '2024-05-10'],
])('02:00 UTC on 10 May in %s is on %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(toCalendarDate(new Date('2024-05-10T02:00:00Z'))).toBe(expectedDate);
});

test.each([
  ['2024-02-29', true],
  ['2023-02-29', false],
  ['0000-00-00', false],
  ['2024-05', false],
  ['2024-05-10T10:00', false],
])('isCalendarDate(%s) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test('adding a month clamps to the end of a shorter month', () => {
  expect(addCalendarMonths('2024-01-31', 1)).toBe('2024-02-29');
});

test('adding a year to 29 February gives 28 February', () => {
  expect(addCalendarYears('2024-02-29', 1)).toBe('2025-02-28');
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2024-02')).toBe('2024-02-29');
});

test.each([
  ['2024-03-14', '2024-04-13', 0],
  ['2024-03-14', '2024-04-14', 1],
  ['2024-01-31', '2024-04-30', 3],
  ['2024-02-29', '2025-02-28', 12],
])('from %s to %s is %i complete months', (startDate, endDate, expectedCount) => {
  expect(countMonthsBetween(startDate, endDate)).toBe(expectedCount);
});

test.each([
  ['2025-03-13', 'Yesterday'],
  ['2025-03-14', 'Today'],
  ['2025-03-15', 'Tomorrow'],
  ['2025-03-29', '29 March'],
  ['2024-03-29', '29 March 2024'],
])('on 14 March 2025, %s is "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2025-03-14')).toBe(expectedText);
});

test.each([
  ['2025-03-14T12:02:00Z', 'now'],
  ['2025-03-14T11:59:30.123456Z', 'now'],
  ['2025-03-14T11:01:00Z', '59 min'],
  ['2025-03-14T09:30:00Z', '2 h'],
  ['2025-03-11T12:00:00Z', '3 d'],
  ['2025-03-01T02:00:00Z', '28 February'],
])('at noon UTC on 14 March 2025 in New York, %s is "%s"', (timestamp, expectedText) => {
  setTimeZone('America/New_York');

  expect(formatRelativeTime(timestamp, new Date('2025-03-14T12:00:00Z'))).toBe(expectedText);
});

test.each([
  [7, '0:07'],
  [59.6, '1:00'],
  [180, '3:00'],
])('%d seconds is "%s"', (durationSeconds, expectedText) => {
  expect(formatDuration(durationSeconds)).toBe(expectedText);
});
