import { formatDate } from '../utils/dates';

export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

const SERVER_ERROR_MESSAGE = 'Dandle’s server is having trouble. Please try again in a moment.';

/** The users' words for each error code: a string, or a function of the error. */
export const ERROR_MESSAGES = {
  network_error: 'We can’t reach Dandle. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  server_error: SERVER_ERROR_MESSAGE,
  unavailable: SERVER_ERROR_MESSAGE,
  unauthenticated: 'Please sign in again.',
  forbidden: 'This is no longer available to you.',
  rate_limited: 'That’s a lot of tries. Please wait a few minutes and try again.',
  too_large: 'This is too large to send.',
  validation_failed: 'Something here doesn’t look right. Please check it and try again.',

  // Accounts
  code_invalid: 'That code is wrong or has expired. Check it, or ask for a new one.',
  delivery_failed: 'We couldn’t send the code just now. Please try again in a moment.',
  email_already_set: 'Your account already has an email. You can change it in Settings.',
  email_taken: 'There’s already an account with this email.',
  invalid_credentials: 'That email and password don’t match. Check them and try again.',
  method_not_offered: 'This Dandle server isn’t set up to send codes.',
  wrong_password: 'That isn’t your current password.',

  // Growth and vaccinations
  birth_date_required: 'Add the birth date first.',
  growth_entry_before_birth: ({ body }) =>
    `There’s a growth measurement from ${formatDate(body.measured_on)}, so the birth date has to ` +
    'be on or before that day. Change or delete the measurement first.',

  // Albums
  album_unavailable: 'That album has been deleted. Please choose another.',

  // Record book
  answer_changed: 'This answer has just been changed. Have a look at it, then try again.',

  // Memberships and invites
  creator_not_removable: 'The parent who started this album can’t be removed.',
  invite_invalid: 'This invite is no longer valid.',
  last_parent: 'Every child needs a parent. Invite a co-parent first, or delete the child.',

  // Uploads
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

/** By field name, for a value that passes the form's schema but that the server refuses with a 422. */
export const INVALID_FIELD_MESSAGES = {
  email: 'That address doesn’t look right. Check its spelling.',
  phone: 'That number doesn’t look right. Try it with the country code, such as +44.',
};

export const PHONE_STORAGE_ERROR_MESSAGE =
  'This couldn’t be saved on your phone. Free up some space and try again.';
