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
import { useCreateMutation } from './useCreateMutation';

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

const refreshEntries = (childId) =>
  queryClient.invalidateQueries({ queryKey: growthKeys.entries(childId) });

export const useCreateGrowthEntryMutation = (childId) =>
  useCreateMutation({
    createRow: (id, fields) => createGrowthEntry(childId, { id, ...fields }),
    onSuccess: () => refreshEntries(childId),
  });

export const useUpdateGrowthEntryMutation = (childId, entryId) =>
  useMutation({
    mutationFn: (changes) => updateGrowthEntry(entryId, changes),
    onSuccess: () => refreshEntries(childId),
  });

export const useDeleteGrowthEntryMutation = (childId) =>
  useMutation({ mutationFn: deleteGrowthEntry, onSuccess: () => refreshEntries(childId) });
