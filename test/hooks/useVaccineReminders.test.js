import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { applyChildRemoval } from '../../src/hooks/useChildren';
import { useVaccineReminders } from '../../src/hooks/useVaccineReminders';
import { useReminderStore } from '../../src/stores/reminderStore';
import { endSession, updateSessionUser } from '../../src/stores/sessionStore';
import { buildUser } from '../support/builders/accounts';
import { mockPendingDoses } from '../support/mockRoutes';
import { renderAppHook } from '../support/renderScreen';

const renderWithReminder = async () => {
  mockPendingDoses([{}]);
  const view = await renderAppHook(useVaccineReminders);
  await waitFor(() => expect(view.device.notifications.scheduled).toHaveLength(1));
  return view;
};

test('returning to the foreground schedules a dose that a co-parent added', async () => {
  const { device } = await renderWithReminder();
  mockPendingDoses([{}, { id: 'dose-2' }]);

  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(device.notifications.scheduled).toHaveLength(2));
});

test('turning reminders off cancels them', async () => {
  const { device } = await renderWithReminder();

  await act(() => updateSessionUser(device, buildUser({ notify_vaccine: false })));

  await waitFor(() => expect(device.notifications.scheduled).toEqual([]));
});

test('losing access to a child cancels its reminders', async () => {
  const { device } = await renderWithReminder();
  mockPendingDoses([]);

  await act(async () => applyChildRemoval('child-1'));

  await waitFor(() => expect(device.notifications.scheduled).toEqual([]));
});

test('signing out removes the records of pending reminders', async () => {
  const { device, unmountAsync } = await renderWithReminder();

  await act(() => endSession(device));
  await unmountAsync();

  await waitFor(() => expect(useReminderStore.getState().fireTimes).toEqual({}));
});
