import { ROLES } from '../../constants/roles';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRevokeInviteMutation } from '../../hooks/useInvites';
import { showToast } from '../../stores/toastStore';
import { formatInviteCode, formatInviteExpiry } from '../../utils/invites';
import Button from '../Button';
import ListRow from '../ListRow';
import MutationConfirmSheet from '../MutationConfirmSheet';
import Sheet from '../Sheet';
import InviteCard from './InviteCard';

/** An invite that nobody has used yet. It opens a sheet to share it again or revoke it. */
const OpenInviteRow = ({ child, invite }) => {
  const details = useDisclosure();
  const revocation = useDisclosure();
  const revokeMutation = useRevokeInviteMutation(child.id, invite.code);
  const { label, icon, tone } = ROLES[invite.role];
  const formattedCode = formatInviteCode(invite.code);

  const handleRevokePress = () => {
    details.close();
    revocation.open();
  };

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={formattedCode}
        subtitle={`${label} · until ${formatInviteExpiry(invite)}`}
        onPress={details.open}
      />
      <Sheet visible={details.visible} onDismiss={details.close} title="Not used yet">
        <InviteCard child={child} invite={invite} />
        <Button variant="dangerText" label="Revoke invite" onPress={handleRevokePress} />
      </Sheet>
      <MutationConfirmSheet
        mutation={revokeMutation}
        visible={revocation.visible}
        onDismiss={revocation.close}
        title="Revoke this invite?"
        message={`The code ${formattedCode} and its link will stop working.`}
        confirmLabel="Revoke"
        onSuccess={() => showToast('Invite revoked')}
      />
    </>
  );
};

export default OpenInviteRow;
