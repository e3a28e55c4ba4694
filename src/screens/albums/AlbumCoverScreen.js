import { useState } from 'react';

import EmptyState from '../../components/EmptyState';
import MemoryGrid from '../../components/grid/MemoryGrid';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { useAlbumsQuery, useUpdateAlbumMutation } from '../../hooks/useAlbums';
import { useReadyMemoryList } from '../../hooks/useMemoryList';
import { showToast } from '../../stores/toastStore';

const AlbumCoverScreen = ({ navigation, route }) => {
  const { childId, albumId } = route.params;
  const album = useAlbumsQuery(childId).data?.find(({ id }) => id === albumId);
  const list = useReadyMemoryList(childId, { album_id: albumId });
  const updateMutation = useUpdateAlbumMutation(childId, albumId);
  const [chosenTile, setChosenTile] = useState(null);
  const coverMediaId = (chosenTile ?? album)?.cover_media?.id;

  const getSelectionProps = (tile) =>
    tile.cover_media && { isSelected: tile.cover_media.id === coverMediaId };

  const handleTilePress = (tile) =>
    tile.cover_media ? setChosenTile(tile) : showToast('Choose a photo or a video for the cover.');

  const handleSaved = () => {
    navigation.goBack();
    showToast('Cover changed');
  };

  return (
    <Screen
      scroll={false}
      leading="close"
      title="Choose a cover"
      footer={
        list.tiles.length > 0 && (
          <SubmitButton
            label="Use as cover"
            disabled={!chosenTile}
            mutation={updateMutation}
            onPress={() =>
              updateMutation.mutate({ cover_memory_id: chosenTile.id }, { onSuccess: handleSaved })
            }
          />
        )
      }
    >
      <MemoryGrid
        list={list}
        hasMonthHeaders={false}
        getTileProps={getSelectionProps}
        onTilePress={handleTilePress}
        emptyState={<EmptyState illustration="albums" title="This album is empty" />}
      />
    </Screen>
  );
};

export default AlbumCoverScreen;
