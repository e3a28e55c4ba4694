import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { ActivityIndicator } from 'react-native-paper';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useDayCountsQuery } from '../../hooks/useMemories';
import { useToday } from '../../hooks/useToday';
import { addCalendarMonths, formatMonth, getMonthOf, getMonthStart } from '../../utils/dates';
import AppText from '../AppText';
import Icon from '../Icon';
import QueryErrorNotice from '../QueryErrorNotice';
import RoundIconButton from '../RoundIconButton';
import Touchable from '../Touchable';
import CalendarDay from './CalendarDay';
import MonthPicker from './MonthPicker';

const MONDAY = 1;
const MAX_WEEK_COUNT = 6;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// Every month is as tall as the longest, so the arrow buttons do not move between months.
const CALENDAR_THEME = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: { height: MAX_WEEK_COUNT * MIN_TOUCH_SIZE },
    week: { flexDirection: 'row' },
  },
};

const WeekdayNames = () => (
  <View aria-hidden style={styles.weekdays}>
    {WEEKDAY_NAMES.map((name) => (
      <AppText
        key={name}
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.weekday}
      >
        {name}
      </AppText>
    ))}
  </View>
);

const getMarkedDates = (dayCounts, selectedDate) => {
  const markedDates = Object.fromEntries(
    dayCounts.map((count) => [count.day, { memoryCount: count.memory_count }]),
  );
  if (!selectedDate) {
    return markedDates;
  }
  return { ...markedDates, [selectedDate]: { ...markedDates[selectedDate], isSelected: true } };
};

/** A calendar that marks the days with memories. Its title opens a picker of years and months. */
const MemoryCalendar = ({ childId, initialMonth, selectedDate, onSelect }) => {
  const today = useToday();
  const [month, setMonth] = useState(initialMonth);
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const dayCountsQuery = useDayCountsQuery(childId, month);

  const showMonth = (nextMonth) => {
    setMonth(nextMonth);
    setIsPickingMonth(false);
  };

  const shiftMonth = (monthCount) =>
    showMonth(getMonthOf(addCalendarMonths(getMonthStart(month), monthCount)));

  return (
    <>
      <View style={styles.header}>
        <Touchable
          aria-label={`${formatMonth(month)}, choose a month and year`}
          aria-expanded={isPickingMonth}
          onPress={() => setIsPickingMonth(!isPickingMonth)}
          style={styles.title}
        >
          <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatMonth(month)}
          </AppText>
          <Icon name={isPickingMonth ? 'chevron-up' : 'chevron-down'} size={20} color="primary" />
        </Touchable>
        {dayCountsQuery.isPending && <ActivityIndicator aria-label="Loading days" size={18} />}
        <RoundIconButton
          variant="plain"
          icon="chevron-left"
          label="Previous month"
          onPress={() => shiftMonth(-1)}
        />
        <RoundIconButton
          variant="plain"
          icon="chevron-right"
          label="Next month"
          disabled={month >= getMonthOf(today)}
          onPress={() => shiftMonth(1)}
        />
      </View>
      {!isPickingMonth && dayCountsQuery.isLoadingError && (
        <QueryErrorNotice error={dayCountsQuery.error} onRetry={dayCountsQuery.refetch} />
      )}
      {isPickingMonth ? (
        <MonthPicker childId={childId} selectedMonth={month} onSelect={showMonth} />
      ) : (
        <Calendar
          initialDate={getMonthStart(month)}
          maxDate={today}
          firstDay={MONDAY}
          hideExtraDays
          markedDates={getMarkedDates(dayCountsQuery.data ?? [], selectedDate)}
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          onDayPress={({ dateString }) => onSelect(dateString)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.sm },
  weekday: { flex: 1 },
});

export default MemoryCalendar;
