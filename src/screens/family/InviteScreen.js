import { useState } from 'react';

import Button from '../../components/Button';
import StepHeading from '../../components/StepHeading';
import NotificationPermissionNotice from '../../components/inbox/NotificationPermissionNotice';
import InviteCard from '../../components/invites/InviteCard';
import RolePicker from '../../components/invites/RolePicker';
import ErrorNotice from '../../components/ErrorNotice';
import Screen from '../../components/Screen';
import { useDevice } from '../../context/DeviceContext';
import { useChild } from '../../hooks/useChildren';
import { useCreateInviteMutation } from '../../hooks/useInvites';
import { buildInviteShareContent } from '../../utils/invites';

const InviteScreen = ({ navigation, route }) => {
  const child = useChild(route.params.childId);
  const { sharing } = useDevice();
  const [role, setRole] = useState(route.params.role ?? 'family');
  const createMutation = useCreateInviteMutation(child.id);

  const handleCreatePress = () =>
    createMutation.mutate(role, {
      onSuccess: (invite) => sharing.shareText(buildInviteShareContent(invite, child)),
    });

  if (createMutation.isSuccess) {
    return (
      <Screen
        title="Your invite is ready"
        background="gradient"
        footer={<Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />}
      >
        <InviteCard child={child} invite={createMutation.data} />
        <NotificationPermissionNotice reason="Hear when they like or comment on a memory." />
        <Button
          variant="plainText"
          icon="account-plus"
          label="Invite someone else"
          onPress={createMutation.reset}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Invite"
      background="gradient"
      footer={
        <>
          <ErrorNotice error={createMutation.error} />
          <Button
            label="Create and share invite"
            loading={createMutation.isPending}
            onPress={handleCreatePress}
          />
        </>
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
