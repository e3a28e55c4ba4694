import { useNavigation } from '@react-navigation/native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useOrphanedDrafts } from '../../hooks/useOrphanedDrafts';
import { useSignOut } from '../../hooks/useSession';
import { useUnsentMemoryCount } from '../../hooks/useUploadQueue';
import { useCurrentUser } from '../../hooks/useUser';
import { formatUnsentMemoryCount } from '../../utils/counts';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import Notice from '../Notice';
import SectionTitle from '../SectionTitle';

const AccountSection = () => {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const signOutPrompt = useDisclosure();
  const unsentCount = useUnsentMemoryCount();
  const { draftCount } = useOrphanedDrafts();

  return (
    <>
      <SectionTitle>Account</SectionTitle>
      <ListCard>
        {draftCount > 0 && (
          <ListRow
            icon="pencil-outline"
            tone="warning"
            title="Unsent drafts"
            subtitle={`${draftCount} for an album you’re no longer in`}
            onPress={() => navigation.navigate('OrphanedDrafts')}
          />
        )}
        {!user.has_password && (
          <ListRow
            icon="email-plus-outline"
            title="Add an email"
            subtitle="In case you lose your number"
            onPress={() => navigation.navigate('AddEmail')}
          />
        )}
        {user.has_password && (
          <ListRow
            icon="email-outline"
            title="Change email"
            onPress={() => navigation.navigate('ChangeEmail')}
          />
        )}
        {user.has_password && (
          <ListRow
            icon="lock-outline"
            tone="note"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <ListRow
          icon="shield-check-outline"
          tone="success"
          title="About and privacy"
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <Button variant="secondary" icon="logout" label="Sign out" onPress={signOutPrompt.open} />
      <Button
        compact
        variant="dangerText"
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmSheet
        visible={signOutPrompt.visible}
        onDismiss={signOutPrompt.close}
        title="Sign out?"
        message="Your albums stay safe. This phone won’t get notifications or reminders until you sign in again."
        confirmLabel="Sign out of Dandle"
        destructive={false}
        onConfirm={signOut}
      >
        {unsentCount > 0 && (
          <Notice
            icon="cloud-upload-outline"
            message={`${formatUnsentMemoryCount(unsentCount)} will wait on this phone until you’re back.`}
          />
        )}
      </ConfirmSheet>
    </>
  );
};

export default AccountSection;
