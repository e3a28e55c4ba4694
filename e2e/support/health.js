import { addCalendarDays, addCalendarMonths, getToday } from '../../src/utils/dates';
import { callApi } from './api';
import { openScreen } from './controls';
import { createParentWithChild } from './families';

export const getDateFromToday = ({ months = 0, days = 0 }) =>
  addCalendarDays(addCalendarMonths(getToday(), months), days);

export const BIRTH_DATE = getDateFromToday({ months: -12, days: -14 });

export const createParentWithToddler = async ({ childFields, unitSystem = 'metric' } = {}) => {
  const { parent, child } = await createParentWithChild({ birth_date: BIRTH_DATE, ...childFields });
  parent.user = await callApi(parent, 'PATCH', '/me', { unit_system: unitSystem });
  return { parent, child };
};

export const createGrowthEntry = ({ parent, child }, fields) =>
  callApi(parent, 'POST', `/children/${child.id}/growth-entries`, fields);

export const createVaccineDose = ({ parent, child }, fields) =>
  callApi(parent, 'POST', `/children/${child.id}/vaccine-doses`, fields);

/** @param {'Growth' | 'Vaccinations'} title */
export const openHealthScreen = async (page, title) => {
  await openScreen(page, 'Baby book', new RegExp(`^${title}`));
  return page;
};
