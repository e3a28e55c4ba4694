import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import {
  getUnreadCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/notificationService';

export const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unread-count'],
};

const refreshNotifications = () =>
  queryClient.invalidateQueries({ queryKey: notificationKeys.all });

const flattenPages = ({ pages }) => pages.flatMap(({ items }) => items);

export const useNotificationsQuery = () =>
  useInfiniteQuery({
    queryKey: notificationKeys.list,
    queryFn: ({ pageParam }) => listNotifications(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    staleTime: 0,
    meta: { persist: true },
  });

export const useUnreadCount = () =>
  useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: getUnreadCount,
    meta: { persist: true },
  }).data ?? 0;

export const useMarkNotificationReadMutation = () =>
  useMutation({ mutationFn: markNotificationRead, onSuccess: refreshNotifications });

export const useMarkAllNotificationsReadMutation = () =>
  useMutation({ mutationFn: markAllNotificationsRead, onSuccess: refreshNotifications });
