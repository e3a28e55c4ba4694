import { createPersistedStore } from './createPersistedStore';

export const useSelectedChildStore = createPersistedStore({
  name: 'selectedChild',
  version: 1,
  initialState: { childId: null },
});

export const selectChild = (childId) => useSelectedChildStore.setState({ childId });
