import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatAge } from '../../utils/ages';
import { formatDate, formatShortDate } from '../../utils/dates';
import { formatEntryMeasurements, formatEntryPercentiles } from '../../utils/growthLabels';
import AppText from '../AppText';
import Touchable from '../Touchable';

const GrowthEntryRow = ({ child, entry, unitSystem, onPress }) => {
  const isCompact = useIsCompactLayout();
  const formatRowDate = isCompact ? formatShortDate : formatDate;
  const separator = isCompact && unitSystem === 'imperial' ? '\n' : undefined;

  return (
    <Touchable accessibilityHint="Edits this measurement" onPress={onPress} style={styles.row}>
      <View>
        <AppText variant="bodyStrong">{formatRowDate(entry.measured_on)}</AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {formatAge(child, entry.measured_on)}
        </AppText>
      </View>
      <View style={styles.values}>
        <AppText variant="bodyStrong" align="right">
          {formatEntryMeasurements(entry, unitSystem, separator)}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" align="right">
          {formatEntryPercentiles(entry)}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  values: { flexGrow: 1, flexBasis: 120 },
});

export default GrowthEntryRow;
