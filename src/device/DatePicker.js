import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import DatePickerSheet from '../components/DatePickerSheet';
import { parseCalendarDate, toCalendarDate } from '../utils/dates';

const parseLimits = ({ minimumDate, maximumDate }) => ({
  minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
  maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
});

// The library's Android component resets the open dialog whenever a callback prop changes.
export const AndroidDatePicker = ({ visible, value, onConfirm, onDismiss, ...limits }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      ...parseLimits(limits),
      onValueChange: (_event, date) => onConfirm(toCalendarDate(date)),
      onDismiss,
    }),
  );

  useEffect(() => {
    if (visible) {
      openDialog();
    }
  }, [visible]);

  return null;
};

export const IosDatePicker = ({ minimumDate, maximumDate, ...sheetProps }) => {
  const { colors } = useTheme();

  const renderCalendar = (date, setDate) => (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseCalendarDate(date)}
      {...parseLimits({ minimumDate, maximumDate })}
      accentColor={colors.primary}
      onValueChange={(_event, chosenDate) => setDate(toCalendarDate(chosenDate))}
      style={styles.calendar}
    />
  );

  return <DatePickerSheet {...sheetProps} renderInput={renderCalendar} />;
};

/** The system's date picker. `value`, the limits and `onConfirm`'s argument are `YYYY-MM-DD`. */
const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});

export default DatePicker;
