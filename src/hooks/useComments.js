import { useMutation, useQuery } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { createComment, deleteComment, listComments } from '../services/commentService';
import { storeMemory } from './memoryCache';
import { useCreateMutation } from './useCreateMutation';
import { memoryKeys } from './useMemories';

// The newest comment is on the last page, and a reply is shown after it.
const listAllComments = async (memoryId, cursor) => {
  const page = await listComments(memoryId, cursor);
  if (page.next_cursor === null) {
    return page.items;
  }
  return [...page.items, ...(await listAllComments(memoryId, page.next_cursor))];
};

export const useCommentsQuery = (memoryId) =>
  useQuery({
    queryKey: memoryKeys.comments(memoryId),
    queryFn: () => listAllComments(memoryId),
    meta: { persist: true },
  });

const updateComments = (memoryId, update) => {
  const queryKey = memoryKeys.comments(memoryId);
  const comments = queryClient.setQueryData(queryKey, (cached) => cached && update(cached));
  const memory = queryClient.getQueryData(memoryKeys.detail(memoryId));
  if (memory && comments) {
    storeMemory({ ...memory, comment_count: comments.length });
  }
  queryClient.invalidateQueries({ queryKey });
};

const omitComment = (comments, commentId) => comments.filter(({ id }) => id !== commentId);

export const useCreateCommentMutation = (memoryId, { idStorage, onSuccess }) =>
  useCreateMutation({
    createRow: (id, body) => createComment(memoryId, { id, body }),
    idStorage,
    onSuccess: (comment) => {
      updateComments(memoryId, (comments) => [...omitComment(comments, comment.id), comment]);
      onSuccess(comment);
    },
  });

export const useDeleteCommentMutation = (memoryId) =>
  useMutation({
    mutationFn: (commentId) => deleteComment(commentId),
    onSuccess: (_result, commentId) =>
      updateComments(memoryId, (comments) => omitComment(comments, commentId)),
  });
