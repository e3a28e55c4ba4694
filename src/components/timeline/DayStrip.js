import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useDayCountsQuery } from '../../hooks/useMemories';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatShortWeekday, getDayOf, getMonthOf } from '../../utils/dates';
import { formatDayLabel } from '../../utils/memoryLabels';
import AppText from '../AppText';
import Touchable from '../Touchable';

const DAY_WIDTH = 52;

const DayButton = ({ date, memoryCount, isSelected, onPress }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      aria-label={formatDayLabel(date, memoryCount)}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatShortWeekday(date)}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {getDayOf(date)}
      </AppText>
    </Touchable>
  );
};

/** The selected date, among the other days of its month that have memories. */
const DayStrip = ({ childId, selectedDate, onSelect }) => {
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const [contentWidth, setContentWidth] = useState(0);
  const { data: dayCounts = [] } = useDayCountsQuery(childId, getMonthOf(selectedDate));

  const countsByDate = new Map(dayCounts.map((count) => [count.day, count.memory_count]));
  const dates = [...new Set([selectedDate, ...countsByDate.keys()])].sort();
  const selectedOffset = SPACING.lg + dates.indexOf(selectedDate) * (DAY_WIDTH + SPACING.sm);

  useEffect(() => {
    const centeredOffset = selectedOffset - (width - DAY_WIDTH) / 2;
    const x = Math.max(Math.min(centeredOffset, contentWidth - width), 0);
    scrollViewRef.current.scrollTo({ x, animated: false });
  }, [selectedOffset, contentWidth, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(nextWidth) => setContentWidth(nextWidth)}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dates.map((date) => (
        <DayButton
          key={date}
          date={date}
          memoryCount={countsByDate.get(date) ?? 0}
          isSelected={date === selectedDate}
          onPress={onSelect}
        />
      ))}
    </ScrollView>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    days: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
    day: {
      width: DAY_WIDTH,
      alignItems: 'center',
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    selectedDay: { backgroundColor: colors.primary },
  });

export default DayStrip;
