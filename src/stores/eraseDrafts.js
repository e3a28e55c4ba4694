import { discardAnswerDraft, eraseAnswerDrafts, useAnswerDraftStore } from './answerDraftStore';
import { discardCommentDrafts } from './commentDraftStore';

/** Erases the answer and comment drafts of `userId`, with their photos. */
export const eraseUserDrafts = (device, userId) =>
  Promise.all([
    eraseAnswerDrafts(device, userId),
    discardCommentDrafts((draft) => draft.userId === userId),
  ]);

/** Erases the answer and comment drafts that `userId` has for `childId`, with their photos. */
export const eraseChildDrafts = (device, { userId, childId }) => {
  const isChildDraft = (draft) => draft.userId === userId && draft.childId === childId;
  const answerDrafts = useAnswerDraftStore.getState().drafts.filter(isChildDraft);
  return Promise.all([
    ...answerDrafts.map((draft) => discardAnswerDraft(device, draft)),
    discardCommentDrafts(isChildDraft),
  ]);
};
