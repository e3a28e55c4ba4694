import Avatar from '../../components/Avatar';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import AccountSection from '../../components/settings/AccountSection';
import AlbumSection from '../../components/settings/AlbumSection';
import NotificationSection from '../../components/settings/NotificationSection';
import UnitSection from '../../components/settings/UnitSection';
import { useNeedsEmailConfirmation } from '../../hooks/useAccount';
import { useCachedChildren } from '../../hooks/useChildren';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useCurrentUser } from '../../hooks/useUser';

const SettingsScreen = ({ navigation }) => {
  const isNarrowWindow = useIsNarrowWindow();
  const user = useCurrentUser();
  const needsEmailConfirmation = useNeedsEmailConfirmation();
  const children = useCachedChildren() ?? [];
  const isFollowerOnly = children.length > 0 && children.every(({ role }) => role !== 'parent');

  return (
    <Screen title="Settings">
      <ListCard>
        <ListRow
          left={<Avatar name={user.display_name} size={48} />}
          title={user.display_name}
          titleVariant={isNarrowWindow ? 'bodyStrong' : 'titleSmall'}
          subtitle={user.email ?? user.phone}
          subtitleLineCount={1}
          label={`${user.display_name}, edit your profile`}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListCard>
      {needsEmailConfirmation && (
        <Notice
          tone="warning"
          icon="email-alert-outline"
          title="Your email isn’t confirmed yet"
          message="Until it is, we can’t help if you forget your password."
          actionLabel="Confirm email"
          onAction={() => navigation.navigate('ConfirmEmail')}
        />
      )}
      <AlbumSection />
      <NotificationSection showVaccineSwitch={!isFollowerOnly} />
      {!isFollowerOnly && <UnitSection />}
      <AccountSection />
    </Screen>
  );
};

export default SettingsScreen;
