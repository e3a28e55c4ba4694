import { createFakeNotifications } from '../fakeNotifications';

/** Set `localStorage.notificationPermission` to 'denied' or 'undetermined' to preview that state. */
export const notifications = createFakeNotifications({
  permissionStatus: localStorage.getItem('notificationPermission') ?? 'granted',
});

window.dandleNotifications = notifications;
