import { renderAsync } from '@testing-library/react-native';

import App from '../../App';
import { SESSION_STORAGE_KEY } from '../../src/stores/sessionStore';
import { apiMock } from './apiMock';
import { buildChild, buildUser } from './builders/accounts';
import { createFakeDevice } from './fakes';

/**
 * Starts the whole app with a stored session of `user` (null for none).
 * A test file uses either this module or renderScreen.js, which replaces the navigator.
 */
export const renderApp = async ({
  user = buildUser(),
  children = [buildChild()],
  device = createFakeDevice(),
} = {}) => {
  if (user) {
    const session = JSON.stringify({ accessToken: 'test-token', user });
    await device.secureStorage.setItem(SESSION_STORAGE_KEY, session);
    apiMock.onGet('/me').reply(200, user);
  }
  apiMock.onGet('/children').reply(200, { items: children });
  await renderAsync(<App deviceAdapters={device} />);
  return { device };
};
