import { useEffect } from 'react';

import { subscribeToApiErrors } from '../api/client';
import { useDevice } from '../context/DeviceContext';
import { revokeSession } from '../services/authService';
import { endSession, useSessionStore } from '../stores/sessionStore';

/** Returns a function that signs out at once, offline too, and revokes the session if it can. */
export const useSignOut = () => {
  const device = useDevice();
  return () =>
    Promise.allSettled([revokeSession(useSessionStore.getState().accessToken), endSession(device)]);
};

/** Ends the session when the server answers 401. */
export const useSessionExpiry = () => {
  const device = useDevice();

  useEffect(
    () =>
      subscribeToApiErrors((error) => {
        if (error.status === 401) {
          endSession(device, { isExpired: true });
        }
      }),
    [device],
  );
};
