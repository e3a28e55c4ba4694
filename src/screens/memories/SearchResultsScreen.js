import EmptyState from '../../components/EmptyState';
import MemoryGrid from '../../components/grid/MemoryGrid';
import HeaderTitle from '../../components/HeaderTitle';
import Screen from '../../components/Screen';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { useAlbumsOfChildren } from '../../hooks/useAlbums';
import { useCachedChildren } from '../../hooks/useChildren';
import { useSearchResultList } from '../../hooks/useMemoryList';
import {
  formatSearchSummary,
  getEmptySearchHint,
  getSearchedChildren,
} from '../../utils/searchFilters';

const SearchResultsScreen = ({ navigation, route }) => {
  const { filters } = route.params;
  const list = useSearchResultList(filters);
  const searchedChildren = getSearchedChildren(useCachedChildren(), filters.child_id);
  const albums = useAlbumsOfChildren(searchedChildren.map((child) => child.id));
  const album = albums.find(({ id }) => id === filters.album_id);
  const hasSeveralChildren = searchedChildren.length > 1;

  const getChildNameProps = (tile) => ({
    childName: searchedChildren.find((child) => child.id === tile.child_id)?.name,
  });

  return (
    <Screen
      scroll={false}
      offlineMessage={OFFLINE_MESSAGES.searching}
      headerLeft={
        <HeaderTitle
          title="Results"
          subtitle={formatSearchSummary(filters, searchedChildren, album)}
        />
      }
    >
      <MemoryGrid
        list={list}
        child={hasSeveralChildren ? undefined : searchedChildren[0]}
        getTileProps={hasSeveralChildren ? getChildNameProps : undefined}
        emptyState={
          <EmptyState
            illustration="search"
            title="No memories found"
            message={getEmptySearchHint(filters)}
            actionLabel="Change search"
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
};

export default SearchResultsScreen;
