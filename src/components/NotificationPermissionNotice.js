import { useDevice } from '../context/DeviceContext';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import Notice from './Notice';

const DEFAULT_DENIED_MESSAGE =
  'Notifications are off in your phone’s settings. The bell on Home still shows what’s new.';

/** Offers to allow notifications, for the given `reason`. Renders nothing once they are allowed. */
const NotificationPermissionNotice = ({
  reason,
  deniedMessage = DEFAULT_DENIED_MESSAGE,
  style,
}) => {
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
        message={deniedMessage}
        actionLabel="Open Settings"
        onAction={() => links.openSettings()}
        style={style}
      />
    );
  }
  return null;
};

export default NotificationPermissionNotice;
