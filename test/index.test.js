import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';

import { SESSION_STORAGE_KEY } from '../src/stores/sessionStore';
import { apiMock } from './support/apiMock';
import { buildChild, buildUser } from './support/builders/accounts';
import { buildSession } from './support/builders/auth';
import { buildTile } from './support/builders/memories';
import { buildInvitePreview } from './support/builders/sharing';
import { fillField, pressButton } from './support/interactions';
import { mockMemoryList } from './support/memoryGrid';
import { hideSplashScreen, keychain, registerBackgroundTask } from './support/nativeModules';

let Root;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://release.dandle.test';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRoot] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main');
  Root = getRoot();
});

beforeEach(() => {
  keychain.set(SESSION_STORAGE_KEY, JSON.stringify({ accessToken: 'token', user: buildUser() }));
  Linking.getInitialURL.mockResolvedValue(null);
  apiMock.onGet('/me').reply(200, buildUser());
  apiMock.onGet('/children').reply(200, { items: [buildChild()] });
  mockMemoryList([buildTile()]);
});

const findPhotoTile = () => screen.findByRole('button', { name: /^Photo, / });

test('a stored session opens Home', async () => {
  await renderAsync(<Root />);

  expect(await findPhotoTile()).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('the splash screen hides once the app is ready', async () => {
  await renderAsync(<Root />);
  await findPhotoTile();

  expect(hideSplashScreen).toHaveBeenCalled();
});

test('a first start reaches Home through sign-in', async () => {
  keychain.clear();
  apiMock.onPost('/auth/login').reply(200, buildSession());
  await renderAsync(<Root />);

  await fillField('Email', 'mum@example.com');
  await fillField('Password', 'a long password');
  await pressButton('Sign in');

  expect(await findPhotoTile()).toBeOnTheScreen();
  expect(keychain.get(SESSION_STORAGE_KEY)).toContain('new-token');
});

test('a session connects to the configured server', async () => {
  await renderAsync(<Root />);
  await findPhotoTile();

  expect(WebSocket).toHaveBeenCalledWith('wss://release.dandle.test/events');
});

test('a session registers the background task that the entry point defined', async () => {
  await renderAsync(<Root />);
  await findPhotoTile();

  expect(registerBackgroundTask).toHaveBeenCalledWith('dandle.backgroundSync', expect.anything());
});

test('the link that launched the app opens its invite', async () => {
  Linking.getInitialURL.mockResolvedValue('dandle://invite/K7M29QX0');
  apiMock.onGet('/invites/K7M29QX0').reply(200, buildInvitePreview());

  await renderAsync(<Root />);

  expect(await screen.findByText('Sam invited you to follow Leo')).toBeOnTheScreen();
});
