import { createPersistedStore } from './createPersistedStore';

/**
 * @typedef {{ userId: string, memoryId: string }} CommentDraftKey
 *
 * @typedef {CommentDraftKey & { childId: string, text: string, commentId: string | null }} CommentDraft
 * An unsent comment. `commentId` is the id of an attempt to send it that has not been acknowledged.
 */

export const useCommentDraftStore = createPersistedStore({
  name: 'commentDrafts',
  version: 1,
  initialState: { drafts: [] },
});

const hasKey = (draft, { userId, memoryId }) =>
  draft.userId === userId && draft.memoryId === memoryId;

const updateDrafts = (update) =>
  useCommentDraftStore.setState(({ drafts }) => ({ drafts: update(drafts) }));

export const selectCommentDraft = ({ drafts }, key) => drafts.find((draft) => hasKey(draft, key));

export const getCommentDraft = (key) => selectCommentDraft(useCommentDraftStore.getState(), key);

export const discardCommentDrafts = (predicate) =>
  updateDrafts((drafts) => drafts.filter((draft) => !predicate(draft)));

export const discardCommentDraft = (key) => discardCommentDrafts((draft) => hasKey(draft, key));

/** An empty `text` removes the draft, so that the next comment gets an id of its own. */
export const setCommentDraftText = (key, { childId, text }) => {
  const nextDraft = { ...key, commentId: null, ...getCommentDraft(key), childId, text };
  return updateDrafts((drafts) =>
    drafts.filter((draft) => !hasKey(draft, key)).concat(text === '' ? [] : nextDraft),
  );
};

export const setCommentDraftId = (key, commentId) =>
  updateDrafts((drafts) =>
    drafts.map((draft) => (hasKey(draft, key) ? { ...draft, commentId } : draft)),
  );

/** Gives the drafts on `memory` its current child, which a move changes. */
export const refreshCommentDraftChild = async (memory) => {
  const isStale = (draft) => draft.memoryId === memory.id && draft.childId !== memory.child_id;
  if (useCommentDraftStore.getState().drafts.some(isStale)) {
    await updateDrafts((drafts) =>
      drafts.map((draft) => (isStale(draft) ? { ...draft, childId: memory.child_id } : draft)),
    );
  }
};
