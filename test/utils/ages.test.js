/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { formatAge, formatAgeInMonth, formatAgePhrase } from '../../src/utils/ages';

const BORN_CHILD = { birth_date: '2024-03-14', due_date: null };
const UNBORN_CHILD = { birth_date: null, due_date: '2025-06-01' };

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test.each([
    ['2024-03-14', 'Newborn'],
    ['2024-03-15', '1 day'],
    ['2024-03-19', '5 days'],
    ['2024-03-28', '2 weeks'],
    ['2024-05-13', '8 weeks'],
    ['2024-05-14', '2 months'],
    ['2025-03-13', '11 months'],
    ['2025-03-14', '1 year'],
    ['2025-03-28', '1 year, 2 weeks'],
    ['2026-06-14', '2 years, 3 months'],
  ])('on %s a child born on 14 March 2024 is "%s"', (date, expectedAge) => {
    expect(formatAge(BORN_CHILD, date)).toBe(expectedAge);
  });

  test.each([
    ['2024-06-01', 'Before the bump'],
    ['2025-03-30', 'Week 31'],
    ['2025-06-01', 'Week 40'],
  ])('on %s a pregnancy due on 1 June 2025 is "%s"', (date, expectedAge) => {
    expect(formatAge(UNBORN_CHILD, date)).toBe(expectedAge);
  });
});

test.each([
  ['2024-03-07', 'Week 39'],
  ['2024-03-14', 'Newborn'],
  ['2024-03-28', '2 weeks old'],
])('the age phrase for %s is "%s"', (date, expectedPhrase) => {
  expect(formatAgePhrase(BORN_CHILD, date)).toBe(expectedPhrase);
});

test('the pregnancy week stops at 42', () => {
  expect(formatAge(UNBORN_CHILD, '2026-01-01')).toBe('Week 42');
});

test('the weeks before a premature birth count from the due date', () => {
  const child = { birth_date: '2025-04-06', due_date: '2025-06-01' };

  expect(formatAge(child, '2025-03-30')).toBe('Week 31');
});

test('without a due date the weeks count from the birth date', () => {
  expect(formatAge(BORN_CHILD, '2024-03-07')).toBe('Week 39');
});

test('a child born on 29 February turns one on 28 February', () => {
  expect(formatAge({ birth_date: '2024-02-29' }, '2025-02-28')).toBe('1 year');
});

test.each([
  ['2024-01', 'Weeks 29–33'],
  ['2024-03', 'Newborn'],
  ['2024-04', '1 month'],
  ['2025-03', '12 months'],
  ['2026-06', '2 years, 3 months'],
])('the month %s of a child born on 14 March 2024 is "%s"', (month, expectedAge) => {
  expect(formatAgeInMonth(BORN_CHILD, month, '2027-01-01')).toBe(expectedAge);
});

test('an age that is still ahead in the current month is not stated as reached', () => {
  expect(formatAgeInMonth(BORN_CHILD, '2024-04', '2024-04-02')).toBe('Turning 1 month');
});

test('the current month of a pregnancy counts only as far as today', () => {
  expect(formatAgeInMonth(UNBORN_CHILD, '2025-03', '2025-03-10')).toBe('Weeks 26–28');
});
