import { fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const pressControl = async (role, name) =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

export const pressButton = (name) => pressControl('button', name);

export const fillField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** Sets the `DateField` named `label` to `date` (`YYYY-MM-DD`). */
export const chooseDate = async (label, date) => {
  await pressButton(new RegExp(`^${label}, `));
  await fireEventAsync(screen.getByTestId('date-picker'), 'confirm', date);
};

/** Presses "Choose from library", and makes the picker return `assets`. */
export const pickFromLibrary = async (device, assets) => {
  device.mediaPicker.pickFromLibrary.mockResolvedValueOnce(assets);
  await pressButton('Choose from library');
};

/** Scrolls the horizontal pager `testId`, whose pages are as wide as the window. */
export const swipeToPage = async (testId, pageIndex) => {
  const { width, height } = Dimensions.get('window');
  await fireEventAsync.scroll(await screen.findByTestId(testId), {
    nativeEvent: {
      contentOffset: { x: pageIndex * width, y: 0 },
      contentSize: { width: (pageIndex + 1) * width, height },
      layoutMeasurement: { width, height },
    },
  });
};
