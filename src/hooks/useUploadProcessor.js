import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';
import { recoverDrafts } from '../uploads/drafts';
import { createEntrySender } from '../uploads/entrySender';
import { hasFailedInOutage } from '../uploads/failures';
import { startQueueProcessor } from '../uploads/queueProcessor';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { applyMemoryChange } from './memoryCache';
import { useIsOnline } from './useIsOnline';
import { useQueueState, useUploadQueue } from './useUploadQueue';

const retryAfterOutage = (queue) => {
  const failedEntries = queue.store.getState().entries.filter(hasFailedInOutage);
  return Promise.all(failedEntries.map(({ id }) => queue.retryEntry(id)));
};

/** Opens the signed-in user's queue, and sends its entries while the phone is online. */
export const useUploadProcessor = () => {
  const device = useDevice();
  const queue = useUploadQueue();
  const isOpen = useQueueState((state) => state.isOpen);
  const isOnline = useIsOnline();

  useEffect(() => {
    queue
      .open()
      .then(() => recoverDrafts(queue, device.mediaPicker))
      .catch(showStorageErrorToast);
  }, [device, queue]);

  useEffect(() => {
    if (!isOpen || !isOnline) {
      return undefined;
    }
    return startQueueProcessor({
      queue,
      sendEntry: createEntrySender({ device, queue, onSent: applyMemoryChange }),
      isForeground: () => focusManager.isFocused(),
    });
  }, [device, isOnline, isOpen, queue]);

  // The server starts each connection with `resync`, which shows that it can be reached again.
  useEffect(
    () =>
      device.pushService.onReceive(({ type }) => {
        if (type === 'resync') {
          retryAfterOutage(queue).catch(showStorageErrorToast);
        }
      }),
    [device, queue],
  );
};
