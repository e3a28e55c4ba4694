import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useNewNotificationIds } from '../../hooks/useNewNotificationIds';
import { useOpenTimeline } from '../../hooks/useOpenTimeline';
import EmptyState from '../EmptyState';
import NotificationPermissionNotice from '../NotificationPermissionNotice';
import PagedList from '../PagedList';
import NotificationRow from './NotificationRow';

/** The loaded pages of `useNotificationsQuery`. Showing them marks them as read. */
const NotificationList = ({ query }) => {
  const navigation = useNavigation();
  const openTimeline = useOpenTimeline();
  const newIds = useNewNotificationIds(query.data);

  const handleMemoryPress = ({ id }) => navigation.navigate('MemoryDetail', { memoryId: id });

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <NotificationRow
          notification={item}
          isNew={newIds.has(item.id)}
          onMemoryPress={handleMemoryPress}
          onTimelinePress={() => openTimeline(item.child_id)}
        />
      )}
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
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  notice: { marginBottom: SPACING.md },
});

export default NotificationList;
