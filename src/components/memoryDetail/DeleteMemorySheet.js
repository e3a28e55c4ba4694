import { useNavigation } from '@react-navigation/native';

import { useDeleteMemoryMutation, useRestoreMemoryMutation } from '../../hooks/useDeletedMemories';
import { showToast } from '../../stores/toastStore';
import MutationConfirmSheet from '../MutationConfirmSheet';

const DeleteMemorySheet = ({ memory, child, onDismiss }) => {
  const navigation = useNavigation();
  const restoreMutation = useRestoreMemoryMutation();

  const handleDeleted = () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showToast('Memory deleted', {
      actionLabel: 'Undo',
      onAction: () => restoreMutation.mutate(memory.id),
    });
  };

  const deleteMutation = useDeleteMemoryMutation(memory, handleDeleted);
  const restorer = child.role === 'parent' ? 'You' : 'A parent';

  return (
    <MutationConfirmSheet
      mutation={deleteMutation}
      visible
      title="Delete this memory?"
      message={`It will disappear for everyone, with its likes and comments. ${restorer} can bring it back from Recently deleted for 30 days.`}
      confirmLabel="Delete"
      onDismiss={onDismiss}
    />
  );
};

export default DeleteMemorySheet;
