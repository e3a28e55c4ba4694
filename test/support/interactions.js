import { fireEventAsync, screen } from '@testing-library/react-native';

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
