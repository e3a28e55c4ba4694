import GrowthScreen from '../../screens/growth/GrowthScreen';
import VaccinationsScreen from '../../screens/vaccinations/VaccinationsScreen';
import VaccineScheduleScreen from '../../screens/vaccinations/VaccineScheduleScreen';

export const healthRoutes = {
  Growth: GrowthScreen,
  Vaccinations: VaccinationsScreen,
  VaccineSchedule: VaccineScheduleScreen,
};
