import { ACCOUNT_ERROR_MESSAGES } from './account';
import { HEALTH_ERROR_MESSAGES } from './health';
import { MEMORY_ERROR_MESSAGES } from './memories';
import { RECORD_BOOK_ERROR_MESSAGES } from './recordBook';
import { SHARING_ERROR_MESSAGES } from './sharing';
import { UPLOAD_ERROR_MESSAGES } from './uploads';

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
  ...ACCOUNT_ERROR_MESSAGES,
  ...HEALTH_ERROR_MESSAGES,
  ...MEMORY_ERROR_MESSAGES,
  ...RECORD_BOOK_ERROR_MESSAGES,
  ...SHARING_ERROR_MESSAGES,
  ...UPLOAD_ERROR_MESSAGES,
};
