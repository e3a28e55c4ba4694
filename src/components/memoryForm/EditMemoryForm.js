import { useDisclosure } from '../../hooks/useDisclosure';
import { useEditMemoryForm } from '../../hooks/useEditMemoryForm';
import { useToday } from '../../hooks/useToday';
import { formatItemCounts, formatSaveLabel } from '../../utils/uploadMessages';
import ConfirmSheet from '../ConfirmSheet';
import DateField from '../DateField';
import ListCard from '../ListCard';
import Notice from '../Notice';
import AlbumRow from './AlbumRow';
import DraftNotices from './DraftNotices';
import DraftScreen from './DraftScreen';
import ItemsField from './ItemsField';
import StoryField from './StoryField';
import VisibilityRow from './VisibilityRow';

const EditMemoryForm = ({ title, memory, child, onSaved }) => {
  const today = useToday();
  const removalSheet = useDisclosure();
  const form = useEditMemoryForm({ memory, child, onSaved });
  const { values, errors, removedMedia, changeField } = form;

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
    <DraftScreen
      form={form}
      title={title}
      saveLabel={
        form.draft.changes.visibility ? formatSaveLabel(values.visibility) : 'Save changes'
      }
      validationMessage={errors.items ?? errors.visibility ?? errors.conflict}
      onSave={handleSave}
    >
      <DraftNotices form={form} />
      {memory.type !== 'note' && (
        <ItemsField
          type={memory.type}
          items={values.items}
          itemCount={form.itemCount}
          canAdd={child.can_add}
          onPick={form.pickItems}
          onRemove={form.removeItem}
        />
      )}
      {errors.conflict && (
        <Notice
          tone="warning"
          icon="account-edit-outline"
          title="Saved while you were writing"
          message={`“${memory.story}”`}
          actionLabel="Keep both"
          onAction={form.mergeStories}
        />
      )}
      <StoryField
        type={memory.type}
        value={values.story}
        error={errors.story}
        onChangeText={(story) => changeField('story', story)}
      />
      <ListCard>
        <DateField
          variant="row"
          label="Date"
          value={values.taken_on}
          maximumDate={today}
          onChange={(date) => changeField('taken_on', date)}
        />
        <AlbumRow
          child={child}
          value={values.album_id}
          onChange={(albumId) => changeField('album_id', albumId)}
        />
        <VisibilityRow
          albumChildren={[child]}
          value={values.visibility}
          onChange={(visibility) => changeField('visibility', visibility)}
        />
      </ListCard>
      <ConfirmSheet
        visible={removalSheet.visible}
        onDismiss={removalSheet.close}
        title={`Remove ${formatItemCounts(removedMedia)}?`}
        message="What you took out of this memory will be gone for everyone. This can’t be undone."
        confirmLabel="Remove and save"
        onConfirm={handleRemovalConfirm}
      />
    </DraftScreen>
  );
};

export default EditMemoryForm;
