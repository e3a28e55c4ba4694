import { createPersistedStore } from './createPersistedStore';

// A membership id identifies both the user and the child.
const useBirthPromptStore = createPersistedStore({
  name: 'birthPrompt',
  version: 1,
  initialState: { dismissedMembershipIds: [] },
});

export const useIsBirthPromptDismissed = (child) =>
  useBirthPromptStore((state) => state.dismissedMembershipIds.includes(child.membership_id));

export const dismissBirthPrompt = (child) =>
  useBirthPromptStore.setState((state) => ({
    dismissedMembershipIds: [...state.dismissedMembershipIds, child.membership_id],
  }));
