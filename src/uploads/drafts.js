import { MAX_VIDEO_DURATION_S } from '../constants/media';

/** A form has at most one draft. These keys are part of the stored format. */
export const FORM_KEYS = { add: 'add', import: 'import', edit: (memoryId) => `edit:${memoryId}` };

/** Whether discarding `draft` would lose anything that the user picked, wrote or edited. */
export const hasDraftContent = ({ items, story = '', changes = {}, removedMediaIds = [] }) =>
  items.length > 0 ||
  story.trim() !== '' ||
  Object.keys(changes).length > 0 ||
  removedMediaIds.length > 0;

/** Returns the values with which an edit draft sets the field `name` of `memory` to `value`. */
export const buildFieldChange = (memory, draft, name, value) => {
  const changes = { ...draft.changes, [name]: value };
  if (value === memory[name]) {
    delete changes[name];
  }
  return { changes, baseStory: 'story' in draft.changes ? draft.baseStory : memory.story };
};

/** Returns the values with which an edit draft gives `memory` to `child`. An album has one child. */
export const buildChildChange = (memory, draft, child) => {
  const changes = { ...draft.changes, child_id: child.id, album_id: null };
  if (child.id === memory.child_id) {
    delete changes.child_id;
    delete changes.album_id;
  }
  return { changes, childName: child.name };
};

export const isSplitDraft = (draft) => draft.isSplitByDay && draft.items.length > 0;

// A camera that stops at the limit overshoots it by a few frames.
const isTooLong = (durationS) => Math.round(durationS) > MAX_VIDEO_DURATION_S;

/** An Android camera app can ignore the duration limit. A draft with its recording cannot be saved. */
export const findLongRecording = (draft) => draft?.items.find((item) => isTooLong(item.durationS));

const getRefusalReason = (asset, items, maxItemCount) => {
  if (asset.kind === null) {
    return 'unsupported';
  }
  if (isTooLong(asset.durationMs / 1000)) {
    return 'tooLong';
  }
  if (asset.fingerprint && items.some((item) => item.fingerprint === asset.fingerprint)) {
    return 'duplicate';
  }
  return items.length < maxItemCount ? null : 'overLimit';
};

const appendItems = (queue, formKey, items) => {
  const draft = queue.findDraft(formKey);
  return draft
    ? queue.saveDraft(formKey, { items: [...draft.items, ...items] })
    : queue.itemFiles.deleteItems(items);
};

/**
 * Stores each acceptable asset, then appends them to the existing draft of `formKey` in one write.
 * A camera's asset is never refused, because the photo library has no copy of it.
 * @returns {Promise<string[]>} a reason for each refused asset
 */
export const addAssetsToDraft = async (
  queue,
  formKey,
  { assets, maxItemCount, isFromCamera = false, onProgress },
) => {
  const newItems = [];
  const refusalReasons = [];
  try {
    for (const [index, asset] of assets.entries()) {
      onProgress?.(index / assets.length);
      const draft = queue.findDraft(formKey);
      // The user can discard the draft during any await.
      if (!draft) {
        break;
      }
      const reason = getRefusalReason(asset, [...draft.items, ...newItems], maxItemCount);
      if (reason && !isFromCamera) {
        refusalReasons.push(reason);
        await queue.itemFiles.deleteAsset(asset);
      } else {
        newItems.push({ ...(await queue.itemFiles.storeAsset(asset)), isFromCamera });
      }
    }
  } finally {
    await appendItems(queue, formKey, newItems);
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
