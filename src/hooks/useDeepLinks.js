import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '../context/DeviceContext';
import { getLinkDestination } from '../navigation/linking';
import { navigationRef } from '../navigation/navigationRef';
import {
  setPendingDestination,
  usePendingDestinationStore,
} from '../stores/pendingDestinationStore';
import { selectChild } from '../stores/selectedChildStore';

const handleUrl = (url) => {
  const destination = url && getLinkDestination(url);
  if (destination) {
    setPendingDestination(destination);
  }
};

const hasRoute = (routeName) =>
  navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes(routeName);

const openPendingDestination = () => {
  const { destination } = usePendingDestinationStore.getState();
  if (!destination || !hasRoute(destination.name)) {
    return;
  }
  setPendingDestination(null);
  if (destination.childId) {
    selectChild(destination.childId);
  }
  // navigate would reuse an open screen of the same name, along with its unsent text.
  navigationRef.dispatch(StackActions.push(destination.name, destination.params));
};

/**
 * Opens links and tapped notifications. React Navigation's `linking` option drops a link whose
 * screen is not mounted, and an invite has to wait for sign-up.
 */
export const useDeepLinks = () => {
  const { links } = useDevice();

  useEffect(() => {
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);

  useEffect(() => {
    openPendingDestination();
    return usePendingDestinationStore.subscribe(openPendingDestination);
  }, []);

  useEffect(() => navigationRef.addListener('state', openPendingDestination), []);
};
