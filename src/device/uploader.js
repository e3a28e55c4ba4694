export const uploader = {};
