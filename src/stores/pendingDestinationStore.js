import { create } from 'zustand';

/** The screen that a link or a notification asked for, kept until the navigator has that screen. */
export const usePendingDestinationStore = create(() => ({ destination: null }));

export const setPendingDestination = (destination) =>
  usePendingDestinationStore.setState({ destination });

export const useHasPendingInvite = () =>
  usePendingDestinationStore((state) => state.destination?.name === 'AcceptInvite');
