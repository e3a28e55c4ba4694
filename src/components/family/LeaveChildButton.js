import { useNavigation } from '@react-navigation/native';

import { ROLES } from '../../constants/roles';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLeaveChildMutation } from '../../hooks/useMemberships';
import { showToast } from '../../stores/toastStore';
import Button from '../Button';
import MutationConfirmSheet from '../MutationConfirmSheet';
import OptionSheet from '../OptionSheet';

/** Lets a parent leave `child`. The last parent is offered the two alternatives instead. */
const LeaveChildButton = ({ child, isLastParent }) => {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const leaveMutation = useLeaveChildMutation(child);

  const lastParentOptions = [
    {
      label: 'Invite a co-parent',
      icon: ROLES.parent.icon,
      tone: ROLES.parent.tone,
      onPress: () => navigation.navigate('Invite', { childId: child.id, role: 'parent' }),
    },
    {
      label: `Delete ${child.name}’s album`,
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => navigation.navigate('DeleteChild', { childId: child.id }),
    },
  ];

  return (
    <>
      <Button compact variant="dangerText" label="Leave this album" onPress={sheet.open} />
      {isLastParent ? (
        <OptionSheet
          visible={sheet.visible}
          onDismiss={sheet.close}
          title="You’re the only parent here"
          subtitle={`${child.name}’s album needs someone to look after it, so you can’t leave yet.`}
          options={lastParentOptions}
        />
      ) : (
        <MutationConfirmSheet
          mutation={leaveMutation}
          visible={sheet.visible}
          onDismiss={sheet.close}
          title={`Leave ${child.name}’s album?`}
          message="You’ll lose access to every memory and the baby book, including what you added. You’ll need a new invite to come back."
          confirmLabel="Leave"
          onSuccess={() => showToast(`You left ${child.name}’s album`)}
        />
      )}
    </>
  );
};

export default LeaveChildButton;
