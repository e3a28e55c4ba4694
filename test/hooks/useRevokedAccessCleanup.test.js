import { act, waitFor } from '@testing-library/react-native';

import { apiClient } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import { childKeys, refreshChildren } from '../../src/hooks/useChildren';
import { useRevokedAccessCleanup } from '../../src/hooks/useRevokedAccessCleanup';
import { appendToHistory, findSentFingerprints } from '../../src/uploads/importHistory';
import { apiMock } from '../support/apiMock';
import { buildChild } from '../support/builders/accounts';
import { listStoredDrafts, writeAnswerDraft } from '../support/drafts';
import { createFakeDevice } from '../support/fakes';
import { renderAppHook } from '../support/renderScreen';

const ownChild = buildChild({ id: 'own' });
const followedChild = buildChild({ id: 'followed', role: 'family' });
const OWN_KEY = [...childKeys.detail('own'), 'albums'];
const FOLLOWED_KEY = [...childKeys.detail('followed'), 'albums'];
const MEMORY_KEY = ['memories', 'memory-1'];

/** Makes a request that is refused, after which the server lists `children`. */
const changeAccess = async (children) => {
  const { device } = await renderAppHook(useRevokedAccessCleanup, {
    children: [ownChild, followedChild],
  });
  [OWN_KEY, FOLLOWED_KEY, MEMORY_KEY].forEach((key) => queryClient.setQueryData(key, 'cached'));
  await device.notifications.showNotification({ id: 'own-alert', data: { childId: 'own' } });
  await device.notifications.showNotification({ id: 'other-alert', data: { childId: 'followed' } });
  apiMock.onGet('/children').reply(200, { items: children });
  apiMock.onGet('/memories/memory-1').reply(403);

  await act(() => Promise.allSettled([apiClient.get('/memories/memory-1')]));
  await waitFor(() => expect(device.imageCache.clear).toHaveBeenCalled());
  return device;
};

test('removal drops the queries of that child', async () => {
  await changeAccess([ownChild]);

  expect(queryClient.getQueryData(FOLLOWED_KEY)).toBeUndefined();
});

test('removal drops cached memories', async () => {
  await changeAccess([ownChild]);

  expect(queryClient.getQueryData(MEMORY_KEY)).toBeUndefined();
});

test('removal keeps the queries of other children', async () => {
  await changeAccess([ownChild]);

  expect(queryClient.getQueryData(OWN_KEY)).toBe('cached');
});

test('removal dismisses only the alerts about that child', async () => {
  const device = await changeAccess([ownChild]);

  expect(device.notifications.shown).toMatchObject([{ id: 'own-alert' }]);
});

test('removal erases only the import history of that child', async () => {
  const buildEntry = (id) => ({ memory: { child_id: id }, items: [{ id, fingerprint: 'leaf' }] });
  await appendToHistory('user-1', buildEntry('own'));
  await appendToHistory('user-1', buildEntry('followed'));

  await changeAccess([ownChild]);

  expect(await findSentFingerprints('user-1', ['leaf'])).toEqual(new Map([['own', 'leaf']]));
});

test('a role change drops the queries of that child', async () => {
  await changeAccess([ownChild, { ...followedChild, role: 'friend' }]);

  expect(queryClient.getQueryData(FOLLOWED_KEY)).toBeUndefined();
});

test('a proxy’s 403 for the list of children does not request that list again', async () => {
  await renderAppHook(useRevokedAccessCleanup);
  apiMock.reset();
  apiMock.onGet('/children').replyOnce(403, '<h1>Forbidden</h1>');

  await act(refreshChildren);

  expect(apiMock.history.get).toHaveLength(1);
});

describe('an answer draft that holds none of the user’s own text or photos', () => {
  const writeDateDraft = (childId) =>
    writeAnswerDraft(createFakeDevice(), { answeredOn: '2024-03-20' }, { childId });

  test('is dropped for the removed child only', async () => {
    await writeDateDraft('own');
    await writeDateDraft('followed');

    await changeAccess([ownChild]);

    expect(listStoredDrafts()).toMatchObject([{ childId: 'own' }]);
  });

  test('is kept while only a cached list lacks its child', async () => {
    await writeDateDraft('own');

    await renderAppHook(useRevokedAccessCleanup, { children: [] });

    expect(listStoredDrafts()).toHaveLength(1);
  });
});
