import { useNavigation } from '@react-navigation/native';

import { useDeleteMemoryMutation, useRestoreMemoryMutation } from '../../hooks/useDeletedMemories';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/getErrorMessage';
import ConfirmSheet from '../ConfirmSheet';

const DeleteMemorySheet = ({ memory, child, onDismiss }) => {
  const navigation = useNavigation();
  const restoreMutation = useRestoreMemoryMutation();

  const handleDeleted = () => {
    if (navigation.isFocused()) navigation.goBack();
    showToast('Memory deleted', {
      actionLabel: 'Undo',
      onAction: () => restoreMutation.mutate(memory.id),
    });
  };

  const { mutate, isPending, error } = useDeleteMemoryMutation(memory, handleDeleted);
  const restorer = child.role === 'parent' ? 'You' : 'A parent';

  return (
    <ConfirmSheet
      visible
      title="Delete this memory?"
      message={`It will disappear for everyone, with its likes and comments. ${restorer} can bring it back from Recently deleted for 30 days.`}
      confirmLabel="Delete"
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={mutate}
      onDismiss={onDismiss}
    />
  );
};

export default DeleteMemorySheet;
