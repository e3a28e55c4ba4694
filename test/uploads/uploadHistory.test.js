import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  createAddedItemPredicate,
  extendHistory,
  MAX_FINGERPRINT_COUNT,
} from '../../src/uploads/uploadHistory';
import { createFakeDevice } from '../support/fakes';
import { buildPickedPhoto } from '../support/fakes/media';
import { startFakeMemoryServer } from '../support/fakes/memoryServer';
import { enqueueMemory, listEntries, openQueue, runProcessor } from '../support/uploadQueue';

let device;
let queue;
let entry;

beforeEach(async () => {
  jest.clearAllTimers();
  device = createFakeDevice();
  queue = await openQueue(device);
  entry = await enqueueMemory(queue, { assets: [buildPickedPhoto({ fingerprint: 'leaf' })] });
});

const isAddedAfterRestart = async (childId) => {
  const { store } = await openQueue(device);
  return createAddedItemPredicate(store.getState())(entry.items[0], childId);
};

test.each([
  ['child-1', true],
  ['child-2', false],
])('an item that was sent for child-1 counts as added for %s: %s', async (childId, expected) => {
  startFakeMemoryServer(device);

  await runProcessor(device, queue);

  expect(listEntries(queue)).toEqual([]);
  expect(await isAddedAfterRestart(childId)).toBe(expected);
});

test('a discarded item does not count as added', async () => {
  await queue.removeEntry(entry.id);

  expect(await isAddedAfterRestart('child-1')).toBe(false);
});

test('a failed write of the history does not keep a sent entry', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));

  await queue.completeEntry(entry);

  expect(listEntries(queue)).toEqual([]);
});

test('a full history drops its oldest fingerprint', () => {
  const fingerprints = Array.from({ length: MAX_FINGERPRINT_COUNT }, (_, index) => String(index));

  const history = extendHistory([{ id: 'child-1', fingerprints }], entry);

  expect(history.fingerprints).toEqual([...fingerprints.slice(1), 'leaf']);
});
