// Phones hold records in the format of each released version. Add a fixture for a new version, and
// never edit an existing one.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import storedRecordsV1 from '../fixtures/uploadRecords.v1.json';
import { createFakeDevice } from '../support/fakes';
import { listServerMemories, startFakeMemoryServer } from '../support/fakes/memoryServer';
import {
  enqueueMemory,
  listEntries,
  openQueue,
  startProcessor,
  submitDraft,
} from '../support/uploadQueue';

const UNREADABLE_KEY = 'dandle.uploads.user-1.unreadable';

describe('format version 1', () => {
  beforeEach(() =>
    AsyncStorage.multiSet(
      Object.entries(storedRecordsV1).map(([key, record]) => [key, JSON.stringify(record)]),
    ),
  );

  test('opens with every field, and with the entries in queue order', async () => {
    const [secondEntry, firstEntry, ...drafts] = Object.values(storedRecordsV1);

    const queue = await openQueue(createFakeDevice());

    expect(queue.store.getState()).toMatchObject({
      entries: [firstEntry.entry, secondEntry.entry],
      drafts: drafts.map(({ draft }) => draft),
      unreadableRecordCount: 0,
    });
  });

  test('uploads its pending entry and its draft', async () => {
    const device = createFakeDevice();
    device.files.documents.set('uploads/user-1/a.heic', 'leaf.heic');
    const server = startFakeMemoryServer(device);
    const queue = await openQueue(device);

    await submitDraft(queue);
    startProcessor(device, queue);

    await waitFor(() => expect(listEntries(queue)).toHaveLength(1));
    expect(listServerMemories(server)).toEqual([
      { story: 'One leaf', upload_state: 'ready', contents: ['leaf.heic'] },
      { story: 'She said duck', upload_state: 'ready', contents: [] },
    ]);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"entry":{"id":'],
  [
    'a later format version',
    '{"version":2,"draft":{"id":"unreadable","formKey":"add","items":[]}}',
  ],
])('a record with %s', (_description, storedValue) => {
  beforeEach(() => AsyncStorage.setItem(UNREADABLE_KEY, storedValue));

  test('is not overwritten by later saves', async () => {
    await enqueueMemory(await openQueue(createFakeDevice()), { story: 'New' });

    expect(await AsyncStorage.getItem(UNREADABLE_KEY)).toBe(storedValue);
  });

  test('does not hide the other records', async () => {
    const device = createFakeDevice();
    const entry = await enqueueMemory(await openQueue(device), { story: 'New' });

    const queue = await openQueue(device);

    expect(queue.store.getState()).toMatchObject({ entries: [entry], unreadableRecordCount: 1 });
  });

  test('keeps the files that it may refer to', async () => {
    const device = createFakeDevice();
    device.files.documents.set('uploads/user-1/a.jpg', 'photo');

    await openQueue(device);

    expect(device.files.documents.size).toBe(1);
  });
});
