import { addEventListener, configure } from '@react-native-community/netinfo';

// By default NetInfo polls a third party's host on iOS. Dandle contacts only its own server, which
// can be on a network without internet access.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener` with `isOnline`, now and on each change. Returns the unsubscribe function. */
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
