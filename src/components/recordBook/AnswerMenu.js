import { useDisclosure } from '../../hooks/useDisclosure';
import { useDeleteAnswerMutation } from '../../hooks/useRecordBook';
import ConfirmSheet from '../ConfirmSheet';
import MenuButton from '../MenuButton';
import MutationConfirmSheet from '../MutationConfirmSheet';

/** The header button that discards the draft or deletes the saved `answer`, after confirmation. */
const AnswerMenu = ({ answer, hasDraft, onDiscard, onDeleted }) => {
  const discardSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const deleteMutation = useDeleteAnswerMutation();

  const options = [
    hasDraft && {
      label: 'Discard draft',
      icon: 'undo',
      onPress: discardSheet.open,
    },
    answer && {
      label: 'Delete answer',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: deleteSheet.open,
    },
  ].filter(Boolean);

  const handleDiscard = () => {
    discardSheet.close();
    onDiscard();
  };

  return (
    <>
      <MenuButton label="More options" title="This answer" options={options} />
      <ConfirmSheet
        visible={discardSheet.visible}
        onDismiss={discardSheet.close}
        title="Discard your draft?"
        message="The changes you haven’t saved will be lost."
        confirmLabel="Discard"
        onConfirm={handleDiscard}
      />
      <MutationConfirmSheet
        mutation={deleteMutation}
        variables={answer}
        visible={deleteSheet.visible}
        onDismiss={deleteSheet.close}
        title="Delete this answer?"
        message="Its words, date and photo will be removed from the scrapbook for good."
        confirmLabel="Delete"
        onSuccess={onDeleted}
      />
    </>
  );
};

export default AnswerMenu;
