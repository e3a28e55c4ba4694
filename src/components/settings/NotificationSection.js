import { useDevice } from '../../context/DeviceContext';
import { useUserSetting } from '../../hooks/useAccount';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import ListCard from '../ListCard';
import Notice from '../Notice';
import SectionTitle from '../SectionTitle';
import SwitchRow from '../SwitchRow';

const NotificationSwitch = ({ fieldName, ...rowProps }) => {
  const [isEnabled, setIsEnabled] = useUserSetting(fieldName);

  return <SwitchRow value={isEnabled} onValueChange={setIsEnabled} {...rowProps} />;
};

const NotificationSection = () => {
  const { links } = useDevice();
  const { status, requestPermission } = useNotificationPermission();

  return (
    <>
      <SectionTitle>Notifications</SectionTitle>
      {status === 'denied' && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title="Notifications are off for Dandle"
          message="Turn them on in your phone’s settings to get alerts. The bell on Home still shows what’s new."
          actionLabel="Open Settings"
          onAction={() => links.openSettings()}
        />
      )}
      {status === 'undetermined' && (
        <Notice
          icon="bell-outline"
          message="Dandle needs your permission before it can alert you."
          actionLabel="Allow notifications"
          onAction={requestPermission}
        />
      )}
      <ListCard>
        <NotificationSwitch
          fieldName="notify_new_memory"
          icon="image-outline"
          title="New memories"
        />
        <NotificationSwitch
          fieldName="notify_social"
          icon="heart-outline"
          tone="accent"
          title="Comments and likes"
        />
        <NotificationSwitch
          fieldName="notify_vaccine"
          icon="needle"
          tone="success"
          title="Vaccination reminders"
        />
      </ListCard>
    </>
  );
};

export default NotificationSection;
