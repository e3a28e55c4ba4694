import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import App from '../App';
import { setApiUrl } from '../src/api/client';
import { defineBackgroundSync } from '../src/push/backgroundSync';

const DEV_API_PORT = 8000;

const isBrowser = Platform.OS === 'web';

// Each set is loaded on demand: some native modules throw on import in a browser.
const deviceAdapters = isBrowser
  ? require('./standIns').browserAdapters
  : require('../src/device').phoneAdapters;

// The API runs on the computer that serves the bundle.
const getDevServerHost = () =>
  isBrowser ? window.location.hostname : new URL(`http://${Constants.expoConfig.hostUri}`).hostname;

setApiUrl(process.env.EXPO_PUBLIC_API_URL ?? `http://${getDevServerHost()}:${DEV_API_PORT}`);
defineBackgroundSync(deviceAdapters);

const Root = () => <App deviceAdapters={deviceAdapters} />;

registerRootComponent(Root);
