import { FlatList } from 'react-native';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import PagedListFooter from './PagedListFooter';

/** A `FlatList` of an infinite `query` whose data is flat. It refreshes and loads further pages. */
const PagedList = ({ query, ...listProps }) => {
  const refreshProps = usePullToRefresh(query.refetch);

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  };

  return (
    <FlatList
      data={query.data}
      onEndReached={handleEndReached}
      ListFooterComponent={
        <PagedListFooter
          isLoading={query.isFetchingNextPage}
          error={query.isFetchNextPageError ? query.error : null}
          onRetry={query.fetchNextPage}
        />
      }
      {...refreshProps}
      {...listProps}
    />
  );
};

export default PagedList;
