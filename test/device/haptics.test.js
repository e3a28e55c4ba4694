import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from '../../src/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test('plays an impact in the light style', () => {
  haptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('plays the success pattern', () => {
  haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
