import { apiClient } from '../api/client';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const PAGE_SIZE = 30;

/** @returns {Promise<Schemas['Page_NotificationRead_']>} */
export const listNotifications = async (cursor) => {
  const response = await apiClient.get('/notifications', { params: { cursor, limit: PAGE_SIZE } });
  return response.data;
};

/** @returns {Promise<number>} */
export const getUnreadCount = async () => {
  const response = await apiClient.get('/notifications/unread-count');
  return response.data.unread_count;
};

export const markNotificationRead = async (notificationId) => {
  await apiClient.post('/notifications/read', { notification_id: notificationId });
};

export const markAllNotificationsRead = async () => {
  await apiClient.post('/notifications/read', {});
};
