import { memo } from 'react';

import { useQueueState, useUploadQueue } from '../../hooks/useUploadQueue';
import { getUploadState } from '../../uploads/queuedTiles';
import { formatDate } from '../../utils/dates';
import ProgressBar from '../ProgressBar';
import EntryFailure from './EntryFailure';
import UnsentCard from './UnsentCard';

const BADGES = {
  pending: { label: 'Waiting', tone: 'warning', icon: 'clock-outline' },
  uploading: { label: 'Uploading', tone: 'primary', icon: 'cloud-upload-outline' },
  failed: { label: 'Didn’t upload', tone: 'error', icon: 'alert-circle-outline' },
};

const ActiveProgressBar = () => (
  <ProgressBar
    tone="primary"
    label="Upload progress"
    progress={useQueueState((state) => state.activeProgress)}
  />
);

const EntryCard = ({ entry }) => {
  const queue = useUploadQueue();
  const uploadState = useQueueState((state) => getUploadState(entry, state.activeEntryId));

  return (
    <UnsentCard
      title={formatDate(entry.memory.taken_on)}
      childName={entry.childName}
      badge={BADGES[uploadState]}
      story={entry.memory.story}
      items={entry.items}
      discardTitle={entry.action === 'create' ? 'Discard this memory?' : 'Discard what you added?'}
      onDiscard={() => queue.removeEntry(entry.id)}
    >
      {uploadState === 'uploading' && <ActiveProgressBar />}
      {uploadState === 'failed' && <EntryFailure entry={entry} />}
    </UnsentCard>
  );
};

export default memo(EntryCard);
