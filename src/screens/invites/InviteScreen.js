import { useState } from 'react';

import Button from '../../components/Button';
import ChildAvatar from '../../components/ChildAvatar';
import InviteCard from '../../components/invites/InviteCard';
import RolePicker from '../../components/invites/RolePicker';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import NotificationPermissionNotice from '../../components/NotificationPermissionNotice';
import Screen from '../../components/Screen';
import StepHeading from '../../components/StepHeading';
import SubmitButton from '../../components/SubmitButton';
import { useDevice } from '../../context/DeviceContext';
import { useCachedChildren, useChild } from '../../hooks/useChildren';
import { useCreateInviteMutation } from '../../hooks/useInvites';
import { buildInviteShareContent } from '../../utils/invites';

const DEFAULT_ROLE = 'family';

const InviteScreen = ({ navigation, route }) => {
  const child = useChild(route.params.childId);
  const siblings = useCachedChildren().filter(
    (other) => other.role === 'parent' && other.id !== child.id,
  );
  const { sharing } = useDevice();
  const [role, setRole] = useState(route.params.role ?? DEFAULT_ROLE);
  const createMutation = useCreateInviteMutation(child.id);

  const handleCreatePress = () =>
    createMutation.mutate(role, {
      onSuccess: (invite) => sharing.shareText(buildInviteShareContent(invite, child)),
    });

  const handleInviteAnotherPress = () => {
    // Friends are often invited in a row, but parent rights must never carry over unnoticed.
    if (role === 'parent') {
      setRole(DEFAULT_ROLE);
    }
    createMutation.reset();
  };

  if (createMutation.isSuccess) {
    return (
      <Screen
        title="Your invite is ready"
        background="gradient"
        footer={<Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />}
      >
        <InviteCard child={child} invite={createMutation.data} />
        {siblings.length > 0 && (
          <ListCard>
            {siblings.map((sibling) => (
              <ListRow
                key={sibling.id}
                left={<ChildAvatar child={sibling} />}
                title={`Share ${sibling.name}’s album too`}
                subtitle="Each child has their own invite"
                onPress={() => navigation.replace('Invite', { childId: sibling.id, role })}
              />
            ))}
          </ListCard>
        )}
        <NotificationPermissionNotice reason="Hear when they like or comment on a memory." />
        <Button
          variant="plainText"
          icon="account-plus"
          label="Invite someone else"
          onPress={handleInviteAnotherPress}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Invite"
      background="gradient"
      footer={
        <SubmitButton
          label="Create and share invite"
          mutation={createMutation}
          onPress={handleCreatePress}
        />
      }
    >
      <StepHeading
        illustration="invite"
        title="Who’s it for?"
        message={`You’ll get a link and a code that let one person into ${child.name}’s album.`}
      />
      <RolePicker value={role} onChange={setRole} />
    </Screen>
  );
};

export default InviteScreen;
