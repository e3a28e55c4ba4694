import { useDevice } from '../../context/DeviceContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import Notice from '../Notice';

/** Offers to allow notifications, for the given `reason`. Renders nothing once they are allowed. */
const NotificationPermissionNotice = ({ reason, style }) => {
  const { links } = useDevice();
  const { status, requestPermission } = useNotificationPermission();

  if (status === 'undetermined') {
    return (
      <Notice
        icon="bell-ring-outline"
        message={reason}
        actionLabel="Turn on notifications"
        onAction={requestPermission}
        style={style}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        message="Notifications are off in your phone’s settings. You’ll still see what’s new under the bell on Home."
        actionLabel="Open Settings"
        onAction={() => links.openSettings()}
        style={style}
      />
    );
  }
  return null;
};

export default NotificationPermissionNotice;
