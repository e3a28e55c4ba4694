import { useGrowthEntriesQuery } from '../../hooks/useGrowth';
import { useCurrentUser } from '../../hooks/useUser';
import { formatLatestMeasurements } from '../../utils/growthLabels';
import SummaryCard from '../health/SummaryCard';

const GrowthSummaryCard = ({ child, onPress }) => {
  const user = useCurrentUser();
  const { data: entries = [], isPending } = useGrowthEntriesQuery(child.id);
  const summary = formatLatestMeasurements(entries, user.unit_system) || 'Weight and height';

  return (
    <SummaryCard
      title="Growth"
      icon="chart-line"
      tone="primary"
      summary={isPending ? undefined : summary}
      onPress={onPress}
    />
  );
};

export default GrowthSummaryCard;
