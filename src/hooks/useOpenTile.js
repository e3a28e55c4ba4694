import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { isQueuedTile } from '../utils/tiles';

/** Returns a stable function that opens a tile's memory, or the upload queue if it is unsent. */
export const useOpenTile = () => {
  const navigation = useNavigation();
  return useCallback(
    (tile) =>
      isQueuedTile(tile)
        ? navigation.navigate('Uploads')
        : navigation.navigate('MemoryDetail', { memoryId: tile.id }),
    [navigation],
  );
};
