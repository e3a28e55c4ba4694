import { useDisclosure } from '../../hooks/useDisclosure';
import { useEditMemoryForm } from '../../hooks/useEditMemoryForm';
import { formatItemCounts, formatSaveLabel } from '../../utils/uploadMessages';
import ConfirmSheet from '../ConfirmSheet';
import Notice from '../Notice';
import EditFields from './EditFields';
import EditScreenFrame from './EditScreenFrame';

const EditMemoryForm = ({ title, memory, child, onSaved }) => {
  const removalSheet = useDisclosure();
  const form = useEditMemoryForm({ memory, child, onSaved });
  const { values, errors, removedMedia } = form;

  const handleSave = () => {
    if (Object.keys(errors).length > 0) {
      return;
    }
    if (removedMedia.length > 0) {
      removalSheet.open();
    } else {
      form.submitDraft();
    }
  };

  const handleRemovalConfirm = () => {
    removalSheet.close();
    form.submitDraft();
  };

  return (
    <EditScreenFrame
      form={form}
      title={title}
      saveLabel={
        form.draft.changes.visibility ? formatSaveLabel(values.visibility) : 'Save changes'
      }
      onSave={handleSave}
    >
      <EditFields form={form}>
        {errors.conflict && (
          <Notice
            tone="warning"
            icon="account-edit-outline"
            title="Someone changed this while you were writing"
            message={`“${memory.story}”`}
            actionLabel="Keep both"
            onAction={form.mergeStories}
          />
        )}
      </EditFields>
      <ConfirmSheet
        visible={removalSheet.visible}
        onDismiss={removalSheet.close}
        title={`Remove ${formatItemCounts(removedMedia)}?`}
        message="What you took out of this memory will be gone for everyone. This can’t be undone."
        confirmLabel="Remove and save"
        onConfirm={handleRemovalConfirm}
      />
    </EditScreenFrame>
  );
};

export default EditMemoryForm;
