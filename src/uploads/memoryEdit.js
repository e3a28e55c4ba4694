import { VISIBILITIES } from '../constants/visibility';
import { deleteMediaItem } from '../services/mediaService';
import { updateMemory } from '../services/memoryService';

/** The server's items that the draft neither removes nor, once submitted, has itself added. */
export const listKeptMedia = (memory, { removedMediaIds, items }) => {
  const draftIds = [...removedMediaIds, ...items.map(({ id }) => id)];
  return memory.media.filter((item) => !draftIds.includes(item.id));
};

const removesEveryItem = (memory, draft) =>
  memory.media.length > 0 && listKeptMedia(memory, draft).length === 0;

/** A memory without a story must keep an item, so the queue removes the last one after an upload. */
export const getReplacedMediaId = (memory, draft) => {
  const hasStory = (draft.changes.story ?? memory.story).trim() !== '';
  return removesEveryItem(memory, draft) && !hasStory ? memory.media[0].id : null;
};

/** Whether saving would show a removed item to new people until its replacement has uploaded. */
export const exposesReplacedItem = (memory, draft) => {
  const currentRoles = VISIBILITIES[memory.visibility].roles;
  const nextRoles = VISIBILITIES[draft.changes.visibility ?? memory.visibility].roles;
  const isWidened = nextRoles.some((role) => !currentRoles.includes(role));
  const isMoved = 'child_id' in draft.changes;
  return (isWidened || isMoved) && getReplacedMediaId(memory, draft) !== null;
};

/** Whether saving would overwrite a story that someone else wrote after this edit began. */
export const hasStoryConflict = (memory, { changes, baseStory }) =>
  'story' in changes && !['', baseStory, changes.story.trim()].includes(memory.story);

/**
 * Sends the draft's removals and changed fields. Removals go first, so that a wider audience never
 * sees a removed item. Adding items alone needs no request, and so works offline.
 * @returns {Promise<object>} the memory after the changes
 */
export const sendMemoryChanges = async (memory, draft) => {
  const replacedMediaId = getReplacedMediaId(memory, draft);
  const mediaIds = draft.removedMediaIds.filter((mediaId) => mediaId !== replacedMediaId);
  if (mediaIds.length === 0 && Object.keys(draft.changes).length === 0) {
    return memory;
  }

  const storyChange = 'story' in draft.changes && {
    story: draft.changes.story,
    expected_story: draft.baseStory,
  };
  // The server removes the last item only if it already holds a story.
  if (storyChange && removesEveryItem(memory, draft) && replacedMediaId === null) {
    await updateMemory(memory.id, storyChange);
  }
  for (const mediaId of mediaIds) {
    await deleteMediaItem(memory.id, mediaId);
  }
  return updateMemory(memory.id, { ...draft.changes, ...storyChange });
};
