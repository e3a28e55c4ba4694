import { useDisclosure } from '../../hooks/useDisclosure';
import { useDeleteAnswerMutation } from '../../hooks/useRecordBook';
import { getErrorMessage } from '../../utils/getErrorMessage';
import ConfirmSheet from '../ConfirmSheet';
import OptionSheet from '../OptionSheet';
import RoundIconButton from '../RoundIconButton';

/** The header button that discards the draft or deletes the saved `answer`, after confirmation. */
const AnswerMenu = ({ answer, hasDraft, onDiscard, onDeleted }) => {
  const menu = useDisclosure();
  const discardSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const deleteMutation = useDeleteAnswerMutation();

  const options = [
    hasDraft && {
      value: 'discard',
      label: 'Discard draft',
      icon: 'undo',
      onPress: discardSheet.open,
    },
    answer && {
      value: 'delete',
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

  const handleDeleted = () => {
    deleteSheet.close();
    onDeleted();
  };

  const handleDeleteDismiss = () => {
    deleteSheet.close();
    deleteMutation.reset();
  };

  return (
    <>
      {options.length > 0 && (
        <RoundIconButton icon="dots-horizontal" label="More options" onPress={menu.open} />
      )}
      <OptionSheet
        visible={menu.visible}
        onDismiss={menu.close}
        title="This answer"
        options={options}
      />
      <ConfirmSheet
        visible={discardSheet.visible}
        onDismiss={discardSheet.close}
        title="Discard your draft?"
        message="The changes you haven’t saved will be lost."
        confirmLabel="Discard"
        onConfirm={handleDiscard}
      />
      <ConfirmSheet
        visible={deleteSheet.visible}
        onDismiss={handleDeleteDismiss}
        title="Delete this answer?"
        message="Its words, date and photo will be removed from the scrapbook for good."
        confirmLabel="Delete"
        loading={deleteMutation.isPending}
        error={deleteMutation.error && getErrorMessage(deleteMutation.error)}
        onConfirm={() => deleteMutation.mutate(answer, { onSuccess: handleDeleted })}
      />
    </>
  );
};

export default AnswerMenu;
