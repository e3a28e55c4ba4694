import { useCreateAlbumMutation } from '../../hooks/useAlbums';
import AlbumTitleSheet from './AlbumTitleSheet';

const NewAlbumForm = ({ childId, ...sheetProps }) => {
  const createMutation = useCreateAlbumMutation(childId);

  return (
    <AlbumTitleSheet
      visible
      title="New album"
      submitLabel="Create album"
      mutation={createMutation}
      {...sheetProps}
    />
  );
};

/** Each opening mounts a new mutation, because an abandoned attempt's id would rename its album. */
const NewAlbumSheet = ({ visible, ...formProps }) => visible && <NewAlbumForm {...formProps} />;

export default NewAlbumSheet;
