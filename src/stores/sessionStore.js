import { create } from 'zustand';

import { setAccessToken } from '../api/client';
import { clearQueryCache, restoreQueryCache } from '../api/queryPersistence';
import { waitForPersistedStores } from './createPersistedStore';

export const SESSION_STORAGE_KEY = 'dandle.session';

/** `status` is 'restoring', 'signedOut' or 'signedIn'. `isExpired` is true after a 401. */
export const useSessionStore = create(() => ({
  status: 'restoring',
  accessToken: null,
  user: null,
  isExpired: false,
}));

const writeSession = (device, session) =>
  device.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));

const readSession = async (device) => {
  try {
    return JSON.parse(await device.secureStorage.getItem(SESSION_STORAGE_KEY));
  } catch {
    // Android cannot decrypt the value after its keystore key is invalidated. Sign-in replaces it.
    return null;
  }
};

const activateSession = async ({ accessToken, user }) => {
  await restoreQueryCache(user.id);
  setAccessToken(accessToken);
  useSessionStore.setState({ status: 'signedIn', accessToken, user, isExpired: false });
};

/** Loads the persisted stores and the stored session, without a request. Later calls do nothing. */
export const restoreSession = async (device) => {
  const [session] = await Promise.all([readSession(device), waitForPersistedStores()]);
  if (useSessionStore.getState().status !== 'restoring') {
    return;
  }
  if (session) {
    await activateSession(session);
  } else {
    useSessionStore.setState({ status: 'signedOut' });
  }
};

/** Starts a session from the response to a sign-up or sign-in request. */
export const startSession = async (device, { access_token: accessToken, user }) => {
  // A request of the previous session can write to the cache after that session has ended.
  await clearQueryCache();
  await writeSession(device, { accessToken, user });
  await activateSession({ accessToken, user });
};

export const updateSessionUser = async (device, user) => {
  const { accessToken, user: currentUser } = useSessionStore.getState();
  if (currentUser?.id === user.id) {
    useSessionStore.setState({ user });
    await writeSession(device, { accessToken, user });
  }
};

/** Removes the session, cached server data, images and notifications. Drafts and the queue stay. */
export const endSession = async (device, { isExpired = false } = {}) => {
  setAccessToken(null);
  useSessionStore.setState({ status: 'signedOut', accessToken: null, user: null, isExpired });
  await Promise.all([
    device.secureStorage.removeItem(SESSION_STORAGE_KEY),
    clearQueryCache(),
    device.imageCache.clear(),
    // A scrapbook stays in the cache after sharing, because the receiving app reads it later.
    device.files.deleteCachedFiles('.pdf'),
    device.notifications.clearNotifications(),
  ]);
};
