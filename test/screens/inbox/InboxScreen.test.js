import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import InboxScreen from '../../../src/screens/inbox/InboxScreen';
import { useSelectedChildStore } from '../../../src/stores/selectedChildStore';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildNotification } from '../../support/builders/sharing';
import { createFakeDevice } from '../../support/fakes';
import { createNotificationFakes } from '../../support/fakes/notifications';
import { pressButton } from '../../support/interactions';
import { mockNotifications } from '../../support/mockRoutes';
import { renderScreen } from '../../support/renderScreen';

const PHOTO = {
  id: 'memory-2',
  type: 'photo',
  cover_media: { id: 'media-1', kind: 'image', url: '/full', thumbnail_url: '/thumbnail' },
};

const renderInbox = (items, permissionStatus = 'granted') => {
  mockNotifications(items);
  const device = createFakeDevice(createNotificationFakes({ permissionStatus }));
  return renderScreen(InboxScreen, { device });
};

test.each([
  [{ memories: [PHOTO] }, 'Dad added a photo of Mia'],
  [{ memory_count: 6 }, 'Dad added 6 memories of Mia'],
  [{ kind: 'like' }, 'Dad liked your note about Mia'],
  [{ kind: 'comment', actor_name: null }, 'A former member commented on your note about Mia'],
])('describes %j', async (fields, expectedText) => {
  await renderInbox([buildNotification(fields)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a tap opens the memory', async () => {
  const { onNavigate } = await renderInbox([buildNotification()]);

  await pressButton(/added a note/);

  expect(onNavigate).toHaveBeenCalledWith('MemoryDetail', { memoryId: 'memory-1' });
});

test('each preview of a batch opens its own memory', async () => {
  const memories = [...buildNotification().memories, PHOTO];
  const { onNavigate } = await renderInbox([buildNotification({ memory_count: 2, memories })]);

  await pressButton('Open memory 2 of 2');

  expect(onNavigate).toHaveBeenCalledWith('MemoryDetail', { memoryId: 'memory-2' });
});

test('a batch with more memories than previews leads to its child’s timeline', async () => {
  const memories = [...buildNotification().memories, PHOTO];
  const { onNavigate } = await renderInbox([
    buildNotification({ child_id: 'child-2', memory_count: 7, memories }),
  ]);

  await pressButton('See 5 more on the timeline');

  expect(onNavigate).toHaveBeenCalledWith('Main', { screen: 'Home' });
  expect(useSelectedChildStore.getState().childId).toBe('child-2');
});

test('opening the inbox marks its notifications read', async () => {
  await renderInbox([buildNotification()]);

  await waitFor(() => expect(getRequestBodies('post', '/notifications/read')).toEqual([{}]));
});

test('nothing is marked read while the app is in the background', async () => {
  focusManager.setFocused(false);

  await renderInbox([buildNotification()]);

  await screen.findByText(/added a note/);
  expect(apiMock.history.post).toHaveLength(0);
});

test('an empty inbox says what will appear', async () => {
  await renderInbox([]);

  expect(await screen.findByText('All quiet for now')).toBeOnTheScreen();
});

test('offers the permission prompt until it is answered', async () => {
  await renderInbox([], 'undetermined');

  await pressButton('Turn on notifications');

  await waitFor(() => expect(screen.queryByText('Turn on notifications')).toBeNull());
});

test('links to the system settings when the permission is denied', async () => {
  const { device } = await renderInbox([], 'denied');

  await pressButton('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalled();
});
