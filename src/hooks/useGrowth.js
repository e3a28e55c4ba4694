import { useMutation, useQuery } from '@tanstack/react-query';

import { queryClient } from '../api/queryClient';
import {
  createGrowthEntry,
  deleteGrowthEntry,
  getGrowthCurves,
  listGrowthEntries,
  updateGrowthEntry,
} from '../services/growthService';
import { childKeys } from './useChildren';

export const growthKeys = {
  all: (childId) => [...childKeys.detail(childId), 'growth'],
  entries: (childId) => [...growthKeys.all(childId), 'entries'],
  curves: (childId) => [...growthKeys.all(childId), 'curves'],
};

export const useGrowthEntriesQuery = (childId) =>
  useQuery({
    queryKey: growthKeys.entries(childId),
    queryFn: () => listGrowthEntries(childId),
    meta: { persist: true },
  });

export const useGrowthCurvesQuery = (childId) =>
  useQuery({
    queryKey: growthKeys.curves(childId),
    queryFn: () => getGrowthCurves(childId),
    meta: { persist: true },
  });

export const refreshGrowth = (childId) =>
  queryClient.invalidateQueries({ queryKey: growthKeys.all(childId) });

const useGrowthMutation = (childId, mutationFn) =>
  useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: growthKeys.entries(childId) }),
  });

/** Updates the entry with entryId, or creates one when entryId is undefined. */
export const useSaveGrowthEntryMutation = (childId, entryId) =>
  useGrowthMutation(childId, (fields) =>
    entryId ? updateGrowthEntry(entryId, fields) : createGrowthEntry(childId, fields),
  );

export const useDeleteGrowthEntryMutation = (childId) =>
  useGrowthMutation(childId, deleteGrowthEntry);
