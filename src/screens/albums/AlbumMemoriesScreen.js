import { useState } from 'react';

import AppText from '../../components/AppText';
import ConfirmSheet from '../../components/ConfirmSheet';
import MemoryGrid from '../../components/grid/MemoryGrid';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import TimelineEmptyState from '../../components/timeline/TimelineEmptyState';
import { useDevice } from '../../context/DeviceContext';
import { useAssignAlbumsMutation } from '../../hooks/useAlbumAssignment';
import { useChild } from '../../hooks/useChildren';
import { useReadyMemoryList } from '../../hooks/useMemoryList';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { formatMemoryCount } from '../../utils/counts';

/** Chooses which of a child's memories are in an album. */
const AlbumMemoriesScreen = ({ navigation, route }) => {
  const { childId, albumId } = route.params;
  const { haptics } = useDevice();
  const child = useChild(childId);
  const list = useReadyMemoryList(childId);
  const assignMutation = useAssignAlbumsMutation(childId);
  const [isSelectedById, setIsSelectedById] = useState({});

  const isInAlbum = (tile) => tile.album_id === albumId;
  const isSelected = (tile) => isSelectedById[tile.id] ?? isInAlbum(tile);
  const changedTiles = list.tiles.filter((tile) => isSelected(tile) !== isInAlbum(tile));
  const movedCount = changedTiles.filter((tile) => tile.album_id && !isInAlbum(tile)).length;
  const guard = useUnsavedChangesGuard(changedTiles.length > 0);

  const handleTilePress = (tile) =>
    setIsSelectedById({ ...isSelectedById, [tile.id]: !isSelected(tile) });

  const handleSaved = () => {
    haptics.playSuccess();
    guard.allowLeaving();
    navigation.goBack();
  };

  const handleSave = () => {
    const assignments = changedTiles.map((tile) => [tile.id, isSelected(tile) ? albumId : null]);
    assignMutation.mutate(Object.fromEntries(assignments), { onSuccess: handleSaved });
  };

  const footer = (
    <>
      {movedCount > 0 && (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {`${formatMemoryCount(movedCount)} will move here from another album.`}
        </AppText>
      )}
      <SubmitButton label="Save album" mutation={assignMutation} onPress={handleSave} />
    </>
  );

  return (
    <Screen
      scroll={false}
      leading="close"
      title="Choose memories"
      footer={list.tiles.length > 0 && footer}
    >
      <MemoryGrid
        list={list}
        child={child}
        getTileProps={(tile) => ({ isSelected: isSelected(tile) })}
        onTilePress={handleTilePress}
        emptyState={
          <TimelineEmptyState
            child={child}
            onAddPress={() => navigation.replace('AddMemory', { childId, albumId })}
          />
        }
      />
      <ConfirmSheet {...guard.sheetProps} />
    </Screen>
  );
};

export default AlbumMemoriesScreen;
