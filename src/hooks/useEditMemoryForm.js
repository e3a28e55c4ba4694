import { MAX_ITEMS_PER_MEMORY } from '../constants/media';
import { showToast } from '../stores/toastStore';
import { FORM_KEYS } from '../uploads/drafts';
import { buildAppendTemplate } from '../uploads/entryTemplates';
import {
  exposesReplacedItem,
  getReplacedMediaId,
  hasStoryConflict,
  listKeptMedia,
  sendMemoryChanges,
} from '../uploads/memoryEdit';
import { mergeTexts } from '../utils/text';
import { applyMemoryChange } from './memoryCache';
import { useDraftForm } from './useDraftForm';
import { useMemoryFields } from './useMemoryFields';
import { useQueuedItemCount, useUploadQueue } from './useUploadQueue';

const isStoryChangedError = (error) => error?.code === 'story_changed';

// With the server's story in the cache, the form shows the conflict as it does after a live update.
const sendChangesAndCacheConflict = async (memory, draft) => {
  try {
    return await sendMemoryChanges(memory, draft);
  } catch (error) {
    if (isStoryChangedError(error)) {
      applyMemoryChange(error.body.current_memory, memory.child_id);
    }
    throw error;
  }
};

/**
 * The draft form of Edit Memory. The draft holds only what the user changed, so saving it never
 * undoes another parent's edit of a different field.
 */
export const useEditMemoryForm = ({ memory, child, onSaved }) => {
  const queue = useUploadQueue();
  const queuedItemCount = useQueuedItemCount(memory.id);
  const formKey = FORM_KEYS.edit(memory.id);

  const handleSubmit = async (draft) => {
    const replacedMediaId = getReplacedMediaId(memory, draft);
    const childName = draft.childName ?? child.name;
    const editedMemory = await sendChangesAndCacheConflict(memory, draft);
    if (draft.items.length > 0) {
      await queue.submitDraft(formKey, (storedDraft) => [
        buildAppendTemplate(storedDraft, { memory: editedMemory, childName, replacedMediaId }),
      ]);
    } else {
      await queue.discardDraft(formKey);
    }
    applyMemoryChange(editedMemory, memory.child_id);
    if ('child_id' in draft.changes) {
      showToast(`Moved to ${childName}’s album`);
    }
  };

  const form = useDraftForm({
    formKey,
    defaults: { memoryId: memory.id, changes: {}, removedMediaIds: [], items: [] },
    onSubmit: handleSubmit,
    onSaved,
  });

  const { draft } = form;
  const keptMedia = listKeptMedia(memory, draft);
  const fields = useMemoryFields({ memory, form, keptItems: keptMedia });
  const errors = { ...fields.errors };
  if (exposesReplacedItem(memory, draft)) {
    errors.visibility =
      'Save the new photos first, then move this or share it with more people once they’ve uploaded.';
  }
  if (hasStoryConflict(memory, draft)) {
    errors.conflict = 'The story has changed. Keep both, then take out what you don’t want.';
  }

  const mergeStories = () =>
    form.updateDraft({
      changes: { ...draft.changes, story: mergeTexts(memory.story, draft.changes.story) },
      baseStory: memory.story,
    });

  const removeItem = (item) => {
    if (keptMedia.includes(item)) {
      form.updateDraft({ removedMediaIds: [...draft.removedMediaIds, item.id] });
    } else {
      form.removeItem(item);
    }
  };

  return {
    ...form,
    ...fields,
    errors,
    saveError: isStoryChangedError(form.saveError) ? null : form.saveError,
    itemCount: fields.values.items.length + queuedItemCount,
    removedMedia: memory.media.filter((item) => draft.removedMediaIds.includes(item.id)),
    mergeStories,
    removeItem,
    pickItems: (mediaSource) =>
      form.pickItems(mediaSource, MAX_ITEMS_PER_MEMORY - keptMedia.length - queuedItemCount),
  };
};
