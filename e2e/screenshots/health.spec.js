import { addCalendarDays, addCalendarMonths } from '../../src/utils/dates';
import { captureScreenshot, captureWithText } from '../support/captureScreenshot';
import { chooseRadio, getButton } from '../support/controls';
import { LONG_CHILD_NAME } from '../support/families';
import { test } from '../support/fixtures';
import {
  BIRTH_DATE,
  createGrowthEntry,
  createParentWithToddler,
  createVaccineDose,
  getDateFromToday,
  openHealthScreen,
} from '../support/health';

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
  const family = await createParentWithToddler(options);
  await Promise.all(GROWTH_ENTRIES.map((entry) => createGrowthEntry(family, entry)));
  await Promise.all(VACCINE_DOSES.map((dose) => createVaccineDose(family, dose)));
  return family;
};

test('growth', async ({ openApp }) => {
  const { parent } = await createFamilyWithRecords();
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await chooseRadio(page, 'Height');
  await captureWithText(page, 'Shaded', 'growth-height');
  await getButton(page, /8\.2 kg/).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('150');
  await getButton(page, 'Save').click();
  await captureWithText(page, 'Weight must be', 'growth-form-invalid');
  await getButton(page, 'Delete measurement').click();
  await captureWithText(page, 'Delete this measurement?', 'growth-delete');
});

test('growth in imperial units after a preterm birth', async ({ openApp }) => {
  const { parent } = await createFamilyWithRecords({
    unitSystem: 'imperial',
    childFields: { name: LONG_CHILD_NAME, due_date: getDateAtAge(0, 35) },
  });
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await captureWithText(page, 'Corrected age', 'growth-imperial-preterm');
  await page.getByText('Newborn').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'growth-imperial-history');
  await getButton(page, 'Add a measurement').click();
  await captureWithText(page, 'New measurement', 'growth-form-imperial');
});

test('growth with an unspecified sex', async ({ openApp }) => {
  const { parent } = await createFamilyWithRecords({ childFields: { sex: 'unspecified' } });
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await captureWithText(page, 'History', 'growth-unspecified-sex');
});

test('growth from empty to the first measurement', async ({ openApp }) => {
  const { parent } = await createParentWithToddler({
    childFields: { birth_date: getDateFromToday({ days: -5 }) },
  });
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await getButton(page, 'Add a measurement').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('3.42');
  await captureScreenshot(page, 'growth-form-first');
  await getButton(page, 'Save').click();
  await captureWithText(page, 'History', 'growth-first-entry');
  await chooseRadio(page, 'Height');
  await captureWithText(page, 'No height yet', 'growth-no-height');
});

test('vaccinations', async ({ openApp }) => {
  const { parent } = await createFamilyWithRecords();
  const page = await openHealthScreen(await openApp(parent), 'Vaccinations');
  await getButton(page, /^PCV, dose 2/).click();
  await captureWithText(page, 'Rebook', 'vaccinations-menu');
  await getButton(page, 'Edit').click();
  await captureWithText(page, 'Edit dose', 'vaccinations-form');
  await getButton(page, 'Dismiss').click();
  await getButton(page, /^PCV, dose 2/).click();
  await getButton(page, 'Delete').click();
  await captureWithText(page, 'Delete this dose?', 'vaccinations-delete');
  await getButton(page, 'Cancel').click();
  await page.getByRole('dialog').last().waitFor({ state: 'detached' });
  await getButton(page, 'Mark as given').click();
  await captureWithText(page, 'Given on', 'vaccinations-mark-given');
  await getButton(page, 'Save').click();
  await captureWithText(page, 'Undo', 'vaccinations-undo');
});

test('vaccinations from empty to a schedule', async ({ openApp }) => {
  const { parent } = await createParentWithToddler();
  const page = await openHealthScreen(await openApp(parent), 'Vaccinations');
  await getButton(page, 'Start from a schedule').click();
  await captureWithText(page, 'Add 14 doses', 'vaccine-schedule-unused');
  await chooseRadio(page, 'WHO');
  await getButton(page, 'Tick all past doses').click();
  await captureScreenshot(page, 'vaccine-schedule-ticked');
});

['Growth', 'Vaccinations'].forEach((title) => {
  test(`${title} before the birth`, async ({ openApp }) => {
    const childFields = {
      name: 'Bean',
      birth_date: null,
      due_date: getDateFromToday({ months: 2 }),
    };
    const { parent } = await createParentWithToddler({ childFields });
    const page = await openHealthScreen(await openApp(parent), title);
    await captureWithText(page, 'birth date', `${title.toLowerCase()}-before-birth`);
  });
});
