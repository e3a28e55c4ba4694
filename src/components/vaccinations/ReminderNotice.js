import { useDevice } from '../../context/DeviceContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useCurrentUser, useUpdateUserMutation } from '../../hooks/useUser';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/getErrorMessage';
import Notice from '../Notice';

/** Explains why this phone shows no reminders, if that is the case. */
const ReminderNotice = () => {
  const { links } = useDevice();
  const user = useCurrentUser();
  const updateUserMutation = useUpdateUserMutation();
  const { status, requestPermission } = useNotificationPermission();

  const handleTurnOn = () =>
    updateUserMutation.mutate(
      { notify_vaccine: true },
      { onError: (error) => showToast(getErrorMessage(error)) },
    );

  if (!user.notify_vaccine) {
    return (
      <Notice
        icon="bell-off-outline"
        message="You’ve turned vaccination reminders off."
        actionLabel="Turn on reminders"
        onAction={handleTurnOn}
      />
    );
  }
  if (status === 'undetermined') {
    return (
      <Notice
        icon="bell-outline"
        message="Dandle can remind you at 09:00 before each dose is due."
        actionLabel="Allow notifications"
        onAction={() => requestPermission()}
      />
    );
  }
  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        message="Notifications are off for Dandle, so this phone can’t remind you. The badges here still show what’s due."
        actionLabel="Open Settings"
        onAction={() => links.openSettings()}
      />
    );
  }
  return null;
};

export default ReminderNotice;
