import { createPersistedStore } from './createPersistedStore';

/**
 * The screen that a link or a notification asked for, kept until the navigator has that screen.
 * It is persisted because the system can kill the app while an invitee reads a sign-up code.
 */
export const usePendingDestinationStore = createPersistedStore({
  name: 'pendingDestination',
  version: 1,
  initialState: { destination: null },
});

export const setPendingDestination = (destination) =>
  usePendingDestinationStore.setState({ destination });

export const useHasPendingInvite = () =>
  usePendingDestinationStore((state) => state.destination?.name === 'AcceptInvite');
