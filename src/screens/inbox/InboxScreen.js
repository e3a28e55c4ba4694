import { StyleSheet } from 'react-native';

import NotificationList from '../../components/inbox/NotificationList';
import ListSkeleton from '../../components/ListSkeleton';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import { OFFLINE_MESSAGES } from '../../constants/offlineMessages';
import { SPACING } from '../../constants/theme';
import { useNotificationsQuery } from '../../hooks/useNotifications';

const InboxScreen = () => {
  const notificationsQuery = useNotificationsQuery();

  return (
    <Screen offlineMessage={OFFLINE_MESSAGES.viewing} title="Notifications" scroll={false}>
      <QueryBoundary
        query={notificationsQuery}
        skeleton={<ListSkeleton rowCount={5} style={styles.skeleton} />}
      >
        {() => <NotificationList query={notificationsQuery} />}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});

export default InboxScreen;
