import { useState } from 'react';

import { DEFAULT_VISIBILITY, FOLLOWER_VISIBILITY } from '../constants/visibility';
import { getDraftErrors } from '../schemas/memoryDraftSchema';
import { selectChild } from '../stores/selectedChildStore';
import { isSplitDraft } from '../uploads/drafts';
import { buildDailyTemplates, buildMemoryTemplates } from '../uploads/entryTemplates';
import { createAddedItemPredicate, omitAddedItems } from '../uploads/uploadHistory';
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

/** The draft form of Add Memory and Import by day. The user must have a writable child. */
export const useNewMemoryForm = ({ formKey, params = {}, defaults, onSaved }) => {
  const queue = useUploadQueue();
  const today = useToday();
  const showSavedToast = useSavedMemoryToast(params.takenOn);
  const selectedChild = useSelectedChild();
  const writableChildren = useWritableChildren();
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [isAdded] = useState(() => createAddedItemPredicate(queue.store.getState()));
  const requestedChildId = params.childId ?? selectedChild.id;
  const defaultChild =
    writableChildren.find(({ id }) => id === requestedChildId) ?? writableChildren[0];

  const listChosenChildren = (draft) =>
    writableChildren.filter(({ id }) => draft.childIds.includes(id));

  /** The items that no chosen child will get. */
  const listSkippedItems = (draft) => {
    const children = listChosenChildren(draft);
    return draft.skipsAddedItems && children.length > 0
      ? draft.items.filter((item) => children.every(({ id }) => isAdded(item, id)))
      : [];
  };

  const buildTemplates = (draft) => {
    const children = listChosenChildren(draft);
    const templates = isSplitDraft(draft)
      ? buildDailyTemplates(draft, children)
      : buildMemoryTemplates(draft, children, today);
    return draft.skipsAddedItems ? omitAddedItems(templates, isAdded) : templates;
  };

  const handleSubmit = async (draft) => {
    if (draft.skipsAddedItems) {
      await queue.removeDraftItems(formKey, listSkippedItems(draft));
    }
    await queue.submitDraft(formKey, buildTemplates);
    const templates = buildTemplates(draft);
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
  const skippedItems = listSkippedItems(form.draft);
  const itemsToSave = form.draft.items.filter((item) => !skippedItems.includes(item));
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
      chosenChildren.some(({ id }) => isAdded(item, id)),
    ).length,
    visibility: isParent ? form.draft.visibility : FOLLOWER_VISIBILITY,
    errors: hasTriedSaving ? errors : {},
    submitDraft: validateAndSubmit,
  };
};
