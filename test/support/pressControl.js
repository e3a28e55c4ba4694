import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the control with this accessible `name`, then presses it. */
export const pressControl = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
