import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// By default NetInfo polls a third party's host on iOS. Dandle contacts only its own server, which
// can be on a network without internet access.
configure({ reachabilityShouldRun: () => false });

// iOS does not report a change that happens while the app is in the background.
AppState.addEventListener('change', (appState) => {
  if (appState === 'active') {
    refresh();
  }
});

export const network = {
  /** Calls `listener` with `isOnline`, now and on each change. Returns the unsubscribe function. */
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
