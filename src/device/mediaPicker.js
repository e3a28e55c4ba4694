export const mediaPicker = {};
