import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { createMediaFakes } from './media';
import { createNotificationFakes } from './notifications';
import { createFakePrinter } from './printer';

/** Choose a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', '2024-05-10')`. */
const FakeDatePicker = ({ visible, ...props }) =>
  visible && <View testID="date-picker" {...props} />;

const createFakeSecureStorage = () => {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
};

export const createFakeNetwork = ({ isOnline = true } = {}) => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline: (value) => listeners.forEach((listener) => listener(value)),
  };
};

export const createFakeLinks = ({ initialUrl = null } = {}) => {
  const listeners = new Set();
  return {
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    getInitialUrl: async () => initialUrl,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
};

/** Returns a fake of each adapter in src/device. `overrides` replaces whole adapters. */
export const createFakeDevice = (overrides = {}) => ({
  clipboard: { copyText: jest.fn(async () => {}) },
  crypto: { createUuid: () => randomUUID() },
  DatePicker: FakeDatePicker,
  haptics: { playLightImpact: jest.fn(), playSuccess: jest.fn() },
  imageCache: { clear: jest.fn(async () => {}) },
  links: createFakeLinks(),
  locale: { getTimeZone: () => 'Europe/London', getRegionCode: () => 'GB' },
  network: createFakeNetwork(),
  printer: createFakePrinter(),
  secureStorage: createFakeSecureStorage(),
  sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
  splashScreen: { hide: jest.fn() },
  ...createMediaFakes(),
  ...createNotificationFakes(),
  ...overrides,
});
