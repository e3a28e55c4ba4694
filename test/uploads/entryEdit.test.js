import AsyncStorage from '@react-native-async-storage/async-storage';

import { FORM_KEYS, recoverDrafts } from '../../src/uploads/drafts';
import { apiMock } from '../support/apiMock';
import { createFakeDevice } from '../support/fakes';
import { buildPickedPhoto, buildPickedVideo } from '../support/fakes/media';
import { listServerMemories, startFakeMemoryServer } from '../support/fakes/memoryServer';
import {
  createEditDraft,
  enqueueMemory,
  listEntries,
  openQueue,
  runProcessor,
} from '../support/uploadQueue';

const [LEAF, DUCK] = ['leaf.jpg', 'duck.jpg'].map((uri) => buildPickedPhoto({ uri }));
const NARROWING = { changes: { visibility: 'parents' } };

let device;
let queue;
let server;

beforeEach(async () => {
  jest.clearAllTimers();
  device = createFakeDevice();
  server = startFakeMemoryServer(device);
  queue = await openQueue(device);
});

const submitEdit = (entry) => queue.submitEntryEdit(FORM_KEYS.edit(entry.memory.id), entry.id);

const editEntry = async (entry, values) => {
  await createEditDraft(queue, entry, values);
  await submitEdit(entry);
};

/** Runs the processor while the server commits each `requestName` request but its response is lost. */
const runWithLostResponses = async (requestName) => {
  const { intercept } = server;
  server.intercept = async ({ name }, respond) => {
    const response = respond();
    return name === requestName ? [504] : response;
  };
  await runProcessor(device, queue);
  server.intercept = intercept;
};

/** Returns a failed entry whose first item is on the server and whose second was never sent. */
const enqueueHalfSentMemory = async () => {
  const entry = await enqueueMemory(queue, { assets: [LEAF, buildPickedVideo()] });
  device.mediaCompressor.compressVideo.mockRejectedValue(new Error('no encoder'));
  await runProcessor(device, queue);
  device.mediaCompressor.compressVideo.mockResolvedValue('clip.mp4');
  return entry;
};

const listRows = () => [...server.memories.values()];

describe('holding an entry back', () => {
  test('an open form holds only its own entry', async () => {
    const entry = await enqueueMemory(queue, { story: 'Open' });
    await enqueueMemory(queue, { story: 'Next' });
    queue.store.setState({ editedEntryId: entry.id });

    await runProcessor(device, queue);

    expect(listRows()).toMatchObject([{ story: 'Next' }]);
  });

  test('opening the form ends the attempt in progress', async () => {
    const entry = await enqueueMemory(queue, { assets: [LEAF] });
    server.intercept = async (_request, respond) => {
      queue.store.setState({ editedEntryId: entry.id });
      return respond();
    };

    await runProcessor(device, queue);

    expect(listRows()).toMatchObject([{ upload_state: 'pending', media: [] }]);
  });

  test('unsaved changes hold it after a restart', async () => {
    await createEditDraft(queue, await enqueueMemory(queue, { story: 'Private' }), NARROWING);

    await runProcessor(device, await openQueue(device));

    expect(listRows()).toEqual([]);
  });
});

describe('the old audience never sees', () => {
  const EXPECTED_ROWS = [{ upload_state: 'ready', firstVisibility: 'parents' }];

  test('a note that was not sent', async () => {
    await editEntry(await enqueueMemory(queue, { story: 'Private' }), NARROWING);

    await runProcessor(device, await openQueue(device));

    expect(listRows()).toMatchObject(EXPECTED_ROWS);
  });

  test('a memory whose unfinished row exists', async () => {
    const entry = await enqueueHalfSentMemory();
    await editEntry(entry, NARROWING);

    await runProcessor(device, await openQueue(device));

    expect(listRows()).toMatchObject(EXPECTED_ROWS);
  });

  test('a memory that removing its last unsent item completes', async () => {
    const entry = await enqueueHalfSentMemory();
    await editEntry(entry, { ...NARROWING, removedMediaIds: [entry.items[1].id] });

    await runProcessor(device, queue);

    expect(listRows()).toMatchObject(EXPECTED_ROWS);
  });

  test('an unfinished memory that becomes a note', async () => {
    const entry = await enqueueMemory(queue, { story: 'Private', assets: [LEAF] });
    await runWithLostResponses('create');
    await editEntry(entry, { ...NARROWING, removedMediaIds: [entry.items[0].id] });

    await runProcessor(device, queue);

    expect(listRows()).toMatchObject(EXPECTED_ROWS);
  });

  test('an unfinished memory that moves to another child', async () => {
    await editEntry(await enqueueHalfSentMemory(), { changes: { child_id: 'child-2' } });

    await runProcessor(device, await openQueue(device));

    expect(listRows()).toMatchObject([{ upload_state: 'ready', firstChildId: 'child-2' }]);
  });
});

test('a retry does not undo a move that another phone made', async () => {
  const entry = await enqueueHalfSentMemory();
  await editEntry(entry, { changes: { story: 'Duck' } });
  server.memories.get(entry.memory.id).child_id = 'child-2';

  await runProcessor(device, queue);

  expect(listRows()).toMatchObject([{ upload_state: 'ready', child_id: 'child-2' }]);
});

test('adds an item to a note that the server already holds', async () => {
  const entry = await enqueueMemory(queue, { story: 'Duck' });
  await runWithLostResponses('create');
  await editEntry(entry, { assets: [DUCK] });

  await runProcessor(device, queue);

  expect(listServerMemories(server)).toMatchObject([{ story: 'Duck', contents: ['duck.jpg'] }]);
});

test('updates a note that the server already holds, without a duplicate', async () => {
  const entry = await enqueueMemory(queue, { story: 'Dcuk' });
  await runWithLostResponses('create');
  await editEntry(entry, { changes: { story: 'Duck' } });
  await editEntry(entry, NARROWING);

  await runProcessor(device, queue);

  expect(listRows()).toMatchObject([{ story: 'Duck', visibility: 'parents' }]);
});

describe('an edited story of a memory that the server already holds', () => {
  let entry;
  let row;

  beforeEach(async () => {
    entry = await enqueueMemory(queue, { story: 'Dcuk' });
    await runWithLostResponses('create');
    await editEntry(entry, { changes: { story: 'Duck' } });
    row = server.memories.get(entry.memory.id);
  });

  test('is merged with a co-parent’s story', async () => {
    row.story = 'At the pond';

    await runProcessor(device, await openQueue(device));

    expect(row.story).toBe('At the pond\n\nDuck');
  });

  test('is merged with a story that is saved just before the update', async () => {
    const { intercept } = server;
    server.intercept = async ({ name }, respond) => {
      if (name === 'update') {
        row.story = 'At the pond';
        server.intercept = intercept;
      }
      return respond();
    };

    await runProcessor(device, queue);

    expect(row.story).toBe('At the pond\n\nDuck');
  });

  test('is merged only once when the update is repeated', async () => {
    row.story = 'At the pond';

    await runWithLostResponses('update');

    expect(row.story).toBe('At the pond\n\nDuck');
  });

  test('replaces the user’s own unacknowledged edit', async () => {
    await runWithLostResponses('update');
    await editEntry(entry, { changes: { story: 'Goose' } });

    await runProcessor(device, await openQueue(device));

    expect(row.story).toBe('Goose');
  });
});

test.each([
  [0, 'create', true],
  [1, 'create', false],
  [1, 'upload', true],
  [2, 'upload', false],
])(
  'an entry of %i items whose %s request times out has mayBePublished=%s',
  async (itemCount, requestName, mayBePublished) => {
    await enqueueMemory(queue, { story: 'Duck', assets: Array(itemCount).fill(LEAF) });
    server.intercept = async ({ name }, respond) => (name === requestName ? [504] : respond());

    await runProcessor(device, queue);

    expect(listEntries(await openQueue(device))).toMatchObject([{ mayBePublished }]);
  },
);

test('a retry does not repeat changes that the server has acknowledged', async () => {
  await editEntry(await enqueueMemory(queue, { assets: [LEAF] }), NARROWING);

  await runWithLostResponses('get');

  expect(apiMock.history.patch).toHaveLength(1);
});

test('sends the added item in place of the removed one, and leaves no file', async () => {
  const entry = await enqueueMemory(queue, { assets: [LEAF] });
  await editEntry(entry, { assets: [DUCK], removedMediaIds: [entry.items[0].id] });

  await runProcessor(device, queue);

  expect(listServerMemories(server)).toMatchObject([{ contents: ['duck.jpg'] }]);
  expect(device.files.documents.size).toBe(0);
});

test('saves without the chosen album if it was deleted meanwhile', async () => {
  await editEntry(await enqueueMemory(queue, { story: 'Park' }), { changes: { album_id: 'gone' } });
  server.intercept = async ({ body }, respond) =>
    body.album_id ? [403, { code: 'album_unavailable' }] : respond();

  await runProcessor(device, queue);

  expect(listEntries(queue)).toEqual([]);
});

test('a failed write keeps the entry and the draft', async () => {
  const entry = await enqueueMemory(queue, { story: 'Private' });
  await createEditDraft(queue, entry, NARROWING);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));

  await expect(submitEdit(entry)).rejects.toThrow('disk full');

  expect(queue.store.getState()).toMatchObject({ entries: [entry], drafts: [NARROWING] });
});

test('a restart before the draft is removed sends the added item once', async () => {
  const entry = await enqueueMemory(queue, { assets: [LEAF] });
  await createEditDraft(queue, entry, { assets: [DUCK] });
  AsyncStorage.removeItem.mockRejectedValueOnce(new Error('killed'));
  await submitEdit(entry).catch(() => {});

  const restartedQueue = await openQueue(device);
  await recoverDrafts(restartedQueue, device.mediaPicker);
  await runProcessor(device, restartedQueue);

  expect(listServerMemories(server)).toMatchObject([{ contents: ['leaf.jpg', 'duck.jpg'] }]);
});
