import ConfirmSheet from '../ConfirmSheet';

/** Confirms the removal of `form.itemToDelete`, an item that exists only in the draft. */
const DeleteCameraItemSheet = ({ form: { itemToDelete, removeItems, closeItemPrompt } }) => {
  const handleConfirm = () => {
    closeItemPrompt();
    removeItems([itemToDelete]);
  };

  return (
    <ConfirmSheet
      visible={itemToDelete !== null}
      onDismiss={closeItemPrompt}
      title={itemToDelete?.kind === 'video' ? 'Delete this video?' : 'Delete this photo?'}
      message="You took it here in Dandle, so it isn’t in your library. This can’t be undone."
      confirmLabel="Delete it"
      cancelLabel="Keep it"
      onConfirm={handleConfirm}
    />
  );
};

export default DeleteCameraItemSheet;
