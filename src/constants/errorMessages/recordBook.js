export const RECORD_BOOK_ERROR_MESSAGES = {
  answer_changed: 'This answer has just been changed. Have a look at it, then try again.',
};
