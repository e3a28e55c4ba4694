import { createHash } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { addAssetsToDraft, FORM_KEYS } from '../../src/uploads/drafts';
import { buildChild } from '../support/builders/accounts';
import { createFakeDevice } from '../support/fakes';
import { buildPickedPhoto, buildPickedVideo } from '../support/fakes/media';
import { listServerMemories, startFakeMemoryServer } from '../support/fakes/memoryServer';
import {
  createDraft,
  listEntries,
  openQueue,
  startProcessor,
  submitDraft,
} from '../support/uploadQueue';

const SEEDS = Array.from({ length: 25 }, (_, index) => index);
const FAILURE_PROBABILITY = 0.08;
const KILL_PROBABILITY = 0.02;
const MAX_START_COUNT = 500;

const TWINS = [buildChild({ id: 'mia' }), buildChild({ id: 'leo' })];
const MEMORIES = [
  { story: 'A', assets: ['a1.jpg', 'a2.jpg', 'a3.jpg'].map((uri) => buildPickedPhoto({ uri })) },
  { story: 'B', assets: [] },
  {
    story: 'C',
    assets: [buildPickedVideo({ uri: 'c1.mov' }), buildPickedPhoto({ uri: 'c2.jpg' })],
  },
];

/**
 * Makes every request, file operation and storage write able to fail, or to kill the app, both
 * before and after it takes effect. A killed operation never settles.
 */
const injectFaults = ({ device, server, seed }) => {
  const faults = { failureCount: 0, onKill: null };
  let drawCount = 0;

  const drawFault = async () => {
    drawCount += 1;
    const fraction =
      createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
    if (fraction < KILL_PROBABILITY) {
      await new Promise(() => faults.onKill());
    }
    if (fraction > 1 - FAILURE_PROBABILITY) {
      faults.failureCount += 1;
      throw new Error('Injected failure');
    }
  };

  const wrapMethods = (target, methodNames) =>
    methodNames.forEach((methodName) => {
      const method = target[methodName];
      target[methodName] = async (...parameters) => {
        await drawFault();
        const result = await method(...parameters);
        await drawFault();
        return result;
      };
    });

  wrapMethods(server, ['intercept']);
  wrapMethods(AsyncStorage, ['multiSet', 'removeItem']);
  wrapMethods(device.files, ['moveToDocuments', 'copyToDocuments', 'deleteFile']);
  wrapMethods(device.mediaCompressor, ['resizeImage', 'compressVideo']);
  return faults;
};

/** Saves MEMORIES as a user would: a draft that is still there is completed and saved again. */
const createSimulatedUser = () => {
  const submittedMemories = new Set();

  return async (queue) => {
    for (const memory of MEMORIES) {
      const hasDraft = queue.findDraft(FORM_KEYS.add)?.story === memory.story;
      if (!hasDraft && submittedMemories.has(memory)) {
        continue;
      }
      if (!hasDraft) {
        await createDraft(queue, { story: memory.story });
      }
      const assets = memory.assets.slice(queue.findDraft(FORM_KEYS.add).items.length);
      await addAssetsToDraft(queue, FORM_KEYS.add, { assets, maxItemCount: 20 });
      submittedMemories.add(memory);
      await submitDraft(queue, TWINS);
    }
  };
};

/** Runs the app from its start. Resolves with whether it emptied the queue before a fault ended it. */
const runApp = ({ device, faults, saveMemories }) =>
  new Promise((resolve) => {
    let isRunning = true;
    let stopProcessor;
    const endRun = (isQueueEmpty) => {
      isRunning = false;
      stopProcessor?.();
      resolve(isQueueEmpty);
    };
    const emptyQueue = async () => {
      const queue = await openQueue(device);
      await saveMemories(queue);
      stopProcessor = startProcessor(device, queue);
      while (isRunning && listEntries(queue).length > 0) {
        await jest.advanceTimersByTimeAsync(60_000);
        const failedEntry = listEntries(queue).find((entry) => entry.failure);
        if (isRunning && failedEntry) {
          await queue.retryEntry(failedEntry.id).catch(() => {});
        }
      }
    };
    faults.onKill = () => endRun(false);
    emptyQueue().then(
      () => endRun(true),
      () => endRun(false),
    );
  });

const runUntilQueueIsEmpty = async (device, faults) => {
  const saveMemories = createSimulatedUser();
  for (let startCount = 0; startCount < MAX_START_COUNT; startCount += 1) {
    if (await runApp({ device, faults, saveMemories })) {
      return;
    }
    await jest.advanceTimersByTimeAsync(60_000);
  }
  throw new Error(`The queue is not empty after ${MAX_START_COUNT} starts`);
};

describe('with injected failures and restarts', () => {
  const { multiSet, removeItem } = AsyncStorage;

  beforeEach(() => jest.clearAllTimers());

  afterEach(() => {
    Object.assign(AsyncStorage, { multiSet, removeItem });
  });

  test.each(SEEDS)('each memory and item is stored exactly once (seed %d)', async (seed) => {
    const device = createFakeDevice();
    const server = startFakeMemoryServer(device);
    const faults = injectFaults({ device, server, seed });

    await runUntilQueueIsEmpty(device, faults);

    const storedMemories = listServerMemories(server).sort((first, second) =>
      first.story.localeCompare(second.story),
    );
    expect(faults.failureCount).toBeGreaterThan(0);
    expect(storedMemories).toEqual(
      MEMORIES.flatMap(({ story, assets }) =>
        TWINS.map(() => ({ story, upload_state: 'ready', contents: assets.map(({ uri }) => uri) })),
      ),
    );
  });
});
