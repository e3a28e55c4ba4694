export const RECORD_BOOK_ERROR_MESSAGES = {};
