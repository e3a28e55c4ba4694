// An unsent memory is edited through the same draft as a sent one, so the draft stays valid if the
// upload ends first.
import { mergeTexts } from '../utils/text';
import { FORM_KEYS, hasDraftContent } from './drafts';
import { getMemoryType } from './entryTemplates';

/** The processor holds an entry back while its form is open or has unsaved changes. */
export const isEntryHeld = ({ drafts, editedEntryId }, entry) =>
  entry.id === editedEntryId ||
  (entry.action === 'create' &&
    drafts.some(
      (draft) => draft.formKey === FORM_KEYS.edit(entry.memory.id) && hasDraftContent(draft),
    ));

export const listSendableEntries = (state) =>
  state.entries.filter((entry) => !entry.failure && !isEntryHeld(state, entry));

/** An item is compressed just before it is sent. After that, even an aborted upload can commit. */
export const canRemoveItem = (entry, item) =>
  item.compressedPath === null || item.id === entry.failure?.itemId;

export const listKeptItems = (entry, draft) =>
  entry.items.filter((item) => !draft.removedMediaIds.includes(item.id));

export const buildEditedEntry = (entry, draft) => {
  const memory = { ...entry.memory, ...draft.changes };
  const items = [...listKeptItems(entry, draft), ...draft.items];
  return {
    ...entry,
    childName: draft.childName ?? entry.childName,
    memory: { ...memory, type: getMemoryType(items), story: memory.story.trim() },
    items,
    unsentChanges: { ...entry.unsentChanges, ...draft.changes },
    replacedStories: [...new Set([...entry.replacedStories, entry.memory.story])],
    failure: null,
  };
};

/** Whether sending the entry's edit would overwrite a `serverStory` that someone else wrote. */
export const overwritesStory = ({ memory, unsentChanges, replacedStories }, serverStory) =>
  'story' in unsentChanges && ![memory.story, ...replacedStories].includes(serverStory);

/** Returns the changes with which an entry keeps both `serverStory` and its own story. */
export const buildStoryMerge = ({ memory, unsentChanges, replacedStories }, serverStory) => {
  const story = mergeTexts(serverStory, memory.story);
  return {
    memory: { ...memory, story },
    unsentChanges: { ...unsentChanges, story },
    replacedStories: [...replacedStories, serverStory],
  };
};
