import ListSkeleton from '../../components/ListSkeleton';
import EditMemoryForm from '../../components/memoryForm/EditMemoryForm';
import QueuedMemoryForm from '../../components/memoryForm/QueuedMemoryForm';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import UnavailableState from '../../components/UnavailableState';
import QueueBoundary from '../../components/uploads/QueueBoundary';
import { RADIUS } from '../../constants/theme';
import { useChild } from '../../hooks/useChildren';
import { useMemoryQuery } from '../../hooks/useMemories';
import { useQueuedEntry } from '../../hooks/useUploadQueue';

const TITLE = 'Edit memory';

const FormSkeleton = () => (
  <>
    <Skeleton height={140} radius={RADIUS.card} />
    <Skeleton height={120} radius={RADIUS.card} />
    <ListSkeleton rowCount={3} />
  </>
);

const SentMemoryEditor = ({ memoryId, onSaved }) => {
  const memoryQuery = useMemoryQuery(memoryId);
  const memory = memoryQuery.data;
  const child = useChild(memory?.child_id);

  if (!child || !memory.can_edit || memoryQuery.error?.status === 403) {
    return (
      <Screen title={TITLE} leading="close">
        <QueryBoundary query={memoryQuery} skeleton={<FormSkeleton />}>
          {() => (
            <UnavailableState message="Only a parent, or whoever added it, can edit this memory." />
          )}
        </QueryBoundary>
      </Screen>
    );
  }

  return <EditMemoryForm title={TITLE} memory={memory} child={child} onSaved={onSaved} />;
};

const EditMemoryScreen = ({ navigation, route }) => {
  const { memoryId } = route.params;
  const entry = useQueuedEntry(memoryId);
  const entryChild = useChild(entry?.memory.child_id);

  const handleSaved = () => navigation.goBack();

  return (
    <QueueBoundary title={TITLE}>
      {entryChild ? (
        <QueuedMemoryForm title={TITLE} entry={entry} child={entryChild} onSaved={handleSaved} />
      ) : (
        <SentMemoryEditor memoryId={memoryId} onSaved={handleSaved} />
      )}
    </QueueBoundary>
  );
};

export default EditMemoryScreen;
