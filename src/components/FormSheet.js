import { DISCARD_CHANGES_PROMPT } from '../constants/prompts';
import { useDisclosure } from '../hooks/useDisclosure';
import ConfirmSheet from './ConfirmSheet';
import Sheet from './Sheet';

/** A `Sheet` for a form. While `isDirty` is true, it asks before it calls `onDismiss`. */
const FormSheet = ({ isDirty, onDismiss, ...sheetProps }) => {
  const discardPrompt = useDisclosure();

  const handleDiscard = () => {
    discardPrompt.close();
    onDismiss();
  };

  return (
    <>
      <Sheet
        swipeToDismiss={!isDirty}
        isContentDraggable={false}
        onDismiss={isDirty ? discardPrompt.open : onDismiss}
        {...sheetProps}
      />
      <ConfirmSheet
        {...DISCARD_CHANGES_PROMPT}
        visible={discardPrompt.visible}
        onConfirm={handleDiscard}
        onDismiss={discardPrompt.close}
      />
    </>
  );
};

export default FormSheet;
