export const useVaccineReminders = () => {};
