export const UPLOAD_ERROR_MESSAGES = {};
