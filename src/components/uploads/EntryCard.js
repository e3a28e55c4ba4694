import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useChild } from '../../hooks/useChildren';
import { useQueueState, useUploadQueue } from '../../hooks/useUploadQueue';
import { FORM_KEYS } from '../../uploads/drafts';
import { getUploadState } from '../../uploads/queuedTiles';
import { formatDate } from '../../utils/dates';
import ProgressBar from '../ProgressBar';
import EntryFailure from './EntryFailure';
import UnsentCard from './UnsentCard';

const BADGES = {
  pending: { label: 'Waiting', tone: 'warning', icon: 'clock-outline' },
  uploading: { label: 'Uploading', tone: 'primary', icon: 'cloud-upload-outline' },
  held: { label: 'Being edited', tone: 'note', icon: 'pencil-outline' },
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
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const uploadState = useQueueState((state) => getUploadState(state, entry));
  const child = useChild(entry.memory.child_id);
  const isNewMemory = entry.action === 'create';

  const handleEdit = () => navigation.navigate('EditMemory', { memoryId: entry.memory.id });

  const handleDiscard = async () => {
    await queue.removeEntry(entry.id);
    if (isNewMemory) {
      await queue.discardDraft(FORM_KEYS.edit(entry.memory.id));
    }
  };

  return (
    <UnsentCard
      title={formatDate(entry.memory.taken_on)}
      childName={entry.childName}
      badge={BADGES[uploadState]}
      story={entry.memory.story}
      items={entry.items}
      discardTitle={isNewMemory ? 'Discard this memory?' : 'Discard what you added?'}
      onEdit={isNewMemory && child ? handleEdit : undefined}
      onDiscard={handleDiscard}
    >
      {uploadState === 'uploading' && <ActiveProgressBar />}
      {uploadState === 'failed' && <EntryFailure entry={entry} />}
    </UnsentCard>
  );
};

export default memo(EntryCard);
