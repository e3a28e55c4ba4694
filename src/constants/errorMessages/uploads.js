export const UPLOAD_ERROR_MESSAGES = {
  cannot_add: 'You can no longer add memories to this album. A parent can allow it again.',
  compression_failed:
    'This file couldn’t be prepared. Your phone may be full, or the file damaged.',
  damaged_media: 'This file is damaged or incomplete.',
  file_too_large: 'This file is too large. The limit is 200 MB.',
  image_too_large: 'This photo is too large. The limit is 80 megapixels.',
  last_media_item: 'A memory needs at least one photo or video.',
  storage_full: 'Dandle’s server has run out of space. Please tell whoever looks after it.',
  too_many_media_items: 'This memory already has 20 photos and videos.',
  unsupported_media: 'This file isn’t a photo or video that Dandle can open.',
  video_too_long: 'This video is longer than 3 minutes.',
};

export const PHONE_STORAGE_ERROR_MESSAGE =
  'This couldn’t be saved on your phone. Free up some space and try again.';
