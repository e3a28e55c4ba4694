import { planReminders } from '../../src/reminders/planReminders';
import { addCalendarDays } from '../../src/utils/dates';
import { buildPendingDose } from '../support/builders/health';

const planAt = (time, overrides) =>
  planReminders({
    doses: [buildPendingDose()],
    fireTimes: {},
    now: new Date(time),
    timeZone: 'Europe/London',
    ...overrides,
  });

const getFireDates = (plan) => plan.reminders.map(({ date }) => date);

test.each([
  ['2025-03-20T12:00Z', '2025-03-28T09:00Z'],
  ['2025-03-28T08:59Z', '2025-03-28T09:00Z'],
  ['2025-03-28T09:00Z', '2025-03-29T09:00Z'],
  ['2025-03-29T08:59Z', '2025-03-29T09:00Z'],
])('a dose first seen at %s fires at %s', (time, expectedTime) => {
  expect(getFireDates(planAt(time))).toEqual([new Date(expectedTime)]);
});

test('a dose first seen after 09:00 on its due date gets no reminder', () => {
  expect(planAt('2025-03-29T09:01Z').reminders).toEqual([]);
});

test.each([
  ['Europe/London', '2025-03-30', '2025-03-30T08:00Z'],
  ['Europe/London', '2025-10-26', '2025-10-26T09:00Z'],
  ['America/Los_Angeles', '2025-03-08', '2025-03-08T17:00Z'],
  ['America/Los_Angeles', '2025-03-09', '2025-03-09T16:00Z'],
  ['Pacific/Auckland', '2025-04-05', '2025-04-04T20:00Z'],
  ['Pacific/Auckland', '2025-04-06', '2025-04-05T21:00Z'],
])('in %s, 09:00 on %s follows daylight saving', (timeZone, dueOn, expectedTime) => {
  const doses = [buildPendingDose({ due_on: dueOn, remind_days_before: 0 })];

  expect(getFireDates(planAt('2025-01-01T00:00Z', { doses, timeZone }))).toEqual([
    new Date(expectedTime),
  ]);
});

test('a time zone change moves a pending reminder to the new 09:00', () => {
  const { fireTimes } = planAt('2025-03-20T12:00Z');

  const plan = planAt('2025-03-21T12:00Z', { fireTimes, timeZone: 'Asia/Tokyo' });

  expect(getFireDates(plan)).toEqual([new Date('2025-03-28T00:00Z')]);
});

test('a reminder keeps its time when a time zone change skips the last 09:00', () => {
  const { fireTimes } = planAt('2025-03-28T12:00Z');

  const plan = planAt('2025-03-29T03:00Z', { fireTimes, timeZone: 'Asia/Tokyo' });

  expect(getFireDates(plan)).toEqual([new Date('2025-03-29T09:00Z')]);
});

test('a reminder that has fired is not repeated', () => {
  const firstPlan = planAt('2025-03-20T12:00Z');
  const { fireTimes } = planAt('2025-03-28T10:00Z', { fireTimes: firstPlan.fireTimes });

  expect(planAt('2025-03-28T15:00Z', { fireTimes }).reminders).toEqual([]);
});

test('undoing a given dose does not repeat a reminder that has fired', () => {
  const firstPlan = planAt('2025-03-20T12:00Z');
  const { fireTimes } = planAt('2025-03-28T10:00Z', { doses: [], fireTimes: firstPlan.fireTimes });

  expect(planAt('2025-03-28T15:00Z', { fireTimes }).reminders).toEqual([]);
});

test('a reminder that was cancelled before its time does not count as fired', () => {
  const firstPlan = planAt('2025-03-20T12:00Z');
  const { fireTimes } = planAt('2025-03-21T12:00Z', { doses: [], fireTimes: firstPlan.fireTimes });

  const plan = planAt('2025-03-28T15:00Z', { fireTimes });

  expect(getFireDates(plan)).toEqual([new Date('2025-03-29T09:00Z')]);
});

test('a new due date gets a reminder after the earlier one has fired', () => {
  const { fireTimes } = planAt('2025-03-20T12:00Z');
  const doses = [buildPendingDose({ due_on: '2025-04-10' })];

  const plan = planAt('2025-03-28T15:00Z', { doses, fireTimes });

  expect(getFireDates(plan)).toEqual([new Date('2025-04-09T08:00Z')]);
});

test('the 64 nearest reminders are kept', () => {
  const doses = Array.from({ length: 70 }, (_, index) =>
    buildPendingDose({ id: `dose-${index}`, due_on: addCalendarDays('2025-01-02', index) }),
  ).reverse();

  const fireDates = getFireDates(planAt('2024-12-01T00:00Z', { doses }));

  expect([fireDates.length, fireDates.at(-1)]).toEqual([64, new Date('2025-03-05T09:00Z')]);
});

test('the record of a fired reminder expires', () => {
  const { fireTimes } = planAt('2025-03-20T12:00Z');

  expect(planAt('2025-05-01T12:00Z', { fireTimes }).fireTimes).toEqual({});
});

test.each([
  [0, 'MMRV, dose 1 is due today.'],
  [1, 'MMRV, dose 1 is due tomorrow.'],
  [14, 'MMRV, dose 1 is due on Saturday 29 March.'],
])('a reminder %p days before says %p', (dayCount, expectedBody) => {
  const doses = [buildPendingDose({ remind_days_before: dayCount })];

  expect(planAt('2025-03-01T12:00Z', { doses }).reminders).toMatchObject([
    { title: 'Mia’s vaccination', body: expectedBody },
  ]);
});
