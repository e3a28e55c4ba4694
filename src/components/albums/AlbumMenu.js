import { useNavigation } from '@react-navigation/native';

import { useDeleteAlbumMutation, useUpdateAlbumMutation } from '../../hooks/useAlbums';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../../stores/toastStore';
import MenuButton from '../MenuButton';
import MutationConfirmSheet from '../MutationConfirmSheet';
import AlbumTitleSheet from './AlbumTitleSheet';

/** A parent's "more" button for an album. */
const AlbumMenu = ({ album }) => {
  const navigation = useNavigation();
  const renameSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const updateMutation = useUpdateAlbumMutation(album.child_id, album.id);
  const deleteMutation = useDeleteAlbumMutation(album.child_id, album.id);
  const routeParams = { childId: album.child_id, albumId: album.id };

  const handleDeleted = () => {
    navigation.goBack();
    showToast('Album deleted');
  };

  const options = [
    {
      label: 'Add or remove memories',
      icon: 'image-plus',
      tone: 'accent',
      onPress: () => navigation.navigate('AlbumMemories', routeParams),
    },
    { label: 'Rename', icon: 'pencil', tone: 'primary', onPress: renameSheet.open },
    album.cover_media && {
      label: 'Choose cover',
      icon: 'image-album',
      tone: 'note',
      onPress: () => navigation.navigate('AlbumCover', routeParams),
    },
    {
      label: 'Delete album',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: deleteSheet.open,
    },
  ].filter(Boolean);

  return (
    <>
      <MenuButton label="Album options" title="This album" options={options} />
      <AlbumTitleSheet
        visible={renameSheet.visible}
        onDismiss={renameSheet.close}
        title="Rename album"
        submitLabel="Save"
        album={album}
        mutation={updateMutation}
      />
      <MutationConfirmSheet
        mutation={deleteMutation}
        visible={deleteSheet.visible}
        onDismiss={deleteSheet.close}
        title={`Delete “${album.title}”?`}
        message="Only the album goes. Its memories stay on the timeline."
        confirmLabel="Delete"
        onSuccess={handleDeleted}
      />
    </>
  );
};

export default AlbumMenu;
