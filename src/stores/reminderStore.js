import { createPersistedStore } from './createPersistedStore';

/**
 * The fire time of each vaccine reminder that this phone has scheduled, by reminder id.
 * It holds no personal data and outlasts a sign-out, so that signing in again repeats no reminder.
 */
export const useReminderStore = createPersistedStore({
  name: 'vaccineReminders',
  version: 1,
  initialState: { fireTimes: {} },
});
