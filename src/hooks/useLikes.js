import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';

import { queryClient } from '../api/queryClient';
import { likeMemory, listLikers, unlikeMemory } from '../services/likeService';
import { storeMemory } from './memoryCache';
import { memoryKeys } from './useMemories';

export const useLikersQuery = (memoryId) =>
  useQuery({ queryKey: memoryKeys.likers(memoryId), queryFn: () => listLikers(memoryId) });

/** mutate(isLiked) updates the cache at once, and rolls the change back if the request fails. */
export const useLikeMutation = (memoryId) => {
  const queryKey = memoryKeys.detail(memoryId);
  const isLikedOnServerRef = useRef(false);

  const storeIsLiked = (isLiked) => {
    const memory = queryClient.getQueryData(queryKey);
    if (!memory || memory.is_liked === isLiked) {
      return;
    }
    const likeCount = memory.like_count + (isLiked ? 1 : -1);
    storeMemory({ ...memory, is_liked: isLiked, like_count: likeCount });
  };

  const isOnlyMutation = () => queryClient.isMutating({ mutationKey: queryKey }) === 1;

  return useMutation({
    mutationKey: queryKey,
    // Mutations in one scope run in order, so the last of several quick taps wins.
    scope: { id: `like:${memoryId}` },
    mutationFn: (isLiked) => (isLiked ? likeMemory(memoryId) : unlikeMemory(memoryId)),
    onMutate: async (isLiked) => {
      if (isOnlyMutation()) {
        isLikedOnServerRef.current = !isLiked;
      }
      await queryClient.cancelQueries({ queryKey, exact: true });
      storeIsLiked(isLiked);
    },
    onSuccess: (_result, isLiked) => {
      isLikedOnServerRef.current = isLiked;
    },
    onSettled: () => {
      if (!isOnlyMutation()) {
        return;
      }
      storeIsLiked(isLikedOnServerRef.current);
      queryClient.invalidateQueries({ queryKey });
    },
  });
};
