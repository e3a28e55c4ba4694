import { MAX_VIDEO_DURATION_S } from '../constants/media';

/** A form has at most one draft. These keys are part of the stored format. */
export const FORM_KEYS = { add: 'add', import: 'import', edit: (memoryId) => `edit:${memoryId}` };

/** Whether discarding `draft` would lose anything that the user picked, wrote or edited. */
export const hasDraftContent = ({ items, story = '', changes = {}, removedMediaIds = [] }) =>
  items.length > 0 ||
  story.trim() !== '' ||
  Object.keys(changes).length > 0 ||
  removedMediaIds.length > 0;

export const isSplitDraft = (draft) => draft.isSplitByDay && draft.items.length > 0;

const getRefusalReason = (asset, freeItemCount) => {
  if (asset.kind === null) {
    return 'unsupported';
  }
  // A camera that stops at the limit overshoots it by a few frames.
  if (Math.round(asset.durationMs / 1000) > MAX_VIDEO_DURATION_S) {
    return 'tooLong';
  }
  return freeItemCount > 0 ? null : 'overLimit';
};

/**
 * Stores each acceptable asset and appends it to the existing draft of `formKey`.
 * @returns {Promise<('unsupported' | 'tooLong' | 'overLimit')[]>} a reason for each refused asset
 */
export const addAssetsToDraft = async (
  queue,
  formKey,
  { assets, maxItemCount, isFromCamera = false, onProgress },
) => {
  const refusalReasons = [];
  for (const [index, asset] of assets.entries()) {
    onProgress?.(index / assets.length);
    // The user can discard the draft during any await.
    if (!queue.findDraft(formKey)) {
      break;
    }
    const reason = getRefusalReason(asset, maxItemCount - queue.findDraft(formKey).items.length);
    if (reason) {
      refusalReasons.push(reason);
      continue;
    }
    const item = { ...(await queue.itemFiles.storeAsset(asset)), isFromCamera };
    const draft = queue.findDraft(formKey);
    if (draft) {
      await queue.saveDraft(formKey, { items: [...draft.items, item] });
    }
  }
  return refusalReasons;
};

/**
 * Android can destroy the app while the camera or the picker is open. This adds that pick's result
 * to the draft that was waiting for it, then removes the drafts that were left empty.
 */
export const recoverDrafts = async (queue, mediaPicker) => {
  for (const { formKey, pendingPick } of queue.store.getState().drafts) {
    if (pendingPick) {
      const assets = await mediaPicker.getPendingAssets();
      await addAssetsToDraft(queue, formKey, { assets, ...pendingPick });
    }
    const draft = queue.findDraft(formKey);
    if (draft && !hasDraftContent(draft)) {
      await queue.discardDraft(formKey);
    } else if (draft?.pendingPick) {
      await queue.saveDraft(formKey, { pendingPick: null });
    }
  }
};
