import { useState } from 'react';

import { addAssetsToDraft, findLongRecording } from '../uploads/drafts';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { formatRefusals } from '../utils/uploadMessages';
import { useAssetPicker } from './useAssetPicker';
import { useSaveToPhone } from './useSaveToPhone';
import { useUploadQueue } from './useUploadQueue';

// Each step renders the whole form.
const PROGRESS_STEP_COUNT = 10;

/** Adds items from the camera or the library to the draft that `writeDraft(values)` stores. */
export const useDraftPicker = ({ formKey, writeDraft }) => {
  const queue = useUploadQueue();
  const { pickAssets, permissionSheetProps } = useAssetPicker();
  const { saveToPhone, isSaving: isMovingRecording } = useSaveToPhone();
  const [pickProgress, setPickProgress] = useState(null);
  const [refusalReasons, setRefusalReasons] = useState([]);

  /** A long recording leaves the draft only once the photo library has it. */
  const moveRecordingToLibrary = () => {
    const recording = findLongRecording(queue.findDraft(formKey));
    const handleSuccess = (isSaved) => {
      if (isSaved && queue.findDraft(formKey)) {
        queue.removeDraftItems(formKey, [recording]).catch(showStorageErrorToast);
        setRefusalReasons(['movedToLibrary']);
      }
    };
    if (recording) {
      saveToPhone([recording], { onSuccess: handleSuccess });
    }
  };

  const handleProgress = (fraction) =>
    setPickProgress(Math.ceil(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);

  /** Adds items from `mediaSource` until the draft holds `maxItemCount`. */
  const pickItems = async (mediaSource, maxItemCount) => {
    if (pickProgress !== null) {
      return;
    }
    setPickProgress(0);
    try {
      const pendingPick = { maxItemCount, isFromCamera: mediaSource.source === 'camera' };
      const itemCount = queue.findDraft(formKey)?.items.length ?? 0;
      await writeDraft({ pendingPick });
      const assets = await pickAssets(mediaSource, maxItemCount - itemCount);
      const options = { assets, ...pendingPick, onProgress: handleProgress };
      setRefusalReasons(await addAssetsToDraft(queue, formKey, options));
      moveRecordingToLibrary();
    } catch {
      showStorageErrorToast();
    }
    if (queue.findDraft(formKey)) {
      writeDraft({ pendingPick: null }).catch(showStorageErrorToast);
    }
    setPickProgress(null);
  };

  return {
    pickItems,
    pickProgress,
    refusalMessage: formatRefusals(refusalReasons),
    permissionSheetProps,
    moveRecordingToLibrary,
    isMovingRecording,
  };
};
