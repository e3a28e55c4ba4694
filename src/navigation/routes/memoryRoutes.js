export const memoryRoutes = {};
