import { useState } from 'react';

import { MAX_VIDEO_DURATION_S } from '../constants/media';
import { useDevice } from '../context/DeviceContext';
import { showToast } from '../stores/toastStore';

const FAILURE_MESSAGES = {
  camera: 'The camera didn’t open. Please try again.',
  library: 'That didn’t load from your library. If it’s kept in the cloud, check your connection.',
};

/**
 * Opens the camera or the library after asking for its permission.
 * Render `<PickerPermissionSheet {...permissionSheetProps} />`.
 */
export const useAssetPicker = () => {
  const { mediaPicker } = useDevice();
  const [deniedSource, setDeniedSource] = useState(null);

  /** Resolves with no assets after a denial, a cancellation or a failure. */
  const pickAssets = async ({ source, kinds }, selectionLimit) => {
    const isCamera = source === 'camera';
    try {
      const isGranted = isCamera
        ? await mediaPicker.requestCameraPermission()
        : await mediaPicker.requestLibraryPermission();
      if (!isGranted) {
        setDeniedSource(source);
        return [];
      }
      return isCamera
        ? await mediaPicker.captureWithCamera({
            kind: kinds[0],
            maxDurationS: MAX_VIDEO_DURATION_S,
          })
        : await mediaPicker.pickFromLibrary({ kinds, selectionLimit });
    } catch {
      showToast(FAILURE_MESSAGES[source]);
      return [];
    }
  };

  return {
    pickAssets,
    permissionSheetProps: { source: deniedSource, onDismiss: () => setDeniedSource(null) },
  };
};
