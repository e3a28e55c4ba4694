import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { useSelectedChildStore } from '../../src/stores/selectedChildStore';
import { startSession } from '../../src/stores/sessionStore';
import { apiMock, getRequestBodies } from '../support/apiMock';
import { killApp } from '../support/appLifecycle';
import { buildChild } from '../support/builders/accounts';
import { buildSession } from '../support/builders/auth';
import { buildInvitePreview } from '../support/builders/sharing';
import { createFakeDevice, createFakeLinks } from '../support/fakes';
import { createNotificationFakes } from '../support/fakes/notifications';
import { renderApp } from '../support/renderApp';

const INVITE_TITLE = 'Sam invited you to follow Leo';
const MEMORY_ROUTE = { name: 'MemoryDetail', params: { memoryId: 'memory-1' } };

const mockInvitePreview = () => apiMock.onGet('/invites/K7M29QX0').reply(200, buildInvitePreview());

const createInvitedDevice = () => {
  mockInvitePreview();
  return createFakeDevice({ links: createFakeLinks({ initialUrl: 'dandle://invite/K7M29QX0' }) });
};

const waitForRoute = (route) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));

test('an invite link opens Accept Invite on a cold start', async () => {
  await renderApp({ device: createInvitedDevice() });

  expect(await screen.findByText(INVITE_TITLE)).toBeOnTheScreen();
});

test('an invite link waits for sign-up', async () => {
  const { device } = await renderApp({ user: null, children: [], device: createInvitedDevice() });
  await screen.findByRole('button', { name: 'Sign in' });

  await act(() => startSession(device, buildSession()));

  expect(await screen.findByText(INVITE_TITLE)).toBeOnTheScreen();
});

test('an invite that waits for sign-up survives a restart', async () => {
  await renderApp({ user: null, device: createInvitedDevice() });
  await screen.findByText('You have an invite');
  await killApp();
  mockInvitePreview();
  const { device } = await renderApp({ user: null, children: [] });
  await screen.findByRole('button', { name: 'Sign in' });

  await act(() => startSession(device, buildSession()));

  expect(await screen.findByText(INVITE_TITLE)).toBeOnTheScreen();
});

test('an invite that has opened does not open again after a restart', async () => {
  await renderApp({ device: createInvitedDevice() });
  await screen.findByText(INVITE_TITLE);
  await killApp();

  await renderApp();

  await waitForRoute({ name: 'Home' });
});

test('a memory link opens the memory while the app runs', async () => {
  const { device } = await renderApp();
  await waitForRoute({ name: 'Home' });

  await act(async () => device.links.emitUrl('dandle://memories/memory-1'));

  await waitForRoute(MEMORY_ROUTE);
});

test('a notification that launches the app opens its memory and is marked read', async () => {
  const launchData = { type: 'activity', notificationId: 'notification-1', memoryId: 'memory-1' };

  await renderApp({ device: createFakeDevice(createNotificationFakes({ launchData })) });

  await waitForRoute(MEMORY_ROUTE);
  expect(getRequestBodies('post', '/notifications/read')).toEqual([
    { notification_id: 'notification-1' },
  ]);
});

test('a reminder that launches the app opens the vaccinations of its child', async () => {
  const launchData = { type: 'vaccine_reminder', childId: 'child-2' };

  await renderApp({
    children: [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })],
    device: createFakeDevice(createNotificationFakes({ launchData })),
  });

  await waitForRoute({ name: 'Vaccinations' });
  expect(useSelectedChildStore.getState().childId).toBe('child-2');
});
