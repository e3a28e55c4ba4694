import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { useNewNotificationIds } from '../../hooks/useNewNotificationIds';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { getErrorMessage } from '../../utils/getErrorMessage';
import EmptyState from '../EmptyState';
import ListSkeleton from '../ListSkeleton';
import Notice from '../Notice';
import NotificationPermissionNotice from './NotificationPermissionNotice';
import NotificationRow from './NotificationRow';

const NextPageStatus = ({ query }) => {
  if (query.isFetchingNextPage) {
    return <ListSkeleton rowCount={1} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(query.error)}
        actionLabel="Try again"
        onAction={() => query.fetchNextPage()}
      />
    );
  }
  return null;
};

/** The loaded pages of `useNotificationsQuery`. Showing them marks them as read. */
const NotificationList = ({ query }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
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
      ListFooterComponent={<NextPageStatus query={query} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      {...refreshProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  notice: { marginBottom: SPACING.md },
});

export default NotificationList;
