import EditMemoryForm from '../../components/memoryForm/EditMemoryForm';
import MemoryFormSkeleton from '../../components/memoryForm/MemoryFormSkeleton';
import QueuedMemoryForm from '../../components/memoryForm/QueuedMemoryForm';
import QueryBoundary from '../../components/QueryBoundary';
import Screen from '../../components/Screen';
import UnavailableState from '../../components/UnavailableState';
import QueueBoundary from '../../components/uploads/QueueBoundary';
import { useChild } from '../../hooks/useChildren';
import { useMemoryQuery } from '../../hooks/useMemories';
import { useQueuedEntry } from '../../hooks/useUploadQueue';

const TITLE = 'Edit memory';

const SentMemoryEditor = ({ memoryId, onSaved }) => {
  const memoryQuery = useMemoryQuery(memoryId);
  const memory = memoryQuery.data;
  const child = useChild(memory?.child_id);

  if (!child || !memory.can_edit || memoryQuery.error?.status === 403) {
    return (
      <Screen title={TITLE} leading="close">
        <QueryBoundary query={memoryQuery} skeleton={<MemoryFormSkeleton />}>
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
    <QueueBoundary title={TITLE} leading="close" skeleton={<MemoryFormSkeleton />}>
      {entryChild ? (
        <QueuedMemoryForm title={TITLE} entry={entry} onSaved={handleSaved} />
      ) : (
        <SentMemoryEditor memoryId={memoryId} onSaved={handleSaved} />
      )}
    </QueueBoundary>
  );
};

export default EditMemoryScreen;
