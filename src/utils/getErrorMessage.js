import { ERROR_MESSAGES, UNEXPECTED_ERROR_MESSAGE } from '../constants/errorMessages';

/** Returns the cause of `error` in the users' words. */
export const getErrorMessage = (error) => {
  const message = ERROR_MESSAGES[error?.code] ?? UNEXPECTED_ERROR_MESSAGE;
  return typeof message === 'function' ? message(error) : message;
};
