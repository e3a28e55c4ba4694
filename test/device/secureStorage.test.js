import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from '../../src/device/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('stores a value that a background task can read on a locked phone', async () => {
  await secureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 1 });
});
