export const MEMORY_ERROR_MESSAGES = {};
