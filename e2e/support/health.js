import { addDays, addMonths, format } from 'date-fns';

import { callApi, createAccount, createChild } from './api';

export const getDateFromToday = ({ months = 0, days = 0 }) =>
  format(addDays(addMonths(new Date(), months), days), 'yyyy-MM-dd');

/** Creates a parent whose child is a year and two weeks old, unless `childFields` differ. */
export const createFamily = async ({ childFields, unitSystem = 'metric' } = {}) => {
  const parent = await createAccount();
  parent.user = await callApi(parent, 'PATCH', '/me', { unit_system: unitSystem });
  const birthDate = getDateFromToday({ months: -12, days: -14 });
  const child = await createChild(parent, { birth_date: birthDate, ...childFields });
  return { parent, child };
};

export const createGrowthEntry = ({ parent, child }, fields) =>
  callApi(parent, 'POST', `/children/${child.id}/growth-entries`, fields);

export const createVaccineDose = ({ parent, child }, fields) =>
  callApi(parent, 'POST', `/children/${child.id}/vaccine-doses`, fields);

export const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** @param {'Growth' | 'Vaccinations'} title */
export const openHealthScreen = async (page, title) => {
  await page.getByRole('tab', { name: 'Baby book' }).click();
  await clickButton(page, new RegExp(`^${title}`));
  return page;
};
