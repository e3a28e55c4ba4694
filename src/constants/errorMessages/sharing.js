export const SHARING_ERROR_MESSAGES = {};
