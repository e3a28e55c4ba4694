import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { isQueuedTile } from '../utils/tiles';

/** Returns a stable function that opens a tile. An unsent memory opens in its form, unless it failed. */
export const useOpenTile = () => {
  const navigation = useNavigation();
  return useCallback(
    (tile) =>
      tile.upload_state === 'failed'
        ? navigation.navigate('Uploads')
        : navigation.navigate(isQueuedTile(tile) ? 'EditMemory' : 'MemoryDetail', {
            memoryId: tile.id,
          }),
    [navigation],
  );
};
