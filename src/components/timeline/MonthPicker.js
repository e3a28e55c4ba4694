import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, DISABLED_OPACITY, RADIUS, SPACING } from '../../constants/theme';
import { useMonthCountsQuery } from '../../hooks/useMemories';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatMemoryCount } from '../../utils/counts';
import { formatMonth, formatShortMonthName, getYearOf, listMonthsOfYear } from '../../utils/dates';
import AppText from '../AppText';
import Chip from '../Chip';
import QueryErrorNotice from '../QueryErrorNotice';
import Skeleton from '../Skeleton';
import Touchable from '../Touchable';

const MonthButton = ({ month, memoryCount, isSelected, onPress }) => {
  const styles = useThemedStyles(createStyles);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  const detailColor = isSelected ? 'onPrimary' : 'textSecondary';
  const isEmpty = memoryCount === 0;

  return (
    <Touchable
      aria-label={`${formatMonth(month)}, ${formatMemoryCount(memoryCount)}`}
      aria-selected={isSelected}
      disabled={isEmpty}
      onPress={() => onPress(month)}
      style={[
        styles.month,
        isEmpty ? styles.emptyMonth : styles.filledMonth,
        isSelected && styles.selectedMonth,
      ]}
    >
      <AppText
        variant={isEmpty ? 'body' : 'bodyStrong'}
        color={isEmpty || isSelected ? detailColor : 'text'}
        {...textProps}
      >
        {formatShortMonthName(month)}
      </AppText>
      {!isEmpty && (
        <AppText variant="caption" color={detailColor} {...textProps}>
          {formatMemoryCount(memoryCount)}
        </AppText>
      )}
    </Touchable>
  );
};

/** Offers each month that has memories, two taps away at most: the year, then the month. */
const MonthPicker = ({ childId, selectedMonth, onSelect }) => {
  const styles = useThemedStyles(createStyles);
  const { data: monthCounts, error, refetch } = useMonthCountsQuery(childId);
  const [shownYear, setShownYear] = useState(getYearOf(selectedMonth));

  if (!monthCounts) {
    return error ? (
      <QueryErrorNotice error={error} onRetry={refetch} />
    ) : (
      <View accessible role="progressbar" aria-label="Loading months" style={styles.wrappingRow}>
        {listMonthsOfYear(shownYear).map((month) => (
          <Skeleton key={month} style={styles.month} />
        ))}
      </View>
    );
  }

  const countsByMonth = new Map(monthCounts.map((count) => [count.month, count.memory_count]));
  const years = [...new Set([selectedMonth, ...countsByMonth.keys()].map(getYearOf))].sort();

  return (
    <>
      <View style={styles.wrappingRow}>
        {years.map((year) => (
          <Chip
            key={year}
            role="radio"
            label={String(year)}
            selected={year === shownYear}
            onPress={() => setShownYear(year)}
          />
        ))}
      </View>
      <View style={styles.wrappingRow}>
        {listMonthsOfYear(shownYear).map((month) => (
          <MonthButton
            key={month}
            month={month}
            memoryCount={countsByMonth.get(month) ?? 0}
            isSelected={month === selectedMonth}
            onPress={onSelect}
          />
        ))}
      </View>
    </>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    month: {
      flexGrow: 1,
      flexBasis: '30%',
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
    },
    emptyMonth: { opacity: DISABLED_OPACITY },
    filledMonth: { backgroundColor: colors.surface, ...shadows.card },
    selectedMonth: { opacity: 1, backgroundColor: colors.primary },
  });

export default MonthPicker;
