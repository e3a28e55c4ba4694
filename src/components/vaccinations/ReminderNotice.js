import { useCurrentUser, useUpdateUserMutation } from '../../hooks/useUser';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import NotificationPermissionNotice from '../NotificationPermissionNotice';

/** Explains why this phone shows no reminders, if that is the case. */
const ReminderNotice = () => {
  const user = useCurrentUser();
  const updateUserMutation = useUpdateUserMutation();

  return user.notify_vaccine ? (
    <NotificationPermissionNotice
      reason="Dandle can remind you at 09:00 before each dose is due."
      deniedMessage="Notifications are off for Dandle, so this phone can’t remind you. The badges here still show what’s due."
    />
  ) : (
    <>
      <Notice
        icon="bell-off-outline"
        message="You’ve turned vaccination reminders off."
        actionLabel="Turn on reminders"
        onAction={() => updateUserMutation.mutate({ notify_vaccine: true })}
      />
      <ErrorNotice error={updateUserMutation.error} />
    </>
  );
};

export default ReminderNotice;
