import PermissionDenied from './PermissionDenied';
import Sheet from './Sheet';

const PROMPTS = {
  camera: {
    title: 'Let Dandle use the camera',
    message: 'It’s only used when you take a photo or video. You can allow it in Settings.',
  },
  library: {
    title: 'Let Dandle open your photos',
    message: 'Only the ones you choose leave your phone. You can allow it in Settings.',
  },
};

/** Explains the denied permission of `source`, 'camera' or 'library'. It is hidden for null. */
const PickerPermissionSheet = ({ source, onDismiss }) => (
  <Sheet visible={source !== null} onDismiss={onDismiss} title="Permission needed">
    <PermissionDenied {...PROMPTS[source]} />
  </Sheet>
);

export default PickerPermissionSheet;
