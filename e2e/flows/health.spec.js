import { callApi, createMember } from '../support/api';
import { chooseDate } from '../support/chooseDate';
import { getButton } from '../support/controls';
import { dropNextResponse } from '../support/dropNextResponse';
import { expect, test } from '../support/fixtures';
import {
  createGrowthEntry,
  createParentWithToddler,
  createVaccineDose,
  getDateFromToday,
  openHealthScreen,
} from '../support/health';
import { abortRequests } from '../support/states';

const getReminderHours = (page) =>
  page.evaluate(() => window.dandleNotifications.scheduled.map(({ date }) => date.getHours()));

test('150 kg is blocked with the range message, and 8.2 kg appears on the chart', async ({
  openApp,
}) => {
  const { parent } = await createParentWithToddler();
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await getButton(page, 'Add a measurement').click();

  await page.getByRole('textbox', { name: 'Weight' }).pressSequentially('150', { delay: 100 });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Weight must be between 0.5 and 120 kg.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Weight' }).fill('8.2');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /8\.2 kg/ })).toBeVisible();
  await expect(page.getByTestId('growth-chart').locator('circle')).toHaveCount(1);
});

test('a weight that is corrected after a lost response is stored once', async ({ openApp }) => {
  const { parent, child } = await createParentWithToddler();
  const entriesPath = `/children/${child.id}/growth-entries`;
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await dropNextResponse(page, entriesPath);
  await getButton(page, 'Add a measurement').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('8.2');
  await getButton(page, 'Save').click();
  await page.getByText('We can’t reach Dandle.').waitFor();

  await page.getByRole('textbox', { name: 'Weight' }).fill('8.4');
  await getButton(page, 'Save').click();

  await page.getByRole('button', { name: /8\.4 kg/ }).waitFor();
  expect(await callApi(parent, 'GET', entriesPath)).toMatchObject({ items: [{ weight_kg: 8.4 }] });
});

test('pounds, ounces and inches read back as typed and are stored as metric', async ({
  openApp,
}) => {
  const { parent, child } = await createParentWithToddler({ unitSystem: 'imperial' });
  const page = await openHealthScreen(await openApp(parent), 'Growth');
  await getButton(page, 'Add a measurement').click();

  await page.getByRole('textbox', { name: 'Pounds' }).fill('7');
  await page.getByRole('textbox', { name: 'Ounces' }).fill('8');
  await page.getByRole('textbox', { name: 'Height' }).fill('20,5');
  await chooseDate(page, 'Measured on', child.birth_date);
  await getButton(page, 'Save').click();

  await expect(page.getByText('7 lb 8 oz · 20.5 in').last()).toBeVisible();
  expect(await callApi(parent, 'GET', `/children/${child.id}/growth-entries`)).toMatchObject({
    items: [{ measured_on: child.birth_date, weight_kg: 3.402, height_cm: 52.07 }],
  });
});

test('a birth date after a measurement is refused with the date of that measurement', async ({
  openApp,
}) => {
  const family = await createParentWithToddler({
    childFields: { birth_date: '2024-02-29', sex: 'unspecified' },
  });
  await createGrowthEntry(family, { measured_on: '2024-03-01', weight_kg: 3.4 });
  const page = await openHealthScreen(await openApp(family.parent), 'Growth');
  await getButton(page, 'Edit details').click();

  await chooseDate(page, 'Date of birth', '2024-03-02');
  await getButton(page, /^Save/).click();

  await expect(page.getByText(/growth measurement from 1 March 2024/)).toBeVisible();
});

test('a dose due tomorrow is due and has a reminder until it is marked as given', async ({
  openApp,
}) => {
  const { parent } = await createParentWithToddler();
  const page = await openHealthScreen(await openApp(parent), 'Vaccinations');
  await getButton(page, 'Add a dose').click();

  await page.getByRole('textbox', { name: 'Vaccine' }).fill('Flu');
  await chooseDate(page, 'Due on', getDateFromToday({ days: 1 }));
  await getButton(page, 'Remind me a day later').click();
  await getButton(page, 'Remind me a day later').click();
  await expect(page.getByText('1 day before')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Flu. Due. Tomorrow' })).toBeVisible();
  await expect.poll(() => getReminderHours(page)).toEqual([9]);

  await getButton(page, 'Mark as given').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Flu. Given/ })).toBeVisible();
  await expect.poll(() => getReminderHours(page)).toEqual([]);
});

test('a dose that a co-parent marks as given loses its reminder on this phone', async ({
  openApp,
}) => {
  const family = await createParentWithToddler();
  const coParent = await createMember(family.parent, family.child, { role: 'parent' });
  const dose = await createVaccineDose(family, {
    name: 'Flu',
    due_on: getDateFromToday({ days: 7 }),
  });
  const page = await openHealthScreen(await openApp(family.parent), 'Growth');
  await expect.poll(() => getReminderHours(page)).toEqual([9]);

  await callApi(coParent, 'PATCH', `/vaccine-doses/${dose.id}`, {
    given_on: getDateFromToday({ days: -1 }),
  });

  await expect.poll(() => getReminderHours(page)).toEqual([]);
});

test('a schedule adds its doses once, with the ticked ones given', async ({ openApp }) => {
  const { parent } = await createParentWithToddler();
  const page = await openHealthScreen(await openApp(parent), 'Vaccinations');
  await getButton(page, 'Start from a schedule').click();

  await getButton(page, 'Tick all past doses').click();
  await page.getByRole('checkbox', { name: 'PCV, dose 2 was given' }).click();
  await getButton(page, 'Add 14 doses').click();
  await expect(page.getByRole('button', { name: /\. Given\./ })).toHaveCount(10);
  await expect(page.getByRole('button', { name: /^PCV, dose 2. Overdue/ })).toBeVisible();
  await expect.poll(() => getReminderHours(page)).toEqual([9, 9, 9]);

  await getButton(page, 'Add doses from a schedule').click();
  await expect(page.getByRole('button', { name: 'All doses added' })).toBeDisabled();
});

test('the dose form keeps Save in view after a failure on a small phone', async ({ openApp }) => {
  const { parent } = await createParentWithToddler();
  const page = await openApp(parent, { viewport: { width: 320, height: 568 } });
  await openHealthScreen(page, 'Vaccinations');
  await getButton(page, 'Add a dose').click();
  await page.getByRole('textbox', { name: 'Vaccine' }).fill('Flu');
  await chooseDate(page, 'Due on', getDateFromToday({ months: 1 }));
  await abortRequests(page, '/children/*/vaccine-doses');

  await getButton(page, 'Save').click();

  await page.getByRole('alert').waitFor();
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});
