import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDevice } from '../context/DeviceContext';
import { findLongRecording, hasDraftContent } from '../uploads/drafts';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { useDraftPicker } from './useDraftPicker';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
import { useQueueState, useUploadQueue } from './useUploadQueue';

/**
 * A form whose state is a persisted draft, so that it survives sign-out and a restart with its
 * files. The queue must be open. Pass the result to `DraftScreen`.
 *
 * @param {object} options
 * @param {object} options.defaults the draft's values before the first change
 * @param {(draft: object) => Promise<unknown>} options.onSubmit submits or discards the stored draft
 * @param {() => void} options.onSaved leaves the screen
 */
export const useDraftForm = ({ formKey, defaults, onSubmit, onSaved }) => {
  const { haptics } = useDevice();
  const queue = useUploadQueue();
  const storedDraft = useQueueState(({ drafts }) =>
    drafts.find((draft) => draft.formKey === formKey),
  );
  const [isRestored, setIsRestored] = useState(hasDraftContent(storedDraft ?? defaults));
  const [itemToDelete, setItemToDelete] = useState(null);

  const saveMutation = useMutation({ mutationFn: (draft) => onSubmit(draft) });
  // The submitted values stay on screen, unchangeable, until the screen has closed.
  const isLocked = saveMutation.isPending || saveMutation.isSuccess;
  const draft = isLocked ? saveMutation.variables : (storedDraft ?? defaults);
  // A save in progress cannot be discarded. If it fails, the draft stays.
  const guard = useUnsavedChangesGuard(!isLocked && hasDraftContent(draft));

  // A pick that ends after its screen has closed leaves an empty draft, with that screen's defaults.
  useEffect(() => {
    const discardEmptyDraft = () => {
      const abandonedDraft = queue.findDraft(formKey);
      if (abandonedDraft && !abandonedDraft.pendingPick && !hasDraftContent(abandonedDraft)) {
        queue.discardDraft(formKey).catch(showStorageErrorToast);
      }
    };
    discardEmptyDraft();
    return discardEmptyDraft;
  }, [formKey, queue]);

  const writeDraft = (values) =>
    queue.saveDraft(formKey, { ...defaults, ...queue.findDraft(formKey), ...values });

  const updateDraft = (values) => {
    if (!isLocked) {
      writeDraft(values).catch(showStorageErrorToast);
    }
  };

  const picker = useDraftPicker({ formKey, writeDraft });

  const pickItems = async (mediaSource, maxItemCount) => {
    if (!isLocked) {
      await picker.pickItems(mediaSource, maxItemCount);
    }
  };

  const removeItems = (items) => {
    if (!isLocked) {
      queue.removeDraftItems(formKey, items).catch(showStorageErrorToast);
    }
  };

  /** Asks first for a camera item, because the photo library has no copy of it. */
  const removeItem = (item) => (item.isFromCamera ? setItemToDelete(item) : removeItems([item]));

  const handleSaved = () => {
    haptics.playSuccess();
    guard.allowLeaving();
    onSaved();
  };

  const discardDraft = () => {
    setIsRestored(false);
    queue.discardDraft(formKey).catch(showStorageErrorToast);
  };

  return {
    ...picker,
    draft,
    isRestored,
    updateDraft,
    discardDraft,
    pickItems,
    removeItem,
    removeItems,
    itemToDelete,
    closeItemPrompt: () => setItemToDelete(null),
    hasLongRecording: findLongRecording(draft) !== undefined,
    guard,
    submitDraft: () => saveMutation.mutate(draft, { onSuccess: handleSaved }),
    isSaving: isLocked,
    saveError: saveMutation.error,
  };
};
