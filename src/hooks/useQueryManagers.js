import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '../context/DeviceContext';

/** Feeds the network and foreground states to React Query, where the rest of the app reads them. */
export const useQueryManagers = () => {
  const { network } = useDevice();

  useEffect(() => {
    onlineManager.setEventListener(network.subscribe);
  }, [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
};
