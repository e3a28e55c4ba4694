import { getAuthorizationHeader } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import {
  endSession,
  restoreSession,
  SESSION_STORAGE_KEY,
  startSession,
  updateSessionUser,
  useSessionStore,
} from '../../src/stores/sessionStore';
import { buildUser } from '../support/builders/accounts';
import { createFakeDevice } from '../support/fakes';

const createSignedInDevice = async () => {
  const device = createFakeDevice();
  await startSession(device, { access_token: 'token-1', user: buildUser() });
  return device;
};

const restartApp = (device) => {
  useSessionStore.setState(useSessionStore.getInitialState());
  return restoreSession(device);
};

test('a session survives a restart', async () => {
  const device = await createSignedInDevice();

  await restartApp(device);

  expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', accessToken: 'token-1' });
});

test('an unreadable stored session leads to sign-in', async () => {
  const device = createFakeDevice({
    secureStorage: { getItem: () => Promise.reject(new Error('Decryption failed')) },
  });

  await restartApp(device);

  expect(useSessionStore.getState().status).toBe('signedOut');
});

describe('endSession', () => {
  test('removes the token from later requests', async () => {
    await endSession(await createSignedInDevice());

    expect(getAuthorizationHeader()).toBeNull();
  });

  test('clears cached server data', async () => {
    const device = await createSignedInDevice();
    queryClient.setQueryData(['children'], ['Mia']);

    await endSession(device);

    expect(queryClient.getQueryData(['children'])).toBeUndefined();
  });

  test('clears cached images', async () => {
    const device = await createSignedInDevice();

    await endSession(device);

    expect(device.imageCache.clear).toHaveBeenCalled();
  });

  test('deletes exported scrapbooks', async () => {
    const device = await createSignedInDevice();

    await endSession(device);

    expect(device.files.deleteCachedFiles).toHaveBeenCalledWith('.pdf');
  });

  test('is not undone by a late response with the user', async () => {
    const device = await createSignedInDevice();
    await endSession(device);

    await updateSessionUser(device, buildUser());

    expect(await device.secureStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
  });
});
