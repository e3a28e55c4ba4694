import { createFakeNotifications } from '../fakeNotifications';
import { getPermissionStatus } from './permissions';

export const notifications = createFakeNotifications({
  permissionStatus: getPermissionStatus('notifications'),
});

window.dandleNotifications = notifications;
