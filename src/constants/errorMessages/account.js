export const ACCOUNT_ERROR_MESSAGES = {};
