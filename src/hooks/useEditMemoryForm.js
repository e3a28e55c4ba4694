import { MAX_ITEMS_PER_MEMORY } from '../constants/media';
import { getDraftErrors } from '../schemas/memoryDraftSchema';
import { FORM_KEYS } from '../uploads/drafts';
import { buildAppendTemplate } from '../uploads/entryTemplates';
import {
  exposesReplacedItem,
  getReplacedMediaId,
  listKeptMedia,
  sendMemoryChanges,
} from '../uploads/memoryEdit';
import { applyMemoryChange } from './memoryCache';
import { useDraftForm } from './useDraftForm';
import { useQueuedItemCount, useUploadQueue } from './useUploadQueue';

/**
 * The draft form of Edit Memory. The draft holds only what the user changed, so saving it never
 * undoes another parent's edit of a different field.
 */
export const useEditMemoryForm = ({ memory, child, onSaved }) => {
  const queue = useUploadQueue();
  const queuedItemCount = useQueuedItemCount(memory.id);
  const formKey = FORM_KEYS.edit(memory.id);

  const submit = async (draft) => {
    const replacedMediaId = getReplacedMediaId(memory, draft);
    const editedMemory = await sendMemoryChanges(memory, draft);
    if (draft.items.length > 0) {
      await queue.submitDraft(formKey, (storedDraft) => [
        buildAppendTemplate(storedDraft, {
          memory: editedMemory,
          childName: child.name,
          replacedMediaId,
        }),
      ]);
    } else {
      await queue.discardDraft(formKey);
    }
    applyMemoryChange(editedMemory);
  };

  const form = useDraftForm({
    formKey,
    defaults: { memoryId: memory.id, changes: {}, removedMediaIds: [], items: [] },
    submit,
    onSaved,
  });

  const { draft } = form;
  const keptMedia = listKeptMedia(memory, draft);
  const values = { ...memory, ...draft.changes, items: [...keptMedia, ...draft.items] };
  const errors = getDraftErrors(values);
  if (exposesReplacedItem(memory, draft)) {
    errors.visibility =
      'Save the new photos first, then share this with more people once they’ve uploaded.';
  }

  const changeField = (name, value) => {
    const changes = { ...draft.changes, [name]: value };
    if (value === memory[name]) delete changes[name];
    form.updateDraft({ changes });
  };

  const removeItem = (item) => {
    if (keptMedia.includes(item)) {
      form.updateDraft({ removedMediaIds: [...draft.removedMediaIds, item.id] });
    } else {
      form.removeItems([item]);
    }
  };

  return {
    ...form,
    values,
    errors,
    itemCount: values.items.length + queuedItemCount,
    removedMedia: memory.media.filter((item) => draft.removedMediaIds.includes(item.id)),
    changeField,
    removeItem,
    pickItems: (mediaSource) =>
      form.pickItems(mediaSource, MAX_ITEMS_PER_MEMORY - keptMedia.length - queuedItemCount),
  };
};
