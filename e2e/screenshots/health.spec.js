import { addCalendarDays, addCalendarMonths } from '../../src/utils/dates';
import { captureScreenshot } from '../support/captureScreenshot';
import { test } from '../support/fixtures';
import {
  BIRTH_DATE,
  clickButton,
  createFamily,
  createGrowthEntry,
  createVaccineDose,
  getDateFromToday,
  openHealthScreen,
} from '../support/health';

const LONG_NAME = 'Maximiliana Wilhelmina Featherstonehaugh';

const getDateAtAge = (months, days = 0) =>
  addCalendarDays(addCalendarMonths(BIRTH_DATE, months), days);

const GROWTH_ENTRIES = [
  { measured_on: getDateAtAge(0), weight_kg: 3.3, height_cm: 50 },
  { measured_on: getDateAtAge(0, 14), weight_kg: 3.6 },
  { measured_on: getDateAtAge(2), weight_kg: 5.2, height_cm: 57.5 },
  { measured_on: getDateAtAge(4), weight_kg: 6.6, height_cm: 62 },
  { measured_on: getDateAtAge(8), weight_kg: 8.2, height_cm: 69 },
  { measured_on: getDateAtAge(12), weight_kg: 9.3, height_cm: 75 },
];
const VACCINE_DOSES = [
  { name: 'PCV, dose 2', due_on: getDateAtAge(12), note: 'Rebook: she had a cold.' },
  { name: 'MenB, dose 3', due_on: getDateAtAge(12), given_on: getDateAtAge(12, 3) },
  { name: 'MMRV, dose 1', due_on: getDateFromToday({ days: 1 }), remind_days_before: 1 },
  { name: '6-in-1, dose 4', due_on: getDateAtAge(18) },
  { name: 'MMRV, dose 2', due_on: getDateAtAge(18) },
];

const createFamilyWithRecords = async (options) => {
  const family = await createFamily(options);
  await Promise.all(GROWTH_ENTRIES.map((entry) => createGrowthEntry(family, entry)));
  await Promise.all(VACCINE_DOSES.map((dose) => createVaccineDose(family, dose)));
  return family;
};

const captureWithText = async (page, text, name) => {
  await page.getByText(text).last().waitFor();
  await captureScreenshot(page, name);
};

test('growth', async ({ openApp }) => {
  const { parent } = await createFamilyWithRecords();
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await captureWithText(page, 'Shaded', 'growth-weight');
  await page.getByRole('radio', { name: 'Height' }).click();
  await captureScreenshot(page, 'growth-height');
  await clickButton(page, /8\.2 kg/);
  await page.getByRole('textbox', { name: 'Weight' }).fill('150');
  await clickButton(page, 'Save');
  await captureWithText(page, 'Weight must be', 'growth-form-invalid');
  await clickButton(page, 'Delete measurement');
  await captureWithText(page, 'Delete this measurement?', 'growth-delete');
});

test('growth in imperial units after a preterm birth', async ({ openApp }) => {
  const { parent } = await createFamilyWithRecords({
    unitSystem: 'imperial',
    childFields: { name: LONG_NAME, due_date: getDateAtAge(0, 35) },
  });
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await captureWithText(page, 'Corrected age', 'growth-imperial-preterm');
  await page.getByText('Newborn').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'growth-imperial-history');
  await clickButton(page, 'Add a measurement');
  await captureWithText(page, 'New measurement', 'growth-form-imperial');
});

test('growth with an unspecified sex', async ({ openApp }) => {
  const { parent } = await createFamilyWithRecords({ childFields: { sex: 'unspecified' } });
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await captureWithText(page, 'History', 'growth-unspecified-sex');
});

test('growth from empty to the first measurement', async ({ openApp }) => {
  const { parent } = await createFamily({
    childFields: { birth_date: getDateFromToday({ days: -5 }) },
  });
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await captureWithText(page, 'No measurements yet', 'growth-empty');
  await clickButton(page, 'Add a measurement');
  await page.getByRole('textbox', { name: 'Weight' }).fill('3.42');
  await clickButton(page, 'Save');
  await captureWithText(page, 'History', 'growth-first-entry');
  await page.getByRole('radio', { name: 'Height' }).click();
  await captureWithText(page, 'No height yet', 'growth-no-height');
});

test('vaccinations', async ({ openApp }) => {
  const { parent } = await createFamilyWithRecords();
  const page = await openHealthScreen(await openApp(parent), 'Vaccinations');
  await captureWithText(page, 'Reminder', 'vaccinations');
  await clickButton(page, /^PCV, dose 2/);
  await captureWithText(page, 'Rebook', 'vaccinations-menu');
  await clickButton(page, 'Edit');
  await captureWithText(page, 'Edit dose', 'vaccinations-form');
  await clickButton(page, 'Dismiss');
  await clickButton(page, /^PCV, dose 2/);
  await clickButton(page, 'Delete');
  await captureWithText(page, 'Delete this dose?', 'vaccinations-delete');
  await clickButton(page, 'Cancel');
  await page.getByRole('dialog').last().waitFor({ state: 'detached' });
  await clickButton(page, 'Mark as given');
  await captureWithText(page, 'Given on', 'vaccinations-mark-given');
  await clickButton(page, 'Save');
  await captureWithText(page, 'Undo', 'vaccinations-undo');
});

test('vaccinations without the notification permission', async ({ openApp }) => {
  const { parent } = await createFamilyWithRecords({ childFields: { name: LONG_NAME } });
  const beforeLoad = (page) =>
    page.addInitScript(() => localStorage.setItem('notificationPermission', 'denied'));
  const page = await openHealthScreen(await openApp(parent, { beforeLoad }), 'Vaccinations');
  await captureWithText(page, 'Open Settings', 'vaccinations-permission-denied');
});

test('vaccinations from empty to a schedule', async ({ openApp }) => {
  const { parent } = await createFamily();
  const page = await openHealthScreen(await openApp(parent), 'Vaccinations');
  await captureWithText(page, 'No doses yet', 'vaccinations-empty');
  await clickButton(page, 'Start from a schedule');
  await captureWithText(page, 'Add 14 doses', 'vaccinations-schedule');
  await page.getByRole('radio', { name: 'WHO' }).click();
  await clickButton(page, 'Tick all past doses');
  await captureScreenshot(page, 'vaccinations-schedule-ticked');
});

const HEALTH_LISTS_PATTERN = /(growth-entries|vaccine-doses)$/;

const captureBothScreens = async (page, text, stateName) => {
  await openHealthScreen(page, 'Growth');
  await captureWithText(page, text, `growth-${stateName}`);
  await clickButton(page, 'Back');
  await openHealthScreen(page, 'Vaccinations');
  await captureWithText(page, text, `vaccinations-${stateName}`);
};

test('before the birth', async ({ openApp }) => {
  const childFields = { name: 'Bean', birth_date: null, due_date: getDateFromToday({ months: 2 }) };
  const { parent } = await createFamily({ childFields });
  await captureBothScreens(await openApp(parent), 'birth date', 'before-birth');
});

test('while loading', async ({ openApp }) => {
  const { parent, child } = await createFamily();
  const beforeLoad = (page) => page.route(HEALTH_LISTS_PATTERN, () => {});
  await captureBothScreens(await openApp(parent, { beforeLoad }), child.name, 'loading');
});

test('after a failed request', async ({ openApp }) => {
  const { parent } = await createFamily();
  const beforeLoad = (page) => page.route(HEALTH_LISTS_PATTERN, (route) => route.abort());
  await captureBothScreens(await openApp(parent, { beforeLoad }), 'Try again', 'error');
});

test('offline', async ({ openApp }) => {
  const { parent } = await createFamilyWithRecords();
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await page.getByText('Shaded').waitFor();
  await clickButton(page, 'Back');
  await captureWithText(page, '1 due tomorrow', 'health-summary-cards');
  await page.context().setOffline(true);
  await captureBothScreens(page, 'You’re offline', 'offline');
});
