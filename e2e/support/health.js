import { addCalendarDays, addCalendarMonths, getToday } from '../../src/utils/dates';
import { callApi, createAccount, createChild } from './api';

export const getDateFromToday = ({ months = 0, days = 0 }) =>
  addCalendarDays(addCalendarMonths(getToday(), months), days);

export const BIRTH_DATE = getDateFromToday({ months: -12, days: -14 });

export const createFamily = async ({ childFields, unitSystem = 'metric' } = {}) => {
  const parent = await createAccount();
  parent.user = await callApi(parent, 'PATCH', '/me', { unit_system: unitSystem });
  const child = await createChild(parent, { birth_date: BIRTH_DATE, ...childFields });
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
