import { useMutation } from '@tanstack/react-query';

import { useDevice } from '../context/DeviceContext';
import { showToast } from '../stores/toastStore';
import { saveMediaToPhone } from '../uploads/saveMediaToPhone';
import { formatItemCounts } from '../utils/uploadMessages';

/**
 * `saveToPhone(items, { onSuccess })` asks for permission, saves each item and reports the outcome
 * in a toast. `onSuccess` receives false after a denial.
 */
export const useSaveToPhone = () => {
  const device = useDevice();

  const saveItems = async (items) => {
    if (!(await device.mediaLibrary.requestSavePermission())) {
      showToast('Dandle needs your permission to save to your photos.', {
        actionLabel: 'Open Settings',
        onAction: device.links.openSettings,
      });
      return false;
    }
    for (const item of items) {
      await saveMediaToPhone(device, item);
    }
    showToast(`${formatItemCounts(items)} saved to your phone`);
    return true;
  };

  const { mutate, isPending } = useMutation({
    mutationFn: saveItems,
    onError: () =>
      showToast('That didn’t save. Check your connection and free space, then try again.'),
  });

  return { saveToPhone: mutate, isSaving: isPending };
};
