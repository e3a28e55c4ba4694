import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '../api/queryClient';
import { useDevice } from '../context/DeviceContext';
import { reconcileVaccineReminders } from '../reminders/reconcileVaccineReminders';
import {
  applyVaccineSchedule,
  createVaccineDose,
  deleteVaccineDose,
  listVaccineDoses,
  listVaccineSchedules,
  updateVaccineDose,
} from '../services/vaccinationService';
import { childKeys } from './useChildren';
import { useCreateMutation } from './useCreateMutation';
import { useToday } from './useToday';
import { useCurrentUser } from './useUser';

export const vaccinationKeys = {
  all: (childId) => [...childKeys.detail(childId), 'vaccinations'],
  doses: (childId) => [...vaccinationKeys.all(childId), 'doses'],
  schedules: (childId) => [...vaccinationKeys.all(childId), 'schedules'],
};

export const useVaccineDosesQuery = (childId) => {
  const today = useToday();
  const timeZone = useCurrentUser()?.time_zone;
  const query = useQuery({
    queryKey: vaccinationKeys.doses(childId),
    queryFn: () => listVaccineDoses(childId),
    refetchOnWindowFocus: 'always',
    meta: { persist: true },
  });
  const { refetch } = query;

  // The server derives each status from the date in the user's time zone.
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch, today, timeZone]);

  return query;
};

export const useVaccineSchedulesQuery = (childId) =>
  useQuery({
    queryKey: vaccinationKeys.schedules(childId),
    queryFn: () => listVaccineSchedules(childId),
    // The preview marks the doses that exist, so each visit starts from a new response.
    gcTime: 0,
  });

const useRefreshDoses = (childId) => {
  const device = useDevice();
  return () => {
    reconcileVaccineReminders(device);
    return queryClient.invalidateQueries({ queryKey: vaccinationKeys.doses(childId) });
  };
};

export const useCreateDoseMutation = (childId) =>
  useCreateMutation({
    createRow: (id, fields) => createVaccineDose(childId, { id, ...fields }),
    onSuccess: useRefreshDoses(childId),
  });

const useDoseMutation = (childId, mutationFn) =>
  useMutation({ mutationFn, onSuccess: useRefreshDoses(childId) });

export const useUpdateDoseMutation = (childId) =>
  useDoseMutation(childId, ({ id, ...changes }) => updateVaccineDose(id, changes));

export const useDeleteDoseMutation = (childId) => useDoseMutation(childId, deleteVaccineDose);

export const useApplyScheduleMutation = (childId) =>
  useDoseMutation(childId, (selection) => applyVaccineSchedule(childId, selection));
