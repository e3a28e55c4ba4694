import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['VaccineDoseRead'][]>} */
export const listVaccineDoses = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/vaccine-doses`);
  return response.data.items;
};

/** @returns {Promise<Schemas['PendingDoseRead'][]>} */
export const listPendingDoses = async () => {
  const response = await apiClient.get('/me/pending-vaccine-doses');
  return response.data.items;
};

/** @returns {Promise<Schemas['VaccineDoseRead']>} */
export const createVaccineDose = async (childId, dose) => {
  const response = await apiClient.post(`/children/${childId}/vaccine-doses`, dose);
  return response.data;
};

/** @returns {Promise<Schemas['VaccineDoseRead']>} */
export const updateVaccineDose = async (doseId, changes) => {
  const response = await apiClient.patch(`/vaccine-doses/${doseId}`, changes);
  return response.data;
};

export const deleteVaccineDose = async (doseId) => {
  await apiClient.delete(`/vaccine-doses/${doseId}`);
};

/** @returns {Promise<Schemas['VaccineScheduleRead'][]>} */
export const listVaccineSchedules = async (childId) => {
  const response = await apiClient.get(`/children/${childId}/vaccine-schedules`);
  return response.data.items;
};

/** @returns {Promise<Schemas['VaccineDoseRead'][]>} */
export const applyVaccineSchedule = async (childId, { scheduleId, givenDoseNames }) => {
  const response = await apiClient.post(`/children/${childId}/vaccine-doses/from-schedule`, {
    schedule_id: scheduleId,
    given_dose_names: givenDoseNames,
  });
  return response.data.items;
};
