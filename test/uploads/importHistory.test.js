import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  appendToHistory,
  findSentFingerprints,
  MAX_PAGE_COUNT,
  MAX_ROWS_PER_PAGE,
} from '../../src/uploads/importHistory';
import { createFakeDevice } from '../support/fakes';
import { buildPickedPhoto } from '../support/fakes/media';
import { enqueueMemory, listEntries, openQueue } from '../support/uploadQueue';

const FULL_PAGE = JSON.stringify(Array(MAX_ROWS_PER_PAGE).fill(['duck', 'media-1']));

let device;
let queue;
let entry;

beforeEach(async () => {
  device = createFakeDevice();
  queue = await openQueue(device);
  entry = await enqueueMemory(queue, { assets: [buildPickedPhoto({ fingerprint: 'leaf' })] });
});

const getPageKey = (pageNumber) => `dandle.importHistory.user-1.child-1.${pageNumber}`;

const findMediaIds = async (userId = 'user-1') => [
  ...(await findSentFingerprints(userId, ['leaf'])).keys(),
];

test('records the media id of a sent item', async () => {
  await queue.completeEntry(entry);

  expect(await findMediaIds()).toEqual([entry.items[0].id]);
});

test('belongs to one user', async () => {
  await queue.completeEntry(entry);

  expect(await findMediaIds('user-2')).toEqual([]);
});

test('is erased with the account', async () => {
  await queue.completeEntry(entry);

  await queue.erase();

  expect(await findMediaIds()).toEqual([]);
});

test('a failed write does not keep a sent entry', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await queue.completeEntry(entry);

  expect(listEntries(queue)).toEqual([]);
});

test('a full page is not rewritten', async () => {
  await AsyncStorage.setItem(getPageKey(1), FULL_PAGE);

  await appendToHistory('user-1', entry);

  expect(await AsyncStorage.getItem(getPageKey(1))).toBe(FULL_PAGE);
  expect(await findMediaIds()).toHaveLength(1);
});

test('a full history drops only its oldest page', async () => {
  await AsyncStorage.multiSet(
    Array.from({ length: MAX_PAGE_COUNT }, (_, index) => [getPageKey(index + 1), FULL_PAGE]),
  );

  await appendToHistory('user-1', entry);

  expect(await AsyncStorage.getItem(getPageKey(1))).toBeNull();
  expect(await AsyncStorage.getItem(getPageKey(2))).toBe(FULL_PAGE);
});

describe('an unreadable page', () => {
  beforeEach(() => AsyncStorage.setItem(getPageKey(1), '[["duck",'));

  test('does not count as an unreadable memory', async () => {
    const { store } = await openQueue(device);

    expect(store.getState().unreadableRecordCount).toBe(0);
  });

  test('does not stop later items from being recorded', async () => {
    await queue.completeEntry(entry);

    expect(await findMediaIds()).toHaveLength(1);
  });
});
