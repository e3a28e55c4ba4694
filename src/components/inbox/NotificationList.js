import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useNewNotificationIds } from '../../hooks/useNewNotificationIds';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import EmptyState from '../EmptyState';
import PagedListFooter from '../grid/PagedListFooter';
import NotificationPermissionNotice from './NotificationPermissionNotice';
import NotificationRow from './NotificationRow';

/** The loaded pages of `useNotificationsQuery`. Showing them marks them as read. */
const NotificationList = ({ query }) => {
  const navigation = useNavigation();
  const newIds = useNewNotificationIds(query.data);
  const refreshProps = usePullToRefresh(query.refetch);

  const handleMemoryPress = ({ id }) => navigation.navigate('MemoryDetail', { memoryId: id });

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  };

  return (
    <FlatList
      data={query.data}
      renderItem={({ item }) => (
        <NotificationRow
          notification={item}
          isNew={newIds.has(item.id)}
          onMemoryPress={handleMemoryPress}
        />
      )}
      onEndReached={handleEndReached}
      ListHeaderComponent={
        <NotificationPermissionNotice
          reason="Hear about new memories, comments and likes without opening Dandle."
          style={styles.notice}
        />
      }
      ListEmptyComponent={
        <EmptyState
          illustration="inbox"
          title="All quiet for now"
          message="New memories, comments and likes will appear here."
        />
      }
      ListFooterComponent={
        <PagedListFooter
          isLoading={query.isFetchingNextPage}
          error={query.isFetchNextPageError ? query.error : null}
          onRetry={query.fetchNextPage}
        />
      }
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  notice: { marginBottom: SPACING.md },
});

export default NotificationList;
