import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { queryClient } from '../../src/api/queryClient';
import { albumKeys } from '../../src/hooks/useAlbums';
import { childKeys } from '../../src/hooks/useChildren';
import { growthKeys } from '../../src/hooks/useGrowth';
import { inviteKeys } from '../../src/hooks/useInvites';
import { useLiveUpdates } from '../../src/hooks/useLiveUpdates';
import { membershipKeys } from '../../src/hooks/useMemberships';
import { memoryKeys } from '../../src/hooks/useMemories';
import { recordBookKeys } from '../../src/hooks/useRecordBook';
import { vaccinationKeys } from '../../src/hooks/useVaccinations';
import { apiMock, getRequestBodies } from '../support/apiMock';
import { buildNotification } from '../support/builders/sharing';
import { mockNotifications } from '../support/mockRoutes';
import { renderAppHook } from '../support/renderScreen';
import { enqueueMemory, openSharedQueue } from '../support/uploadQueue';

const sendEvent = (device, event) => act(() => device.pushService.send('user-1', event));

beforeEach(() => {
  mockNotifications([buildNotification()]);
});

test.each([
  ['membership', membershipKeys.list('child-1')],
  ['membership', inviteKeys.list('child-1')],
  ['membership', memoryKeys.comments('memory-1')],
  ['album', albumKeys.list('child-1')],
  ['album', memoryKeys.detail('memory-1')],
  ['record_answer', recordBookKeys.answers('child-1')],
  ['growth_entry', growthKeys.entries('child-1')],
  ['vaccine_dose', vaccinationKeys.doses('child-1')],
  ['resync', albumKeys.list('child-1')],
])('a %s event invalidates %j', async (type, queryKey) => {
  const { device } = await renderAppHook(useLiveUpdates);
  queryClient.setQueryData(queryKey, []);

  await sendEvent(device, { type, child_id: 'child-1' });

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true);
});

test.each(['child', 'membership'])('a %s event refetches the children', async (type) => {
  const { device } = await renderAppHook(useLiveUpdates);
  apiMock.onGet('/children').reply(200, { items: [] });

  await sendEvent(device, { type, child_id: 'child-1' });

  expect(queryClient.getQueryData(childKeys.list)).toEqual([]);
});

test.each([
  ['that this phone is sending starts no request', true, false],
  ['that waits in the queue fetches it', false, true],
])('the event of a memory %s', async (_description, isActive, expectsRequests) => {
  const { device } = await renderAppHook(useLiveUpdates);
  const queue = await openSharedQueue(device);
  const entry = await enqueueMemory(queue, { story: 'Park' });
  queue.store.setState({ activeEntryId: isActive ? entry.id : null });

  await sendEvent(device, { type: 'memory', child_id: 'child-1', memory_id: entry.memory.id });

  expect(apiMock.history.get.length > 0).toBe(expectsRequests);
});

test('a notification event shows an alert', async () => {
  const { device } = await renderAppHook(useLiveUpdates);

  await sendEvent(device, { type: 'notification' });

  expect(device.notifications.shown).toMatchObject([{ id: 'notification-1' }]);
});

test('a notification from before the app was opened never alerts', async () => {
  const { device } = await renderAppHook(useLiveUpdates);

  await sendEvent(device, { type: 'resync' });
  await sendEvent(device, { type: 'notification' });

  expect(device.notifications.shown).toEqual([]);
});

test('a reconnection in the background alerts what was missed', async () => {
  const { device } = await renderAppHook(useLiveUpdates);
  focusManager.setFocused(false);

  await sendEvent(device, { type: 'resync' });

  expect(device.notifications.shown).toHaveLength(1);
});

test('connecting stores the installation id as push_token', async () => {
  const { device } = await renderAppHook(useLiveUpdates);

  await sendEvent(device, { type: 'resync' });

  const installationId = await device.secureStorage.getItem('dandle.installationId');
  expect(getRequestBodies('patch', '/me')).toEqual([{ push_token: installationId }]);
});

test('an unknown event type is ignored', async () => {
  const { device } = await renderAppHook(useLiveUpdates);

  await sendEvent(device, { type: 'from_a_newer_server' });

  expect(apiMock.history.get).toHaveLength(0);
});

test('registers the background task', async () => {
  const { device } = await renderAppHook(useLiveUpdates);

  expect(device.backgroundTasks.registerTask).toHaveBeenCalledWith('dandle.backgroundSync');
});
