import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import {
  deleteMemory,
  eraseMemory,
  listDeletedMemories,
  restoreMemory,
} from '../services/memoryService';
import { showToast } from '../stores/toastStore';
import { getErrorMessage } from '../utils/getErrorMessage';
import { listTiles } from '../utils/tilePages';
import { applyMemoryChange, applyMemoryRemoval } from './memoryCache';
import { memoryKeys } from './useMemories';

export const useDeletedMemoriesQuery = (childId) =>
  useInfiniteQuery({
    queryKey: memoryKeys.deleted(childId),
    queryFn: ({ pageParam }) => listDeletedMemories(childId, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: (data) => listTiles(data.pages),
  });

/** Calls `onDeleted` even if the caller has unmounted, as it does when the memory leaves the cache. */
export const useDeleteMemoryMutation = (memory, onDeleted) =>
  useMutation({
    mutationFn: () => deleteMemory(memory.id),
    onSuccess: () => {
      onDeleted();
      applyMemoryRemoval(memory);
    },
  });

/** Reports its outcome in a toast, because Undo runs after the memory's screen has closed. */
export const useRestoreMemoryMutation = () => {
  const mutation = useMutation({
    mutationFn: (memoryId) => restoreMemory(memoryId),
    onSuccess: (memory) => {
      applyMemoryChange(memory);
      showToast('Memory restored');
    },
    onError: (error, memoryId) => {
      const retryAction = { actionLabel: 'Try again', onAction: () => mutation.mutate(memoryId) };
      showToast(getErrorMessage(error), error.isRetryable ? retryAction : undefined);
    },
  });
  return mutation;
};

export const useEraseMemoryMutation = (childId) =>
  useMutation({
    mutationFn: (memoryId) => eraseMemory(memoryId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: memoryKeys.deleted(childId) }),
  });
