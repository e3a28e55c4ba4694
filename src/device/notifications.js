export const notifications = { clearAll: async () => {} };
