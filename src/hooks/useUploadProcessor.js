import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';
import { recoverDrafts } from '../uploads/drafts';
import { createEntrySender } from '../uploads/entrySender';
import { startQueueProcessor } from '../uploads/queueProcessor';
import { showStorageErrorToast } from '../utils/uploadMessages';
import { applyMemoryChange } from './memoryCache';
import { useIsOnline } from './useIsOnline';
import { useQueueState, useUploadQueue } from './useUploadQueue';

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
    if (!isOpen || !isOnline) return undefined;
    return startQueueProcessor({
      queue,
      sendEntry: createEntrySender({ device, queue, onSent: applyMemoryChange }),
      isForeground: () => focusManager.isFocused(),
    });
  }, [device, isOnline, isOpen, queue]);
};
