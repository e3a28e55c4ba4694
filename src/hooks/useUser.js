import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '../api/queryClient';
import { useDevice } from '../context/DeviceContext';
import { getCurrentUser, updateCurrentUser } from '../services/userService';
import { updateSessionUser, useSessionStore } from '../stores/sessionStore';

const userKeys = { current: ['me'] };

export const refreshCurrentUser = () =>
  queryClient.invalidateQueries({ queryKey: userKeys.current });

/** Returns the signed-in user, offline too. */
export const useCurrentUser = () => useSessionStore((state) => state.user);

/** Returns a function that stores a user that the server returned. */
export const useApplyUserChange = () => {
  const device = useDevice();
  return (user) => {
    queryClient.setQueryData(userKeys.current, user);
    return updateSessionUser(device, user);
  };
};

export const useUpdateUserMutation = () =>
  useMutation({
    mutationFn: updateCurrentUser,
    onSuccess: useApplyUserChange(),
    // Mutations in one scope run in order, so the last toggle wins.
    scope: { id: 'user' },
  });

const syncUser = async (timeZone) => {
  const user = await getCurrentUser();
  return timeZone && user.time_zone !== timeZone
    ? updateCurrentUser({ time_zone: timeZone })
    : user;
};

/** Refreshes the user and sends the phone's time zone, at start, on foreground and on reconnect. */
export const useUserSync = () => {
  const device = useDevice();
  const { data: user } = useQuery({
    queryKey: userKeys.current,
    queryFn: () => syncUser(device.locale.getTimeZone()),
    staleTime: 0,
  });

  useEffect(() => {
    if (user) {
      updateSessionUser(device, user);
    }
  }, [device, user]);
};
