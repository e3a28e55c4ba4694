export const mediaCompressor = {};
