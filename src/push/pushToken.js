import { updateCurrentUser } from '../services/userService';
import { useSessionStore } from '../stores/sessionStore';

const INSTALLATION_ID_KEY = 'dandle.installationId';

const getInstallationId = async ({ secureStorage, crypto }) => {
  const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const installationId = crypto.createUuid();
  await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
};

/** Stores this installation's id as the user's `push_token`. */
export const storePushToken = async (device) => {
  const installationId = await getInstallationId(device);
  if (useSessionStore.getState().user?.push_token !== installationId) {
    await updateCurrentUser({ push_token: installationId });
  }
};
