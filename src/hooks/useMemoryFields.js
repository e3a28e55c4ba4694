import { getDraftErrors } from '../schemas/memoryDraftSchema';
import { buildChildChange, buildFieldChange } from '../uploads/drafts';
import { getMemoryType } from '../uploads/entryTemplates';
import { useCachedChildren } from './useChildren';

const isOwnChild = (child) => child.role === 'parent';

const getContentErrors = (memory, values) => {
  const hasStory = values.story.trim() !== '';
  if (!hasStory && memory.type !== 'note' && values.type === 'note') {
    return { items: 'A memory needs a photo, a video or a few words.' };
  }
  // The server's row stays a note, which needs a story, until its first item has uploaded.
  if (!hasStory && memory.type === 'note' && values.type !== 'note') {
    return { items: 'Save the new photos first, then take out the words once they’ve uploaded.' };
  }
  return getDraftErrors(values);
};

/**
 * The field state that the forms of a sent and of a queued memory share. `form` is the result of
 * `useDraftForm`, and `keptItems` are the items of `memory` that its draft does not remove.
 */
export const useMemoryFields = ({ memory, form, keptItems }) => {
  const { draft, updateDraft } = form;
  const items = [...keptItems, ...draft.items];
  const values = { ...memory, ...draft.changes, type: getMemoryType(items), items };

  const children = useCachedChildren();
  const savedChild = children.find(({ id }) => id === memory.child_id);
  const childOptions = isOwnChild(savedChild) ? children.filter(isOwnChild) : [savedChild];
  const chosenChild = childOptions.find(({ id }) => id === values.child_id);

  const errors = getContentErrors(memory, values);
  if (!chosenChild) {
    errors.child_id = 'You can no longer move this to the child you chose. Choose again.';
  }

  const changeChild = (child) => {
    if (child.id !== values.child_id) {
      updateDraft(buildChildChange(memory, draft, child));
    }
  };

  return {
    values,
    errors,
    savedType: memory.type,
    child: chosenChild ?? savedChild,
    childOptions,
    isMoved: 'child_id' in draft.changes && chosenChild !== undefined,
    changeChild,
    changeField: (name, value) => updateDraft(buildFieldChange(memory, draft, name, value)),
  };
};
