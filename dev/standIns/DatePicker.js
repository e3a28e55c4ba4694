import { useTheme } from 'react-native-paper';

import DatePickerSheet from '../../src/components/DatePickerSheet';
import { FONTS, RADIUS, SPACING } from '../../src/constants/theme';

/** The browser's date input. Like the phone's pickers, it cannot confirm a date past a limit. */
const DatePicker = ({ minimumDate, maximumDate, ...sheetProps }) => {
  const { colors, dark } = useTheme();

  const renderInput = (_date, setDate) => (
    <input
      type="date"
      aria-label={sheetProps.title}
      defaultValue={sheetProps.value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => setDate(target.validity.valid ? target.value : null)}
      style={{
        padding: SPACING.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.control,
        background: colors.surface,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${FONTS.regular}`,
      }}
    />
  );

  return <DatePickerSheet {...sheetProps} renderInput={renderInput} />;
};

export default DatePicker;
