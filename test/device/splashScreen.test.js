import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { splashScreen } from '../../src/device/splashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

// Read on import, before Jest clears the recorded calls.
const preventAutoHideCallCount = preventAutoHideAsync.mock.calls.length;

test('prevents automatic hiding on import', () => {
  expect(preventAutoHideCallCount).toBe(1);
});

test('hides the splash screen on request', () => {
  splashScreen.hide();

  expect(hide).toHaveBeenCalledTimes(1);
});
