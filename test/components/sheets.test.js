import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView, TextInput } from 'react-native';

import FormSheet from '../../src/components/FormSheet';
import OptionSheet from '../../src/components/OptionSheet';
import Sheet from '../../src/components/Sheet';
import { showToast } from '../../src/stores/toastStore';
import { pressButton, pressControl } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

const onDismiss = jest.fn();
const SHEET_PROPS = { visible: true, title: 'Album', onDismiss };
const OPTIONS = [
  { value: 'family', label: 'Family' },
  { value: 'friends', label: 'Friends' },
];

test('a hidden sheet renders nothing', async () => {
  await renderScreen(() => <Sheet {...SHEET_PROPS} visible={false} />);

  expect(screen.queryByText('Album')).toBeNull();
});

test('a sheet removes the toast that would cover it', async () => {
  showToast('Dose marked as given.');

  await renderScreen(() => <Sheet {...SHEET_PROPS} />);

  expect(screen.queryByText('Dose marked as given.')).toBeNull();
});

test('the back button dismisses an open sheet and goes no further', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(() => <Sheet {...SHEET_PROPS} />);
  const [, handleBackPress] = addEventListener.mock.calls[0];

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a sheet that the keyboard shortens scrolls to its focused input', async () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, 350, 320, 70),
  });
  await renderScreen(() => <Sheet {...SHEET_PROPS} />);

  await fireEventAsync(screen.getByText('Album'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 144, animated: false });
});

test('choosing an option reports its value and dismisses the sheet', async () => {
  const onSelect = jest.fn();
  await renderScreen(() => (
    <OptionSheet {...SHEET_PROPS} options={OPTIONS} value="family" onSelect={onSelect} />
  ));

  await pressControl('radio', 'Friends');

  expect(onSelect).toHaveBeenCalledWith('friends');
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])(
  'a form sheet with changes asks first, and %j dismisses it %i times',
  async (name, callCount) => {
    await renderScreen(() => <FormSheet {...SHEET_PROPS} isDirty />);
    await pressButton('Dismiss');

    await pressButton(name);

    expect(onDismiss).toHaveBeenCalledTimes(callCount);
  },
);
