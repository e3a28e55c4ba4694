import { addAssetsToDraft, FORM_KEYS } from '../../src/uploads/drafts';
import { createEntrySender } from '../../src/uploads/entrySender';
import { buildMemoryTemplates } from '../../src/uploads/entryTemplates';
import { startQueueProcessor } from '../../src/uploads/queueProcessor';
import { createUploadQueue } from '../../src/uploads/uploadQueue';
import { getUploadQueue } from '../../src/uploads/userQueues';
import { buildChild, buildUser } from './builders/accounts';

/** Opens a new queue over the stored records, as a start of the app does. */
export const openQueue = async (device, userId = buildUser().id) => {
  const queue = createUploadQueue(device, userId);
  await queue.open();
  return queue;
};

/** Opens the queue that screens and hooks rendered with `device` use. */
export const openSharedQueue = async (device) => {
  const queue = getUploadQueue(device, buildUser().id);
  await queue.open();
  return queue;
};

export const listEntries = (queue) => queue.store.getState().entries;

export const createDraft = async (queue, { assets = [], ...values } = {}) => {
  await queue.saveDraft(FORM_KEYS.add, {
    type: 'photo',
    story: '',
    items: [],
    childIds: [buildChild().id],
    takenOn: null,
    albumIdByChildId: {},
    visibility: 'family',
    isSplitByDay: false,
    ...values,
  });
  return addAssetsToDraft(queue, FORM_KEYS.add, { assets, maxItemCount: 20 });
};

export const submitDraft = (queue, children = [buildChild()]) =>
  queue.submitDraft(FORM_KEYS.add, (draft) => buildMemoryTemplates(draft, children, '2025-03-22'));

/** Returns the new entry. */
export const enqueueMemory = async (queue, values) => {
  await createDraft(queue, values);
  await submitDraft(queue);
  return listEntries(queue).at(-1);
};

/** Returns the function that stops the processor. */
export const startProcessor = (device, queue, { isForeground = () => true } = {}) =>
  startQueueProcessor({
    queue,
    sendEntry: createEntrySender({ device, queue, onSent: () => {} }),
    isForeground,
  });

/** Runs the processor until it has no entry left to attempt. */
export const runProcessor = async (device, queue) => {
  const stopProcessor = startProcessor(device, queue);
  await jest.runAllTimersAsync();
  stopProcessor();
};

/** Stores unsaved changes to a queued memory. */
export const createEditDraft = async (queue, { memory }, { assets = [], ...values }) => {
  const formKey = FORM_KEYS.edit(memory.id);
  await queue.saveDraft(formKey, {
    memoryId: memory.id,
    changes: {},
    removedMediaIds: [],
    items: [],
    ...values,
  });
  await addAssetsToDraft(queue, formKey, { assets, maxItemCount: 20 });
};
