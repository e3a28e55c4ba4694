import ConfirmSheet from '../ConfirmSheet';

const DiscardSheet = ({ title = 'Discard this draft?', visible, onDismiss, onDiscard }) => {
  const handleConfirm = () => {
    onDismiss();
    onDiscard();
  };

  return (
    <ConfirmSheet
      visible={visible}
      onDismiss={onDismiss}
      title={title}
      message="What you wrote will be lost, along with anything you took with the camera in Dandle. Photos and videos from your library stay there."
      confirmLabel="Discard"
      cancelLabel="Keep it"
      onConfirm={handleConfirm}
    />
  );
};

export default DiscardSheet;
