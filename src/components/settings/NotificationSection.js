import { useUserSetting } from '../../hooks/useAccount';
import ListCard from '../ListCard';
import NotificationPermissionNotice from '../NotificationPermissionNotice';
import SectionTitle from '../SectionTitle';
import SwitchRow from '../SwitchRow';

const NotificationSwitch = ({ fieldName, ...rowProps }) => {
  const [isEnabled, setIsEnabled] = useUserSetting(fieldName);

  return <SwitchRow value={isEnabled} onValueChange={setIsEnabled} {...rowProps} />;
};

const NotificationSection = ({ showVaccineSwitch }) => (
  <>
    <SectionTitle>Notifications</SectionTitle>
    <NotificationPermissionNotice reason="Dandle needs your permission before it can alert you." />
    <ListCard>
      <NotificationSwitch fieldName="notify_new_memory" icon="image-outline" title="New memories" />
      <NotificationSwitch
        fieldName="notify_social"
        icon="heart-outline"
        tone="accent"
        title="Comments and likes"
      />
      {showVaccineSwitch && (
        <NotificationSwitch
          fieldName="notify_vaccine"
          icon="needle"
          tone="success"
          title="Vaccination reminders"
        />
      )}
    </ListCard>
  </>
);

export default NotificationSection;
