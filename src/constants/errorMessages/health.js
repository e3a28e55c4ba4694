export const HEALTH_ERROR_MESSAGES = {};
