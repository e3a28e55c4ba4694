import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { formatCount } from '../../utils/counts';
import { buildGrowthChart } from '../../utils/growthChart';
import { formatChange, formatPercentile } from '../../utils/growthLabels';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import GrowthChart from './GrowthChart';

/** entries are newest first, and all have the indicator's value. */
const GrowthChartCard = ({ child, entries, curve, indicator, unitSystem }) => {
  const today = useToday();
  const chart = useMemo(
    () => buildGrowthChart({ entries, curve, indicator, unitSystem, birthDate: child.birth_date }),
    [entries, curve, indicator, unitSystem, child.birth_date],
  );
  const latestParts = indicator.getParts(entries[0][indicator.field], unitSystem);
  const percentile = entries[0][indicator.percentileField];

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="titleSmall" style={styles.latest}>
          {latestParts.map(({ amount, unit }) => (
            <Fragment key={unit}>
              <AppText variant="titleLarge" style={styles.amount}>
                {amount}
              </AppText>
              {` ${unit} `}
            </Fragment>
          ))}
        </AppText>
        {percentile !== null && (
          <Badge tone="primary" label={`${formatPercentile(percentile)} percentile`} />
        )}
      </View>
      <AppText variant="bodySmall" color="textSecondary">
        {formatChange({ entries, indicator, unitSystem, today })}
      </AppText>
      <GrowthChart
        chart={chart}
        label={`${indicator.label} chart, ${formatCount(entries.length, 'measurement')}`}
      />
      {curve.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`Shaded: WHO growth standard for ${child.sex === 'girl' ? 'girls' : 'boys'}`}
          {chart.maxAgeDays > curve.at(-1).age_days && ', up to age 5'}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  latest: { lineHeight: 42 },
  amount: { fontSize: 32, lineHeight: 42 },
});

export default GrowthChartCard;
