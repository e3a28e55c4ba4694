import { useState } from 'react';

import { DEFAULT_VISIBILITY, FOLLOWER_VISIBILITY } from '../constants/visibility';
import { getDraftErrors } from '../schemas/memoryDraftSchema';
import { selectChild } from '../stores/selectedChildStore';
import { isSplitDraft } from '../uploads/drafts';
import { buildDailyTemplates, buildMemoryTemplates } from '../uploads/entryTemplates';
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
};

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

  const handleSubmit = async (draft) => {
    const children = listChosenChildren(draft);
    const buildTemplates = isSplitDraft(draft) ? buildDailyTemplates : buildMemoryTemplates;
    await queue.submitDraft(formKey, (storedDraft) => buildTemplates(storedDraft, children, today));
    if (!draft.childIds.includes(selectedChild.id)) {
      selectChild(children[0].id);
    }
    showSavedToast(buildTemplates(draft, children, today).map(({ memory }) => memory));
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
  const errors = getDraftErrors(form.draft);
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
    visibility: isParent ? form.draft.visibility : FOLLOWER_VISIBILITY,
    errors: hasTriedSaving ? errors : {},
    submitDraft: validateAndSubmit,
  };
};
