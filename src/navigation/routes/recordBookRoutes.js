export const recordBookRoutes = {};
