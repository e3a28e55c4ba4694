import { useMemo, useState } from 'react';

import { GROWTH_INDICATORS } from '../../constants/growthIndicators';
import { formatCorrectedAgeNote } from '../../utils/growthLabels';
import ListCard from '../ListCard';
import Notice from '../Notice';
import SectionTitle from '../SectionTitle';
import SegmentedControl from '../SegmentedControl';
import GrowthChartCard from './GrowthChartCard';
import GrowthEntryRow from './GrowthEntryRow';

const NO_CURVES = { correction_days: 0, weight_kg: [], height_cm: [] };
const INDICATOR_OPTIONS = Object.entries(GROWTH_INDICATORS).map(([value, { label }]) => ({
  value,
  label,
}));

const GrowthOverview = ({
  child,
  entries,
  curves = NO_CURVES,
  unitSystem,
  onEntryPress,
  onEditChild,
}) => {
  const hasWeight = entries.some((entry) => entry.weight_kg !== null);
  const [indicatorName, setIndicatorName] = useState(hasWeight ? 'weight' : 'height');
  const indicator = GROWTH_INDICATORS[indicatorName];
  const chartEntries = useMemo(
    () => entries.filter((entry) => entry[indicator.field] !== null),
    [entries, indicator],
  );

  return (
    <>
      <SegmentedControl
        label="Chart"
        options={INDICATOR_OPTIONS}
        value={indicatorName}
        onChange={setIndicatorName}
      />
      {chartEntries.length > 0 ? (
        <GrowthChartCard
          child={child}
          entries={chartEntries}
          curve={curves[indicator.field]}
          indicator={indicator}
          unitSystem={unitSystem}
        />
      ) : (
        <Notice
          icon="chart-line"
          title={`No ${indicatorName} yet`}
          message={`Add a ${indicatorName} to any measurement and its chart will appear here.`}
        />
      )}
      {curves.correction_days > 0 && (
        <Notice
          tone="note"
          title="Corrected age"
          message={formatCorrectedAgeNote(child.name, curves.correction_days)}
        />
      )}
      {child.sex === 'unspecified' && (
        <Notice
          message={`WHO’s percentiles differ for girls and boys, so they appear once ${child.name}’s sex is set.`}
          actionLabel="Edit details"
          onAction={onEditChild}
        />
      )}
      <SectionTitle>History</SectionTitle>
      <ListCard>
        {entries.map((entry) => (
          <GrowthEntryRow
            key={entry.id}
            child={child}
            entry={entry}
            unitSystem={unitSystem}
            onPress={() => onEntryPress(entry)}
          />
        ))}
      </ListCard>
    </>
  );
};

export default GrowthOverview;
