import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { useUploadProcessor } from '../../src/hooks/useUploadProcessor';
import { useQueuedMemories, useUploadProgress } from '../../src/hooks/useUploadQueue';
import { useUploadSummary } from '../../src/hooks/useUploadSummary';
import { createFakeDevice } from '../support/fakes';
import { startFakeMemoryServer } from '../support/fakes/memoryServer';
import { renderAppHook } from '../support/renderScreen';
import { createEditDraft, enqueueMemory, openSharedQueue } from '../support/uploadQueue';

let device;
let queue;
let entries;

beforeEach(async () => {
  device = createFakeDevice();
  queue = await openSharedQueue(device);
  entries = [
    await enqueueMemory(queue, { story: 'First' }),
    await enqueueMemory(queue, { story: 'Second' }),
  ];
});

const useProcessedSummary = () => {
  useUploadProcessor();
  return useUploadSummary();
};

test('progress re-renders neither the list of tiles nor another memory’s tile', async () => {
  queue.store.setState({ activeEntryId: entries[0].id });
  const onRender = jest.fn();
  const useGrid = () =>
    onRender(useQueuedMemories('child-1'), useUploadProgress(entries[1].memory.id));
  await renderAppHook(useGrid, { device });
  onRender.mockClear();

  act(() => queue.store.setState({ activeProgress: 0.5 }));

  expect(onRender).not.toHaveBeenCalled();
});

test('the acknowledgement of an item does not re-render the list of tiles', async () => {
  const { result } = await renderAppHook(() => useQueuedMemories('child-1'), { device });
  const tiles = result.current;

  await act(() => queue.updateEntry(entries[0].id, ({ items }) => ({ items: [...items] })));

  expect(result.current).toBe(tiles);
});

test('the summary counts sent memories in the overall progress', async () => {
  queue.store.setState({ sentEntryCount: 2, activeEntryId: entries[0].id, activeProgress: 0.5 });

  const { result } = await renderAppHook(useUploadSummary, { device });

  expect(result.current).toMatchObject({ title: 'Uploading 3 of 4 memories', progress: 0.625 });
});

test('the summary points to the drafts that hold entries back', async () => {
  await createEditDraft(queue, entries[0], { changes: { story: 'Edited' } });
  await queue.removeEntry(entries[1].id);

  const { result } = await renderAppHook(useUploadSummary, { device });

  expect(result.current.title).toBe('1 draft to finish');
});

test('nothing is sent while offline', async () => {
  const server = startFakeMemoryServer(device);
  onlineManager.setOnline(false);

  const { result } = await renderAppHook(useProcessedSummary, { device });

  expect(result.current.title).toBe('2 memories waiting to upload');
  expect(server.memories.size).toBe(0);
});

test('the queue is sent on reconnect', async () => {
  const server = startFakeMemoryServer(device);
  onlineManager.setOnline(false);
  const { result } = await renderAppHook(useProcessedSummary, { device });

  await act(async () => onlineManager.setOnline(true));

  await waitFor(() => expect(result.current).toBeNull());
  expect(server.memories.size).toBe(2);
});

describe('when the server answers again', () => {
  const failEntries = (code) =>
    Promise.all(
      entries.map(({ id }) => queue.updateEntry(id, () => ({ failure: { code, itemId: null } }))),
    );

  const connectToServer = () => {
    device.pushService.register({ userId: 'user-1' });
    return act(() => device.pushService.send('user-1', { type: 'resync' }));
  };

  test('the entries that failed while it was unreachable are sent', async () => {
    const server = startFakeMemoryServer(device);
    await failEntries('network_error');
    await renderAppHook(useUploadProcessor, { device });

    await connectToServer();

    await waitFor(() => expect(server.memories.size).toBe(2));
  });

  test('the entries that it refused stay failed', async () => {
    await failEntries('cannot_add');
    const { result } = await renderAppHook(useProcessedSummary, { device });

    await connectToServer();

    expect(result.current.title).toBe('2 memories didn’t upload');
  });
});
