import {
  storeDraftPhoto,
  updateAnswerDraft,
  useAnswerDraftStore,
} from '../../src/stores/answerDraftStore';
import { setCommentDraftText, useCommentDraftStore } from '../../src/stores/commentDraftStore';
import { buildRecordAnswer } from './builders/recordBook';

export const ANSWER_DRAFT_KEY = {
  userId: 'user-1',
  childId: 'child-1',
  questionId: 'arrival-name',
};
export const COMMENT_DRAFT_KEY = { userId: 'user-1', memoryId: 'memory-1' };

export const writeCommentDraft = ({ text = 'Half a thought', childId = 'child-1', ...key } = {}) =>
  setCommentDraftText({ ...COMMENT_DRAFT_KEY, ...key }, { childId, text });

/** Applies `changes` to the draft of an answer whose stored text is 'Saved'. */
export const writeAnswerDraft = (device, changes, key) =>
  updateAnswerDraft(device, {
    key: { ...ANSWER_DRAFT_KEY, ...key },
    answer: buildRecordAnswer({ text: 'Saved' }),
    changes,
  });

/** Returns the `photoPath` of the added photo. */
export const addAnswerDraftPhoto = async (device, key) => {
  const { userId } = { ...ANSWER_DRAFT_KEY, ...key };
  const photoPath = await storeDraftPhoto(device, userId, 'file:///cache/picked.jpg');
  await writeAnswerDraft(device, { photoPath }, key);
  return photoPath;
};

/** Returns the answer drafts of every user, then their comment drafts. */
export const listStoredDrafts = () => [
  ...useAnswerDraftStore.getState().drafts,
  ...useCommentDraftStore.getState().drafts,
];
