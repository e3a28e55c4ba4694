import AlbumMenu from '../../components/albums/AlbumMenu';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FloatingAddButton from '../../components/FloatingAddButton';
import MemoryGrid from '../../components/grid/MemoryGrid';
import MemoryGridSkeleton from '../../components/grid/MemoryGridSkeleton';
import HeaderTitle from '../../components/HeaderTitle';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import UnavailableState from '../../components/UnavailableState';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { useAlbumsQuery } from '../../hooks/useAlbums';
import { useChild } from '../../hooks/useChildren';
import { useChildMemoryList } from '../../hooks/useMemoryList';
import { formatMemoryCount } from '../../utils/counts';

const ADD_LABEL = 'Add a new memory';

const AlbumDetail = ({ album, navigation }) => {
  const child = useChild(album.child_id);
  const list = useChildMemoryList(child.id, { album_id: album.id });
  const isParent = child.role === 'parent';
  const routeParams = { childId: child.id, albumId: album.id };

  const handleAddPress = () => navigation.navigate('AddMemory', routeParams);

  return (
    <Screen
      offlineMessage={OFFLINE_MESSAGES.viewing}
      scroll={false}
      headerLeft={
        <HeaderTitle
          title={album.title}
          subtitle={`${formatMemoryCount(album.memory_count)} of ${child.name}`}
        />
      }
      headerRight={isParent && <AlbumMenu album={album} />}
      floatingAction={
        child.can_add &&
        list.tiles.length > 0 && <FloatingAddButton label={ADD_LABEL} onPress={handleAddPress} />
      }
    >
      <MemoryGrid
        list={list}
        hasMonthHeaders={false}
        emptyState={
          <EmptyState
            illustration="albums"
            title="This album is empty"
            message={isParent && 'Fill it with memories you already have, or add a new one.'}
            actionLabel={isParent && 'Choose from the timeline'}
            onAction={() => navigation.navigate('AlbumMemories', routeParams)}
          >
            {child.can_add && <Button variant="text" label={ADD_LABEL} onPress={handleAddPress} />}
          </EmptyState>
        }
      />
    </Screen>
  );
};

const AlbumDetailScreen = ({ navigation, route }) => {
  const { childId, albumId } = route.params;
  const albumsQuery = useAlbumsQuery(childId);
  const album = albumsQuery.data?.find(({ id }) => id === albumId);

  if (album) {
    return <AlbumDetail album={album} navigation={navigation} />;
  }
  return (
    <Screen scroll={false} title="Album">
      <QueryBoundary query={albumsQuery} skeleton={<MemoryGridSkeleton />}>
        {() => <UnavailableState />}
      </QueryBoundary>
    </Screen>
  );
};

export default AlbumDetailScreen;
