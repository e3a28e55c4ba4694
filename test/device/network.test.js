import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { network } from '../../src/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

// Read on import, before Jest clears the recorded calls.
const [configuration] = configure.mock.lastCall;
const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

test('disables the reachability requests to a third party', () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  addEventListener.mockImplementation((handleState) => handleState({ isConnected }));

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('reads the connection again when the app returns to the foreground', () => {
  handleAppStateChange('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
