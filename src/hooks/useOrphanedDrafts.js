import { isOrphanedAnswerDraft, useAnswerDraftStore } from '../stores/answerDraftStore';
import { useCommentDraftStore } from '../stores/commentDraftStore';
import { useCachedChildren } from './useChildren';
import { useCurrentUser } from './useUser';

/** The signed-in user's drafts that cannot be sent, because access to their child has ended. */
export const useOrphanedDrafts = () => {
  const userId = useCurrentUser()?.id;
  const children = useCachedChildren();
  const storedAnswerDrafts = useAnswerDraftStore((state) => state.drafts);
  const storedCommentDrafts = useCommentDraftStore((state) => state.drafts);
  if (!children) {
    return { answerDrafts: [], commentDrafts: [], draftCount: 0 };
  }

  const answerDrafts = storedAnswerDrafts.filter((draft) =>
    isOrphanedAnswerDraft(draft, { userId, children }),
  );
  const commentDrafts = storedCommentDrafts.filter(
    (draft) => draft.userId === userId && !children.some(({ id }) => id === draft.childId),
  );
  return { answerDrafts, commentDrafts, draftCount: answerDrafts.length + commentDrafts.length };
};
