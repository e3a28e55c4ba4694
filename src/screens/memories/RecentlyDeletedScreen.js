import { StyleSheet, View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import ListSkeleton from '../../components/ListSkeleton';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import QueryBoundary from '../../components/QueryBoundary';
import DeletedMemoryCard from '../../components/recentlyDeleted/DeletedMemoryCard';
import Screen from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { useDeletedMemoriesQuery } from '../../hooks/useDeletedMemories';
import { useToday } from '../../hooks/useToday';

const RETENTION_MESSAGE =
  'Deleted memories wait here for 30 days, where only parents can see them. Then they’re erased for good.';

const DeletedMemoryList = ({ query }) => {
  const today = useToday();

  if (query.data.length === 0) {
    return <EmptyState illustration="trash" title="Nothing deleted" message={RETENTION_MESSAGE} />;
  }
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <DeletedMemoryCard tile={item} today={today} />}
      ListHeaderComponent={<Notice icon="history" message={RETENTION_MESSAGE} />}
      contentContainerStyle={styles.content}
    />
  );
};

const RecentlyDeletedScreen = ({ route }) => {
  const query = useDeletedMemoriesQuery(route.params.childId);

  return (
    <Screen title="Recently deleted" scroll={false}>
      <QueryBoundary
        query={query}
        skeleton={
          <View style={styles.content}>
            <ListSkeleton />
          </View>
        }
      >
        {() => <DeletedMemoryList query={query} />}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

export default RecentlyDeletedScreen;
