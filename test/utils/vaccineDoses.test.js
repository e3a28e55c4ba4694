import {
  formatDoseSummary,
  formatReminderTime,
  groupDosesByAge,
} from '../../src/utils/vaccineDoses';
import { buildChild } from '../support/builders/accounts';
import { buildVaccineDose } from '../support/builders/health';

const OVERDUE = { status: 'overdue', due_on: '2025-03-14' };
const DUE = { status: 'due', due_on: '2025-03-29' };
const UPCOMING = { status: 'upcoming', due_on: '2025-09-14' };

test.each([
  ['2024-02-28', 'Before birth'],
  ['2024-02-29', 'At birth'],
  ['2024-04-25', '8 weeks'],
  ['2024-04-29', '2 months'],
  ['2024-06-20', '16 weeks'],
  ['2025-02-28', '1 year'],
  ['2025-03-15', '1 year'],
  ['2025-08-29', '18 months'],
  ['2027-06-29', '3 years, 4 months'],
])('after a 29 February birth, a dose on %s is grouped under %s', (dueOn, expectedAge) => {
  const child = buildChild({ birth_date: '2024-02-29' });

  const [group] = groupDosesByAge([buildVaccineDose({ due_on: dueOn })], child);

  expect(group.age).toBe(expectedAge);
});

test.each([
  ['1 due tomorrow', [OVERDUE, DUE, UPCOMING]],
  ['2 due soon', [DUE, { ...DUE, due_on: '2025-03-30' }]],
  ['2 overdue', [OVERDUE, OVERDUE, UPCOMING]],
  ['Next on 14 September', [UPCOMING]],
  ['All given', [{ status: 'given' }]],
])('the summary is %s', (expectedText, doses) => {
  expect(formatDoseSummary(doses, '2025-03-28')).toBe(expectedText);
});

test.each([
  [29, 'Reminder at 09:00'],
  [26, 'Reminder 26 March at 09:00'],
  [21, 'Reminder tomorrow at 09:00'],
  [20, null],
])('a reminder on %p March for 29 March is %p', (day, expectedText) => {
  const fireTime = Date.UTC(2025, 2, day, 0);
  const now = new Date('2025-03-20T06:00Z');

  const text = formatReminderTime({ fireTime, dueOn: '2025-03-29', timeZone: 'Asia/Tokyo', now });

  expect(text).toBe(expectedText);
});
