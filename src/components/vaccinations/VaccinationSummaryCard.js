import { useToday } from '../../hooks/useToday';
import { useVaccineDosesQuery } from '../../hooks/useVaccinations';
import { findNextDose, formatDoseSummary } from '../../utils/vaccineDoses';
import SummaryCard from '../health/SummaryCard';

const EMPHASIS_COLORS = { due: 'warning', overdue: 'error' };

const VaccinationSummaryCard = ({ child, onPress }) => {
  const today = useToday();
  const { data: doses = [], isPending } = useVaccineDosesQuery(child.id);

  return (
    <SummaryCard
      title="Vaccinations"
      icon="needle"
      tone="success"
      summary={isPending ? undefined : formatDoseSummary(doses, today)}
      emphasisColor={EMPHASIS_COLORS[findNextDose(doses)?.status]}
      onPress={onPress}
    />
  );
};

export default VaccinationSummaryCard;
