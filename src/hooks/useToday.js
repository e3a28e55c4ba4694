import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../context/DeviceContext';
import { getToday } from '../utils/dates';

// Every UTC offset is a multiple of 15 minutes, so midnight always falls on one of these boundaries.
const QUARTER_HOUR_MS = 15 * 60 * 1000;

/** Returns today's calendar date in the phone's time zone, and re-renders when it changes. */
export const useToday = () => {
  const { locale } = useDevice();
  const [today, setToday] = useState(() => getToday(locale.getTimeZone()));

  useEffect(() => {
    let timer;

    const scheduleUpdate = () => {
      clearTimeout(timer);
      timer = setTimeout(updateToday, QUARTER_HOUR_MS - (Date.now() % QUARTER_HOUR_MS));
    };

    const updateToday = () => {
      setToday(getToday(locale.getTimeZone()));
      scheduleUpdate();
    };

    // Timers are suspended in the background, and the time zone can change there.
    const appStateSubscription = AppState.addEventListener('change', updateToday);
    scheduleUpdate();

    return () => {
      appStateSubscription.remove();
      clearTimeout(timer);
    };
  }, [locale]);

  return today;
};
