import { useCreateAlbumMutation } from '../../hooks/useAlbums';
import AlbumTitleSheet from './AlbumTitleSheet';

const NewAlbumSheet = ({ childId, ...sheetProps }) => {
  const createMutation = useCreateAlbumMutation(childId);

  return (
    <AlbumTitleSheet
      title="New album"
      submitLabel="Create album"
      mutation={createMutation}
      {...sheetProps}
    />
  );
};

export default NewAlbumSheet;
