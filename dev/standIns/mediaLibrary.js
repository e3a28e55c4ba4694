export const mediaLibrary = {};
