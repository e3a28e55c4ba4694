// Each value is both an `OptionSheet` option and the first argument of `pickAssets`.
const LIBRARY = { source: 'library', label: 'Choose from library', tone: 'note' };

export const PHOTO_CAMERA = {
  source: 'camera',
  kinds: ['image'],
  label: 'Take a photo',
  icon: 'camera-outline',
  tone: 'primary',
};
export const VIDEO_CAMERA = {
  source: 'camera',
  kinds: ['video'],
  label: 'Record a video',
  icon: 'video-outline',
  tone: 'accent',
};
export const PHOTO_LIBRARY = { ...LIBRARY, kinds: ['image'], icon: 'image-multiple-outline' };
export const VIDEO_LIBRARY = { ...LIBRARY, kinds: ['video'], icon: 'play-box-multiple-outline' };
export const MEDIA_LIBRARY = { ...PHOTO_LIBRARY, kinds: ['image', 'video'] };
