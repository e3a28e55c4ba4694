import { useMutation } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import { updateMemory } from '../services/memoryService';
import { storeMemory } from './memoryCache';
import { albumKeys } from './useAlbums';

/** mutate({ [memoryId]: albumId | null }) sets the album of each memory. It is safe to repeat. */
export const useAssignAlbumsMutation = (childId) =>
  useMutation({
    mutationFn: async (albumIdsByMemoryId) => {
      for (const [memoryId, albumId] of Object.entries(albumIdsByMemoryId)) {
        storeMemory(await updateMemory(memoryId, { album_id: albumId }));
      }
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: albumKeys.list(childId) }),
  });
