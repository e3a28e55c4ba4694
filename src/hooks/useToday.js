import { startOfTomorrow } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '../utils/dates';

const subscribeToDateChange = (onDateChange) => {
  let midnightTimer;

  const scheduleMidnightTimer = () => {
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(handleClockEvent, startOfTomorrow().getTime() - Date.now());
  };

  const handleClockEvent = () => {
    scheduleMidnightTimer();
    onDateChange();
  };

  // Timers are suspended in the background, and the time zone can change there.
  const appStateSubscription = AppState.addEventListener('change', handleClockEvent);
  scheduleMidnightTimer();

  return () => {
    appStateSubscription.remove();
    clearTimeout(midnightTimer);
  };
};

/** Returns today's calendar date, and re-renders when it changes. */
export const useToday = () => useSyncExternalStore(subscribeToDateChange, getToday);
