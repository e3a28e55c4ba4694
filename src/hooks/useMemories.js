import { useQuery } from '@tanstack/react-query';

import {
  getMemory,
  listDayCounts,
  listMonthCounts,
  listOnThisDayMemories,
} from '../services/memoryService';
import { refreshCommentDraftChild } from '../stores/commentDraftStore';
import { showStorageErrorToast } from '../uploads/showStorageErrorToast';
import { childKeys } from './useChildren';

export const memoryKeys = {
  lists: (childId) => [...childKeys.detail(childId), 'memory-lists'],
  list: (childId, filters) => [...memoryKeys.lists(childId), filters],
  summaries: (childId) => [...childKeys.detail(childId), 'memory-summaries'],
  monthCounts: (childId) => [...memoryKeys.summaries(childId), 'month-counts'],
  dayCounts: (childId, month) => [...memoryKeys.summaries(childId), 'day-counts', month],
  onThisDay: (childId, date) => [...memoryKeys.summaries(childId), 'on-this-day', date],
  deleted: (childId) => [...memoryKeys.summaries(childId), 'deleted'],
  searches: ['memory-searches'],
  search: (filters) => [...memoryKeys.searches, filters],
  details: ['memories'],
  detail: (memoryId) => [...memoryKeys.details, memoryId],
  comments: (memoryId) => [...memoryKeys.detail(memoryId), 'comments'],
  likers: (memoryId) => [...memoryKeys.detail(memoryId), 'likers'],
};

const fetchMemory = async (memoryId) => {
  const memory = await getMemory(memoryId);
  refreshCommentDraftChild(memory).catch(showStorageErrorToast);
  return memory;
};

export const useMemoryQuery = (memoryId) =>
  useQuery({
    queryKey: memoryKeys.detail(memoryId),
    queryFn: () => fetchMemory(memoryId),
    meta: { persist: true },
  });

export const useMonthCountsQuery = (childId) =>
  useQuery({
    queryKey: memoryKeys.monthCounts(childId),
    queryFn: () => listMonthCounts(childId),
  });

export const useDayCountsQuery = (childId, month) =>
  useQuery({
    queryKey: memoryKeys.dayCounts(childId, month),
    queryFn: () => listDayCounts(childId, month),
  });

export const useOnThisDayQuery = (childId, today) =>
  useQuery({
    queryKey: memoryKeys.onThisDay(childId, today),
    queryFn: () => listOnThisDayMemories(childId),
    meta: { persist: true },
  });
