import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import DraftCard from '../../components/uploads/DraftCard';
import EntryCard from '../../components/uploads/EntryCard';
import QueueBoundary from '../../components/uploads/QueueBoundary';
import UploadSummaryCard from '../../components/uploads/UploadSummaryCard';
import { SPACING } from '../../constants/theme';
import { useQueueState, useRetryUpload, useUnsentMemoryCount } from '../../hooks/useUploadQueue';
import { hasDraftContent } from '../../uploads/drafts';
import { formatMemoryCount } from '../../utils/counts';

const TITLE = 'Uploads';

const renderRecord = ({ item: record }) =>
  record.formKey ? <DraftCard draft={record} /> : <EntryCard entry={record} />;

const UnsentList = () => {
  const insets = useSafeAreaInsets();
  const retryUpload = useRetryUpload();
  const entries = useQueueState((state) => state.entries);
  const drafts = useQueueState((state) => state.drafts).filter(hasDraftContent);
  const unreadableRecordCount = useQueueState((state) => state.unreadableRecordCount);
  const failedEntries = entries.filter((entry) => entry.failure);
  const pendingEntries = entries.filter((entry) => !entry.failure);

  const handleRetryAll = () => failedEntries.forEach((entry) => retryUpload(entry.memory.id));

  // FlashList would recycle a card, with its open discard sheet, for the next entry.
  return (
    <FlatList
      data={[...failedEntries, ...drafts, ...pendingEntries]}
      renderItem={renderRecord}
      windowSize={5}
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.lg }]}
      ListHeaderComponent={
        <View style={styles.header}>
          <UploadSummaryCard progressHint="Keep Dandle open. If you leave, it carries on next time." />
          {unreadableRecordCount > 0 && (
            <Notice
              tone="warning"
              message={`${formatMemoryCount(unreadableRecordCount)} on this phone can’t be opened by this version of Dandle. Nothing has been deleted. Please update the app.`}
            />
          )}
          {failedEntries.length > 1 && (
            <Button compact icon="refresh" label="Retry all" onPress={handleRetryAll} />
          )}
        </View>
      }
    />
  );
};

const UploadsScreen = ({ navigation }) => {
  const unsentMemoryCount = useUnsentMemoryCount();

  return (
    <QueueBoundary title={TITLE}>
      <Screen
        title={TITLE}
        scroll={false}
        offlineMessage="You’re offline. Uploads will carry on later."
      >
        {unsentMemoryCount > 0 ? (
          <UnsentList />
        ) : (
          <EmptyState
            illustration="uploads"
            title="All safely uploaded"
            message="New memories wait here on your phone until they’ve reached the album."
            actionLabel="Done"
            onAction={navigation.goBack}
          />
        )}
      </Screen>
    </QueueBoundary>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  header: { gap: SPACING.md },
});

export default UploadsScreen;
