import { useShallow } from 'zustand/react/shallow';

import { hasDraftContent } from '../uploads/drafts';
import { listSendableEntries } from '../uploads/entryEdit';
import { formatCount, formatMemoryCount } from '../utils/counts';
import { useIsOnline } from './useIsOnline';
import { useQueueState } from './useUploadQueue';

const summarizeQueue = (state, isOnline) => {
  const { entries, drafts, sentEntryCount, activeProgress } = state;
  const failedCount = entries.filter((entry) => entry.failure).length;
  const pendingCount = listSendableEntries(state).length;
  const draftCount = drafts.filter(hasDraftContent).length;

  if (pendingCount > 0 && isOnline) {
    const totalCount = sentEntryCount + pendingCount;
    return {
      tone: 'primary',
      icon: 'cloud-upload-outline',
      title:
        totalCount === 1
          ? 'Uploading 1 memory'
          : `Uploading ${sentEntryCount + 1} of ${formatMemoryCount(totalCount)}`,
      progress: (sentEntryCount + activeProgress) / totalCount,
    };
  }
  if (failedCount > 0) {
    const title = `${formatMemoryCount(failedCount)} didn’t upload`;
    return { tone: 'error', icon: 'cloud-alert-outline', title };
  }
  if (pendingCount > 0) {
    const title = `${formatMemoryCount(pendingCount)} waiting to upload`;
    return { tone: 'warning', icon: 'clock-outline', title };
  }
  if (draftCount > 0) {
    const title = `${formatCount(draftCount, 'draft')} to finish`;
    return { tone: 'note', icon: 'pencil-outline', title };
  }
  return null;
};

/** Returns `{ tone, icon, title, progress? }` for the whole queue, or null when it is empty. */
export const useUploadSummary = () => {
  const isOnline = useIsOnline();
  return useQueueState(useShallow((state) => summarizeQueue(state, isOnline)));
};
