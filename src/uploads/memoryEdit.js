import { VISIBILITIES } from '../constants/visibility';
import { deleteMediaItem } from '../services/mediaService';
import { updateMemory } from '../services/memoryService';

/** The server's items that the draft neither removes nor, once submitted, has itself added. */
export const listKeptMedia = (memory, { removedMediaIds, items }) => {
  const draftIds = [...removedMediaIds, ...items.map(({ id }) => id)];
  return memory.media.filter((item) => !draftIds.includes(item.id));
};

/** The server refuses to remove a memory's last item, so the queue removes it after an upload. */
export const getReplacedMediaId = (memory, draft) =>
  listKeptMedia(memory, draft).length === 0 ? (memory.media[0]?.id ?? null) : null;

/** Whether saving would show a removed item to new people until its replacement has uploaded. */
export const exposesReplacedItem = (memory, draft) => {
  const currentRoles = VISIBILITIES[memory.visibility].roles;
  const nextRoles = VISIBILITIES[draft.changes.visibility ?? memory.visibility].roles;
  const isWidened = nextRoles.some((role) => !currentRoles.includes(role));
  return isWidened && getReplacedMediaId(memory, draft) !== null;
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

  for (const mediaId of mediaIds) {
    await deleteMediaItem(memory.id, mediaId);
  }
  const precondition = 'story' in draft.changes && { expected_story: draft.baseStory };
  return updateMemory(memory.id, { ...draft.changes, ...precondition });
};
