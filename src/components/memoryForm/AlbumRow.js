import { useAlbumsQuery } from '../../hooks/useAlbums';
import { useDisclosure } from '../../hooks/useDisclosure';
import AlbumPickerSheet from '../albums/AlbumPickerSheet';
import ListRow from '../ListRow';

const AlbumRow = ({ child, label = 'Album', value, onChange }) => {
  const sheet = useDisclosure();
  const { data: albums } = useAlbumsQuery(child.id);
  const isTitleUnknown = value !== null && albums === undefined;
  const title = isTitleUnknown
    ? 'In an album'
    : (albums?.find(({ id }) => id === value)?.title ?? 'No album');

  return (
    <>
      <ListRow
        icon="image-album"
        tone="note"
        title={title}
        subtitle={label}
        label={`${label}, ${title}`}
        onPress={sheet.open}
      />
      <AlbumPickerSheet
        visible={sheet.visible}
        onDismiss={sheet.close}
        child={child}
        value={value}
        onSelect={onChange}
      />
    </>
  );
};

export default AlbumRow;
