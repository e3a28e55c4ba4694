export const createNotificationFakes = () => ({ notifications: { clearAll: jest.fn() } });
