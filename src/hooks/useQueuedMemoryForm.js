import { useEffect } from 'react';

import { MAX_ITEMS_PER_MEMORY } from '../constants/media';
import { showToast } from '../stores/toastStore';
import { FORM_KEYS } from '../uploads/drafts';
import { canRemoveItem, listKeptItems } from '../uploads/entryEdit';
import { useDraftForm } from './useDraftForm';
import { useMemoryFields } from './useMemoryFields';
import { useUploadQueue } from './useUploadQueue';

/** The draft form of a memory that is still in the queue. The entry is not sent while it is mounted. */
export const useQueuedMemoryForm = ({ entry, onSaved }) => {
  const queue = useUploadQueue();
  const { memory } = entry;
  const formKey = FORM_KEYS.edit(memory.id);

  useEffect(() => {
    queue.store.setState({ editedEntryId: entry.id });
    return () => queue.store.setState({ editedEntryId: null });
  }, [entry.id, queue]);

  const form = useDraftForm({
    formKey,
    defaults: { memoryId: memory.id, changes: {}, removedMediaIds: [], items: [] },
    onSubmit: () => queue.submitEntryEdit(formKey, entry.id),
    onSaved,
  });

  const { draft } = form;
  // Once the draft is submitted, the entry has its items too.
  const keptItems = listKeptItems(entry, draft).filter((item) => !draft.items.includes(item));
  const fields = useMemoryFields({ memory, form, keptItems });

  const removeItems = ([item]) =>
    draft.items.includes(item)
      ? form.removeItems([item])
      : form.updateDraft({ removedMediaIds: [...draft.removedMediaIds, item.id] });

  const removeItem = (item) => {
    if (!canRemoveItem(entry, item)) {
      showToast('That one is already on its way. You can take it out once it has uploaded.');
    } else if (item.isFromCamera) {
      form.removeItem(item);
    } else {
      removeItems([item]);
    }
  };

  const validateAndSubmit = () => {
    if (Object.keys(fields.errors).length === 0) {
      form.submitDraft();
    }
  };

  return {
    ...form,
    ...fields,
    itemCount: fields.values.items.length,
    removeItem,
    removeItems,
    pickItems: (mediaSource) =>
      form.pickItems(mediaSource, MAX_ITEMS_PER_MEMORY - keptItems.length),
    submitDraft: validateAndSubmit,
  };
};
