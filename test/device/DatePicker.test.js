import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';

import { AndroidDatePicker, IosDatePicker } from '../../src/device/DatePicker';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const LATE_EVENING = new Date(2024, 11, 30, 23, 4);

const onConfirm = jest.fn();
const PICKER_PROPS = {
  visible: true,
  title: 'Date',
  value: '2024-07-22',
  maximumDate: '2025-01-31',
  onConfirm,
  onDismiss: jest.fn(),
};

describe('on Android', () => {
  test('a hidden picker opens no dialog', async () => {
    await renderScreen(() => <AndroidDatePicker {...PICKER_PROPS} visible={false} />);

    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });

  test('the dialog opens once, with local dates', async () => {
    await renderScreen(() => <AndroidDatePicker {...PICKER_PROPS} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    const [{ value, maximumDate }] = DateTimePickerAndroid.open.mock.lastCall;
    expect([value.getDate(), maximumDate.getDate()]).toEqual([22, 31]);
  });

  test('the chosen date is confirmed as a local calendar date', async () => {
    await renderScreen(() => <AndroidDatePicker {...PICKER_PROPS} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_EVENING);

    expect(onConfirm).toHaveBeenCalledWith('2024-12-30');
  });
});

describe('on iOS', () => {
  test('the initial date can be confirmed unchanged', async () => {
    await renderScreen(() => <IosDatePicker {...PICKER_PROPS} />);

    await pressButton('Use this date');

    expect(onConfirm).toHaveBeenCalledWith('2024-07-22');
  });

  test('a chosen date is confirmed by the button alone', async () => {
    await renderScreen(() => <IosDatePicker {...PICKER_PROPS} />);
    await act(async () => DateTimePicker.mock.lastCall[0].onValueChange({}, LATE_EVENING));

    await pressButton('Use this date');

    expect(onConfirm.mock.calls).toEqual([['2024-12-30']]);
  });
});
