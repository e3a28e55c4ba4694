import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';
import { getReminderId } from '../reminders/planReminders';
import { reconcileVaccineReminders } from '../reminders/reconcileVaccineReminders';
import { useReminderStore } from '../stores/reminderStore';
import { useChildrenQuery } from './useChildren';
import { useNotificationPermission } from './useNotificationPermission';
import { useToday } from './useToday';
import { useCurrentUser } from './useUser';

/** Keeps the phone's reminders current for as long as the session lasts. */
export const useVaccineReminders = () => {
  const device = useDevice();
  const user = useCurrentUser();
  const today = useToday();
  const { data: children } = useChildrenQuery();
  const { status: permissionStatus } = useNotificationPermission();

  useEffect(() => {
    if (permissionStatus) {
      reconcileVaccineReminders(device);
    }
  }, [device, permissionStatus, user?.notify_vaccine, user?.time_zone, children, today]);

  useEffect(() => {
    const handleStateChange = (isActive) => isActive && reconcileVaccineReminders(device);
    const unsubscribeFromFocus = focusManager.subscribe(handleStateChange);
    const unsubscribeFromNetwork = onlineManager.subscribe(handleStateChange);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      // Sign-out cancels the pending reminders, and this run stops them from counting as fired.
      reconcileVaccineReminders(device);
    };
  }, [device]);
};

/** Returns the epoch time of the dose's reminder on this phone, or undefined without one. */
export const useReminderTime = (dose) =>
  useReminderStore((state) => state.fireTimes[getReminderId(dose)]);

/** Returns a function that shows the system's permission prompt if reminders still need it. */
export const useReminderPermissionPrompt = () => {
  const user = useCurrentUser();
  const { status, requestPermission } = useNotificationPermission();
  return () => {
    if (user.notify_vaccine && status === 'undetermined') {
      requestPermission();
    }
  };
};
