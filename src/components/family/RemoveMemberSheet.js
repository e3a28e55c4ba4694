import { useRemoveMemberMutation } from '../../hooks/useMemberships';
import { showToast } from '../../stores/toastStore';
import MutationConfirmSheet from '../MutationConfirmSheet';

const RemoveMemberSheet = ({ child, membership, visible, onDismiss }) => {
  const removeMutation = useRemoveMemberMutation(child.id, membership.id);
  const name = membership.display_name;

  return (
    <MutationConfirmSheet
      mutation={removeMutation}
      visible={visible}
      onDismiss={onDismiss}
      title={`Remove ${name}?`}
      message={`${name} will lose access to ${child.name}’s album straight away. Their comments and the memories they added will stay.`}
      confirmLabel="Remove from album"
      onSuccess={() => showToast(`${name} was removed`)}
    />
  );
};

export default RemoveMemberSheet;
