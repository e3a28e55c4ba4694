import { ERROR_MESSAGES, UNEXPECTED_ERROR_MESSAGE } from '../constants/errorMessages';

/** Returns the cause of `error` in the users' words. */
export const getErrorMessage = (error) => ERROR_MESSAGES[error?.code] ?? UNEXPECTED_ERROR_MESSAGE;
