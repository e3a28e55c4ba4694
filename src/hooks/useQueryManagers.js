import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../context/DeviceContext';

// An 'inactive' app is still running and visible, behind a permission prompt for example.
const applyAppState = (appState) => focusManager.setFocused(appState !== 'background');

/** Feeds the network and foreground states to React Query, where the rest of the app reads them. */
export const useQueryManagers = () => {
  const { network } = useDevice();

  useEffect(() => {
    onlineManager.setEventListener(network.subscribe);
  }, [network]);

  useEffect(() => {
    // iOS also renders the app when it launches it for a background task.
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => subscription.remove();
  }, []);
};
