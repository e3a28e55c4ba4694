import { useEffect } from 'react';

import { queryClient } from '../api/queryClient';
import {
  discardCommentDraft,
  getCommentDraft,
  selectCommentDraft,
  setCommentDraftId,
  setCommentDraftText,
  useCommentDraftStore,
} from '../stores/commentDraftStore';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { useCommentsQuery, useCreateCommentMutation } from './useComments';
import { memoryKeys } from './useMemories';
import { useCurrentUser } from './useUser';

const hasSameText = (draft, comment) => draft?.text.trim() === comment.body;

/** The signed-in user's unsent comment on a loaded memory. Each change is written to disk. */
export const useCommentDraft = (memoryId) => {
  const key = { userId: useCurrentUser()?.id, memoryId };
  const draft = useCommentDraftStore((state) => selectCommentDraft(state, key));
  const { data: comments = [] } = useCommentsQuery(memoryId);

  const sendMutation = useCreateCommentMutation(memoryId, {
    idStorage: {
      getId: () => getCommentDraft(key)?.commentId,
      setId: (commentId) => setCommentDraftId(key, commentId).catch(showStorageErrorToast),
    },
    onSuccess: (comment) => {
      // Text that was typed during the request stays.
      if (hasSameText(getCommentDraft(key), comment)) {
        discardCommentDraft(key).catch(showStorageErrorToast);
      }
    },
  });

  // After a lost response, the list is what shows that the server has stored the draft.
  const storedComment = comments.find(({ id }) => id === draft?.commentId);
  useEffect(() => {
    if (!storedComment) {
      return;
    }
    if (hasSameText(draft, storedComment)) {
      discardCommentDraft(draft).catch(showStorageErrorToast);
    } else {
      // Sending under the same id would replace a comment that the user can see is published.
      setCommentDraftId(draft, null).catch(showStorageErrorToast);
    }
  }, [storedComment, draft]);

  const setText = (text) => {
    const { child_id: childId } = queryClient.getQueryData(memoryKeys.detail(memoryId));
    setCommentDraftText(key, { childId, text }).catch(showStorageErrorToast);
  };

  return {
    text: draft?.text ?? '',
    setText,
    sendComment: sendMutation.mutate,
    isSending: sendMutation.isPending,
    sendError: draft?.commentId ? sendMutation.error : null,
  };
};
