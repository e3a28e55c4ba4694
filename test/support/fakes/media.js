export const createMediaFakes = () => ({});
