import { useState } from 'react';

import { DEFAULT_VISIBILITY, FOLLOWER_VISIBILITY } from '../constants/visibility';
import { getDraftErrors } from '../schemas/memoryDraftSchema';
import { selectChild } from '../stores/selectedChildStore';
import { isItemAdded, omitAddedItems } from '../uploads/addedItems';
import { FORM_KEYS, isSplitDraft } from '../uploads/drafts';
import { buildDailyTemplates, buildMemoryTemplates } from '../uploads/entryTemplates';
import { refetchAddedItems, useAddedItems } from './useAddedItems';
import { useSelectedChild, useWritableChildren } from './useChildren';
import { useDraftForm } from './useDraftForm';
import { useSavedMemoryToast } from './useSavedMemoryToast';
import { useToday } from './useToday';
import { useUploadQueue } from './useUploadQueue';

const EMPTY_DRAFT = {
  type: 'photo',
  story: '',
  items: [],
  visibility: DEFAULT_VISIBILITY,
  isSplitByDay: false,
  skipsAddedItems: false,
};

class InvalidDraftError extends Error {}

/** The draft form of Add Memory and Import by day. The user must have a writable child. */
export const useNewMemoryForm = ({ formKey, params = {}, defaults, onSaved }) => {
  const queue = useUploadQueue();
  const today = useToday();
  const showSavedToast = useSavedMemoryToast(params.takenOn);
  const selectedChild = useSelectedChild();
  const writableChildren = useWritableChildren();
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const requestedChildId = params.childId ?? selectedChild.id;
  const defaultChild =
    writableChildren.find(({ id }) => id === requestedChildId) ?? writableChildren[0];

  const listChosenChildren = (draft) =>
    writableChildren.filter(({ id }) => draft.childIds.includes(id));

  /** The items that at least one chosen child will get. */
  const listItemsToSave = (draft, addedItems) => {
    const children = listChosenChildren(draft);
    return draft.skipsAddedItems && children.length > 0
      ? draft.items.filter((item) => children.some(({ id }) => !isItemAdded(addedItems, item, id)))
      : draft.items;
  };

  const buildTemplates = (draft, addedItems) => {
    const children = listChosenChildren(draft);
    const templates = isSplitDraft(draft)
      ? buildDailyTemplates(draft, children)
      : buildMemoryTemplates(draft, children, today);
    return draft.skipsAddedItems ? omitAddedItems(templates, addedItems) : templates;
  };

  /** Checks again, because the review's result can be pending or stale. */
  const removeSkippedItems = async (draft) => {
    const addedItems = await refetchAddedItems(queue, draft.items);
    const items = listItemsToSave(draft, addedItems);
    if (getDraftErrors({ ...draft, items }).items) {
      throw new InvalidDraftError(`Draft formKey=${formKey} has no item to save or an undated one`);
    }
    await queue.removeDraftItems(
      formKey,
      draft.items.filter((item) => !items.includes(item)),
    );
    return { items, addedItems };
  };

  const handleSubmit = async (draft) => {
    const { items, addedItems } = draft.skipsAddedItems
      ? await removeSkippedItems(draft)
      : { items: draft.items, addedItems: [] };
    await queue.submitDraft(formKey, (storedDraft) => buildTemplates(storedDraft, addedItems));
    const templates = buildTemplates({ ...draft, items }, addedItems);
    if (!templates.some(({ memory }) => memory.child_id === selectedChild.id)) {
      selectChild(templates[0].memory.child_id);
    }
    showSavedToast(templates);
  };

  const form = useDraftForm({
    formKey,
    defaults: {
      ...EMPTY_DRAFT,
      childIds: [defaultChild.id],
      takenOn: params.takenOn ?? null,
      albumIdByChildId: { [requestedChildId]: params.albumId ?? null },
      ...defaults,
    },
    onSubmit: handleSubmit,
    onSaved,
  });

  const chosenChildren = listChosenChildren(form.draft);
  const addedItems = useAddedItems(queue, form.draft.items, {
    enabled: formKey === FORM_KEYS.import,
  });
  const itemsToSave = listItemsToSave(form.draft, addedItems);
  const errors = getDraftErrors({ ...form.draft, items: itemsToSave });
  // A restored draft can name a child to whom the user has since lost access.
  if (chosenChildren.length === 0) {
    errors.childIds = 'Choose whose album this goes in.';
  }
  const isParent = chosenChildren.every((child) => child.role === 'parent');

  const validateAndSubmit = () => {
    setHasTriedSaving(true);
    if (Object.keys(errors).length === 0) {
      form.submitDraft();
    }
  };

  return {
    ...form,
    writableChildren,
    chosenChildren,
    itemsToSave,
    addedItemCount: form.draft.items.filter((item) =>
      chosenChildren.some(({ id }) => isItemAdded(addedItems, item, id)),
    ).length,
    visibility: isParent ? form.draft.visibility : FOLLOWER_VISIBILITY,
    errors: hasTriedSaving ? errors : {},
    saveError: form.saveError instanceof InvalidDraftError ? null : form.saveError,
    submitDraft: validateAndSubmit,
  };
};
