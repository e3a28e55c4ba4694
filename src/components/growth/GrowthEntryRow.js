import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { formatAge } from '../../utils/ages';
import { formatDate } from '../../utils/dates';
import { formatEntryMeasurements, formatEntryPercentiles } from '../../utils/growthLabels';
import AppText from '../AppText';
import Touchable from '../Touchable';

const GrowthEntryRow = ({ child, entry, unitSystem, onPress }) => (
  <Touchable accessibilityHint="Edits this measurement" onPress={onPress} style={styles.row}>
    <View style={styles.column}>
      <AppText variant="bodyStrong">{formatDate(entry.measured_on)}</AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {formatAge(child, entry.measured_on)}
      </AppText>
    </View>
    <View style={styles.column}>
      <AppText variant="bodyStrong" align="right">
        {formatEntryMeasurements(entry, unitSystem)}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary" align="right">
        {formatEntryPercentiles(entry)}
      </AppText>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  column: { flexShrink: 1 },
});

export default GrowthEntryRow;
