import { crypto } from '../../src/device/crypto';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

test('returns a new UUID on each call', () => {
  expect(crypto.createUuid()).not.toBe(crypto.createUuid());
});
