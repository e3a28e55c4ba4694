export const defineBackgroundSync = (_device) => {};
