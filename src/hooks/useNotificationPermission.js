import { useQuery } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { useDevice } from '../context/DeviceContext';

const PERMISSION_KEY = ['notification-permission'];

/** `status` is 'granted', 'denied' or 'undetermined', and undefined while it loads. */
export const useNotificationPermission = () => {
  const { notifications } = useDevice();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermissionStatus(),
    // The user can change the permission in the system settings while the app is in the background.
    refetchOnWindowFocus: 'always',
  });

  const requestPermission = async () =>
    queryClient.setQueryData(PERMISSION_KEY, await notifications.requestPermission());

  return { status, requestPermission };
};
