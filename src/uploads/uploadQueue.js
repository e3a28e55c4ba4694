import { createStore } from 'zustand/vanilla';

import { buildEditedEntry } from './entryEdit';
import { appendToHistory, pruneHistory } from './importHistory';
import { createItemFiles } from './itemFiles';
import { readRecords, removeAllRecords, removeRecord, writeRecords } from './recordStorage';

const INITIAL_STATE = {
  isOpen: false,
  openError: null,
  drafts: [],
  entries: [],
  unreadableRecordCount: 0,
  // The fields below are not persisted.
  editedEntryId: null,
  activeEntryId: null,
  activeProgress: 0,
  sentEntryCount: 0,
};

const omitById = (records, id) => records.filter((record) => record.id !== id);

const replaceById = (records, newRecord) =>
  records.map((record) => (record.id === newRecord.id ? newRecord : record));

/**
 * One user's drafts and unsent memories. A file is written before the record that refers to it
 * and deleted after it, so a crash can leave an orphan file but never a record without its file.
 */
export const createUploadQueue = (device, userId) => {
  const { createUuid } = device.crypto;
  const store = createStore(() => INITIAL_STATE);
  const itemFiles = createItemFiles(device, userId);
  let lastOperation = Promise.resolve();

  /** Runs storage operations one at a time, in call order. */
  const runExclusively = (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };

  const findDraft = (formKey) => store.getState().drafts.find((draft) => draft.formKey === formKey);

  const findEntry = (entryId) => store.getState().entries.find((entry) => entry.id === entryId);

  const loadRecords = async () => {
    const records = await readRecords(userId);
    const storedPaths = await itemFiles.listStoredPaths();
    // Any file could belong to an unreadable record.
    if (records.unreadableRecordCount === 0) {
      const items = [...records.drafts, ...records.entries].flatMap((record) => record.items);
      await itemFiles.deleteOrphans(storedPaths, items);
    }
    store.setState({ ...records, isOpen: true, openError: null });
  };

  /** Sets `isOpen` or `openError`. The draft and entry functions require `isOpen`. */
  const open = () =>
    runExclusively(async () => {
      if (store.getState().isOpen) {
        return;
      }
      await loadRecords().catch((openError) => store.setState({ openError }));
    });

  /** Creates or updates the draft of `formKey`. The state changes at once, before the write. */
  const saveDraft = (formKey, values) => {
    const draft = { ...(findDraft(formKey) ?? { id: createUuid(), formKey }), ...values };
    store.setState(({ drafts }) => ({ drafts: [...omitById(drafts, draft.id), draft] }));
    return runExclusively(async () => {
      const latestDraft = findDraft(formKey);
      if (latestDraft) {
        await writeRecords(userId, [{ draft: latestDraft }]);
      }
    });
  };

  const removeDraftItems = async (formKey, removedItems) => {
    const removedIds = new Set(removedItems.map((item) => item.id));
    const items = findDraft(formKey).items.filter((item) => !removedIds.has(item.id));
    await saveDraft(formKey, { items });
    // A submission that was already in progress has taken these files over.
    if (findDraft(formKey)) {
      await itemFiles.deleteItems(removedItems);
    }
  };

  const discardDraft = (formKey) =>
    runExclusively(async () => {
      const draft = findDraft(formKey);
      if (!draft) {
        return;
      }
      await removeRecord(userId, draft.id);
      store.setState(({ drafts }) => ({ drafts: omitById(drafts, draft.id) }));
      await itemFiles.deleteItems(draft.items);
    });

  /** Gives each entry ids of its own, and a copy of each item that an earlier entry has. */
  const createEntries = async (draft, templates) => {
    const usedItemIds = new Set(templates.flatMap(({ items }) => items.map(({ id }) => id)));
    if (usedItemIds.size !== draft.items.length) {
      throw new Error(`The templates use ${usedItemIds.size} of ${draft.items.length} draft items`);
    }
    const itemLists = await itemFiles.copyRepeatedItems(templates.map(({ items }) => items));
    const startTime = Date.now();
    return templates.map((template, index) => ({
      ...template,
      // The first entry overwrites the draft's record, so a crash cannot leave both.
      id: index === 0 ? draft.id : createUuid(),
      queuedAt: new Date(startTime + index).toISOString(),
      memory: { id: createUuid(), ...template.memory },
      unsentChanges: null,
      replacedStories: [],
      mayBePublished: false,
      items: itemLists[index],
      failure: null,
    }));
  };

  /**
   * Replaces the draft of `formKey` with the entries that `buildTemplates(draft)` describes.
   * Resolves with their count once every file and entry is on disk. A rejection keeps the draft.
   */
  const submitDraft = (formKey, buildTemplates) =>
    runExclusively(async () => {
      const draft = findDraft(formKey);
      if (!draft) {
        return 0;
      }
      const newEntries = await createEntries(draft, buildTemplates(draft));
      await writeRecords(
        userId,
        newEntries.map((entry) => ({ entry })),
      );
      store.setState(({ drafts, entries }) => ({
        drafts: omitById(drafts, draft.id),
        entries: [...entries, ...newEntries],
      }));
      return newEntries.length;
    });

  /** Merges `getChanges(entry)` into an entry, unless it has been removed meanwhile. */
  const updateEntry = (entryId, getChanges) =>
    runExclusively(async () => {
      const entry = findEntry(entryId);
      if (!entry) {
        return;
      }
      const updatedEntry = { ...entry, ...getChanges(entry) };
      // The state changes first, so that a failure is shown even when the disk is full.
      store.setState(({ entries }) => ({ entries: replaceById(entries, updatedEntry) }));
      await writeRecords(userId, [{ entry: updatedEntry }]);
    });

  /** Moves the changes and the items of the draft of `formKey` into an entry. A rejection loses neither. */
  const submitEntryEdit = async (formKey, entryId) => {
    await runExclusively(async () => {
      const draft = findDraft(formKey);
      if (!draft) {
        return;
      }
      const entry = findEntry(entryId);
      const editedEntry = buildEditedEntry(entry, draft);
      // The same write empties the draft, so a crash cannot leave a file in both records.
      const emptyDraft = { ...draft, changes: {}, removedMediaIds: [], items: [] };
      await writeRecords(userId, [{ entry: editedEntry }, { draft: emptyDraft }]);
      store.setState(({ drafts, entries }) => ({
        drafts: replaceById(drafts, emptyDraft),
        entries: replaceById(entries, editedEntry),
      }));
      await itemFiles.deleteItems(entry.items.filter((item) => !editedEntry.items.includes(item)));
    });
    await discardDraft(formKey);
  };

  const removeEntry = (entryId) =>
    runExclusively(async () => {
      const entry = findEntry(entryId);
      if (!entry) {
        return;
      }
      await removeRecord(userId, entryId);
      store.setState(({ entries }) => ({ entries: omitById(entries, entryId) }));
      await itemFiles.deleteItems(entry.items);
    });

  /** Removes an entry that the server holds in full, and adds its items to the import history. */
  const completeEntry = async (entry) => {
    // A full disk must not keep the entry, whose removal frees space.
    await runExclusively(() => appendToHistory(userId, entry)).catch(() => {});
    await removeEntry(entry.id);
  };

  const retryEntry = (entryId) => updateEntry(entryId, () => ({ failure: null }));

  /** Retries an entry without its refused item. A story that has no item left becomes a note. */
  const removeRefusedItem = async (entryId) => {
    const { memory, items, failure } = findEntry(entryId);
    const remainingItems = omitById(items, failure.itemId);
    await updateEntry(entryId, () => ({
      memory: remainingItems.length > 0 ? memory : { ...memory, type: 'note' },
      items: remainingItems,
      failure: null,
    }));
    await itemFiles.deleteItems(items.filter((item) => item.id === failure.itemId));
  };

  const erase = () =>
    runExclusively(async () => {
      await removeAllRecords(userId);
      store.setState({ drafts: [], entries: [], unreadableRecordCount: 0 });
      await itemFiles.deleteOrphans(await itemFiles.listStoredPaths(), []);
      await pruneHistory(userId, []);
    });

  return {
    userId,
    store,
    itemFiles,
    open,
    findDraft,
    saveDraft,
    removeDraftItems,
    discardDraft,
    submitDraft,
    updateEntry,
    submitEntryEdit,
    removeEntry,
    completeEntry,
    retryEntry,
    removeRefusedItem,
    erase,
  };
};
