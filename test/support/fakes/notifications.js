import { createFakeNotifications } from '../../../dev/fakeNotifications';
import { createFakePushService } from '../../../dev/fakePushService';

/** `options` are those of `createFakeNotifications`. */
export const createNotificationFakes = (options) => ({
  backgroundTasks: { defineTask: jest.fn(), registerTask: jest.fn(async () => {}) },
  notifications: createFakeNotifications(options),
  pushService: createFakePushService(),
});
