import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useDevice } from '../context/DeviceContext';
import { useDisclosure } from '../hooks/useDisclosure';
import { useToday } from '../hooks/useToday';
import { formatDate } from '../utils/dates';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import ListRow from './ListRow';
import RoundIconButton from './RoundIconButton';
import Touchable from './Touchable';

const clampDate = (date, minimumDate, maximumDate) => {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
};

/**
 * A `YYYY-MM-DD` date, or null, that opens the system's date picker.
 * The `field` variant matches `TextField`; `row` is a `ListRow` whose subtitle is the error or hint.
 */
const DateField = ({
  label,
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  error,
  hint,
  placeholder = 'Choose a date',
  variant = 'field',
  style,
}) => {
  const { DatePicker } = useDevice();
  const today = useToday();
  const picker = useDisclosure();
  const text = value ? formatDate(value) : placeholder;

  const handlePress = () => {
    Keyboard.dismiss();
    picker.open();
  };

  const handleConfirm = (date) => {
    picker.close();
    onChange(date);
  };

  return (
    <View style={style}>
      {variant === 'row' ? (
        <ListRow
          icon="calendar"
          tone={error ? 'error' : 'primary'}
          title={text}
          subtitle={error ?? hint ?? label}
          label={`${label}, ${text}`}
          onPress={handlePress}
        />
      ) : (
        <FieldFrame label={label} error={error} hint={hint} isFocused={picker.visible}>
          <Touchable aria-label={`${label}, ${text}`} onPress={handlePress} style={styles.button}>
            <Icon name="calendar-blank-outline" size={22} color="textSecondary" />
            <AppText color={value ? 'text' : 'textSecondary'} style={styles.text}>
              {text}
            </AppText>
          </Touchable>
          {Boolean(value && onClear) && (
            <RoundIconButton
              variant="plain"
              icon="close"
              color="textSecondary"
              label={`Clear ${label.toLowerCase()}`}
              onPress={() => onClear()}
            />
          )}
        </FieldFrame>
      )}
      <DatePicker
        visible={picker.visible}
        title={label}
        value={clampDate(value || today, minimumDate, maximumDate)}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={handleConfirm}
        onDismiss={picker.close}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});

export default DateField;
