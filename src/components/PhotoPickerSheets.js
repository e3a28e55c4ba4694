import { ERROR_MESSAGES } from '../constants/errorMessages';
import { PHOTO_CAMERA, PHOTO_LIBRARY } from '../constants/mediaSources';
import { useDevice } from '../context/DeviceContext';
import { useAssetPicker } from '../hooks/useAssetPicker';
import { showToast } from '../stores/toastStore';
import { compressImage } from '../uploads/compressItem';
import OptionSheet from './OptionSheet';
import PickerPermissionSheet from './PickerPermissionSheet';

/**
 * Lets the user take or choose one photo. `onPick` receives `{ uri, width, height }` of a resized
 * copy in the cache directory. `onRemove` adds a Remove option.
 */
const PhotoPickerSheets = ({ onPick, onRemove, ...sheetProps }) => {
  const { files, mediaCompressor } = useDevice();
  const { pickAssets, permissionSheetProps } = useAssetPicker();

  const pickPhoto = async (mediaSource) => {
    const [asset] = await pickAssets(mediaSource, 1);
    if (!asset) {
      return;
    }
    await compressImage(mediaCompressor, asset.uri).then(onPick, () =>
      showToast(ERROR_MESSAGES.compression_failed),
    );
    // The picker's copy still holds the photo's location.
    await files.deleteFile(asset.uri);
  };

  const options = [PHOTO_CAMERA, PHOTO_LIBRARY].map((mediaSource) => ({
    ...mediaSource,
    onPress: () => pickPhoto(mediaSource),
  }));
  if (onRemove) {
    options.push({
      label: 'Remove photo',
      icon: 'trash-can-outline',
      destructive: true,
      onPress: onRemove,
    });
  }

  return (
    <>
      <OptionSheet options={options} {...sheetProps} />
      <PickerPermissionSheet {...permissionSheetProps} />
    </>
  );
};

export default PhotoPickerSheets;
