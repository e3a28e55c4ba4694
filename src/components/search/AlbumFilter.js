import { useDisclosure } from '../../hooks/useDisclosure';
import { toAlbumOption } from '../albums/AlbumPickerSheet';
import ListCard from '../ListCard';
import ListRow from '../ListRow';
import OptionSheet from '../OptionSheet';
import SectionTitle from '../SectionTitle';

const ANY_ALBUM_OPTION = { value: null, label: 'Any album', icon: 'image-album', tone: 'note' };

/** Selects one of the `albums` of `searchedChildren`, or none. Renders nothing without albums. */
const AlbumFilter = ({ searchedChildren, albums, albumId, onChange }) => {
  const sheet = useDisclosure();
  const title = albums.find((album) => album.id === albumId)?.title ?? ANY_ALBUM_OPTION.label;

  const albumOptions = albums.map((album) => {
    const option = toAlbumOption(album);
    const { name } = searchedChildren.find((child) => child.id === album.child_id);
    return { ...option, description: `${name} · ${option.description}` };
  });

  if (albums.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>Album</SectionTitle>
      <ListCard>
        <ListRow
          icon="image-album"
          tone="note"
          title={title}
          label={`Album, ${title}`}
          onPress={sheet.open}
        />
      </ListCard>
      <OptionSheet
        visible={sheet.visible}
        onDismiss={sheet.close}
        title="Search in an album"
        options={[ANY_ALBUM_OPTION, ...albumOptions]}
        value={albumId}
        onSelect={onChange}
      />
    </>
  );
};

export default AlbumFilter;
