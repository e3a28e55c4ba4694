import { createPersistedStore } from './createPersistedStore';

// A membership id identifies both the user and the child. Only one date's dismissals are kept.
const useOnThisDayStore = createPersistedStore({
  name: 'onThisDay',
  version: 1,
  initialState: { date: null, dismissedMembershipIds: [] },
});

const getDismissedIds = (state, date) => (state.date === date ? state.dismissedMembershipIds : []);

export const useIsOnThisDayDismissed = (child, date) =>
  useOnThisDayStore((state) => getDismissedIds(state, date).includes(child.membership_id));

export const dismissOnThisDay = (child, date) =>
  useOnThisDayStore.setState((state) => ({
    date,
    dismissedMembershipIds: [...getDismissedIds(state, date), child.membership_id],
  }));
