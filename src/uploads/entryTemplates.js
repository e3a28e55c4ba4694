// Each function turns a draft into the templates that the queue's submitDraft completes.
import { FOLLOWER_VISIBILITY } from '../constants/visibility';
import { resolveTakenOn } from './captureDate';
import { groupItemsByDay } from './dayGroups';

export const getMemoryType = (items) => {
  if (items.length === 0) {
    return 'note';
  }
  return items[0].kind === 'video' ? 'video' : 'photo';
};

const buildTemplatePerChild = (draft, children, { items, date, story }) =>
  children.map((child) => ({
    action: 'create',
    childName: child.name,
    memory: {
      child_id: child.id,
      type: getMemoryType(items),
      story: story.trim(),
      taken_on: date,
      album_id: draft.albumIdByChildId[child.id] ?? null,
      visibility: child.role === 'parent' ? draft.visibility : FOLLOWER_VISIBILITY,
    },
    items,
    replacedMediaId: null,
  }));

/** One memory for each child. */
export const buildMemoryTemplates = (draft, children, today) =>
  buildTemplatePerChild(draft, children, { ...draft, date: resolveTakenOn(draft, today).date });

/** One memory for each capture date and child. The story stays with the first item. */
export const buildDailyTemplates = (draft, children) =>
  groupItemsByDay(draft.items).flatMap((group) =>
    buildTemplatePerChild(draft, children, {
      ...group,
      story: group.items.includes(draft.items[0]) ? draft.story : '',
    }),
  );

/** The items that were added while editing `memory`. */
export const buildAppendTemplate = (draft, { memory, childName, replacedMediaId }) => ({
  action: 'append',
  childName,
  memory: {
    id: memory.id,
    child_id: memory.child_id,
    type: memory.type,
    story: '',
    taken_on: memory.taken_on,
    album_id: memory.album_id,
    visibility: memory.visibility,
  },
  items: draft.items,
  replacedMediaId,
});
