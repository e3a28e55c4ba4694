import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import {
  deleteMemory,
  eraseMemory,
  listDeletedMemories,
  restoreMemory,
} from '../services/memoryService';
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

export const useDeleteMemoryMutation = (memory) =>
  useMutation({
    mutationFn: () => deleteMemory(memory.id),
    onSuccess: () => applyMemoryRemoval(memory),
  });

export const useRestoreMemoryMutation = () =>
  useMutation({
    mutationFn: (memoryId) => restoreMemory(memoryId),
    onSuccess: (memory) => applyMemoryChange(memory),
  });

export const useEraseMemoryMutation = (childId) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (memoryId) => eraseMemory(memoryId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: memoryKeys.deleted(childId) }),
  });
};
