// The native modules that the phone's adapters need at start-up, where jest-expo has no usable mock.
import { NativeModules } from 'react-native';

// jest-expo imitates Expo Go, in which notifications and background tasks are unsupported.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

export const keychain = new Map();
export const hideSplashScreen = jest.fn();
export const registerBackgroundTask = jest.fn();

Object.assign(NativeModules, {
  Compressor: { addListener: jest.fn(), removeListeners: jest.fn() },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNShare: { getConstants: () => ({}) },
});

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

Object.assign(globalThis.expo.modules, {
  ExpoBackgroundTask: { getStatusAsync: jest.fn(), registerTaskAsync: registerBackgroundTask },
  ExpoMediaLibraryNext: { Album: jest.fn(), Asset: jest.fn(), Query: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ status: 'granted', granted: true, canAskAgain: true }),
  },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null, removeListeners: jest.fn() },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
  },
  ExpoSplashScreen: { hide: hideSplashScreen, preventAutoHideAsync: jest.fn() },
  ExpoVideo: { VideoPlayer: jest.fn() },
});

globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
