import { FORM_KEYS } from '../../src/uploads/drafts';
import { buildAppendTemplate } from '../../src/uploads/entryTemplates';
import { apiMock } from '../support/apiMock';
import { createFakeDevice } from '../support/fakes';
import { buildPickedPhoto, buildPickedVideo } from '../support/fakes/media';
import { listServerMemories, startFakeMemoryServer } from '../support/fakes/memoryServer';
import {
  createDraft,
  enqueueMemory,
  listEntries,
  openQueue,
  runProcessor,
  startProcessor,
} from '../support/uploadQueue';

const PHOTO = buildPickedPhoto({ uri: 'photo.jpg' });
const VIDEO = buildPickedVideo({ uri: 'clip.mov' });

let device;
let queue;
let server;

beforeEach(async () => {
  jest.clearAllTimers();
  device = createFakeDevice();
  server = startFakeMemoryServer(device);
  queue = await openQueue(device);
});

const failRequests = (isMatch, status, code) => {
  server.intercept = async (request, respond) =>
    isMatch(request) ? [status, { code }] : respond();
};

const isAnyRequest = () => true;
const isVideoUpload = ({ content }) => content === VIDEO.uri;
const countAttempts = () => apiMock.history.post.length;

describe('sending', () => {
  test('uploads the items in order', async () => {
    await enqueueMemory(queue, { story: 'Park', assets: [VIDEO, PHOTO] });

    await runProcessor(device, queue);

    expect(listServerMemories(server)).toEqual([
      { story: 'Park', upload_state: 'ready', contents: ['clip.mov', 'photo.jpg'] },
    ]);
  });

  test('resizes a photo to 2048 px at quality 0.8', async () => {
    await enqueueMemory(queue, { assets: [PHOTO] });

    await runProcessor(device, queue);

    expect(device.mediaCompressor.resizeImage.mock.calls[0][1]).toEqual({
      maxEdgePx: 2048,
      quality: 0.8,
      keepTransparency: false,
    });
  });

  test('keeps the transparency of a PNG for the server to flatten', async () => {
    await enqueueMemory(queue, { assets: [buildPickedPhoto({ uri: 'sticker.PNG' })] });

    await runProcessor(device, queue);

    expect(device.mediaCompressor.resizeImage.mock.calls[0][1].keepTransparency).toBe(true);
  });

  test('compresses a video to 720p once, however many attempts it takes', async () => {
    await enqueueMemory(queue, { assets: [VIDEO] });
    failRequests(isVideoUpload, 503);

    await runProcessor(device, queue);

    expect(device.mediaCompressor.compressVideo.mock.calls).toMatchObject([
      [expect.any(String), { maxEdgePx: 1280 }],
    ]);
  });

  test('keeps an acknowledged file until its memory is ready', async () => {
    const entry = await enqueueMemory(queue, { assets: [PHOTO, VIDEO] });
    failRequests(isVideoUpload, 503);

    await runProcessor(device, queue);

    expect(device.files.documents.has(entry.items[0].originalPath)).toBe(true);
  });

  test('does not bring back an acknowledged item that an edit has removed', async () => {
    const entry = await enqueueMemory(queue, { assets: [PHOTO, VIDEO] });
    failRequests(({ name }) => name === 'get', 503);
    await runProcessor(device, queue);
    server.memories.get(entry.memory.id).media.pop();

    await queue.retryEntry(entry.id);
    await runProcessor(device, queue);

    expect(listServerMemories(server)[0].contents).toEqual(['photo.jpg']);
  });

  test('sends acknowledged items again after the server erased the unfinished memory', async () => {
    const entry = await enqueueMemory(queue, { assets: [PHOTO, VIDEO] });
    failRequests(isVideoUpload, 415, 'unsupported_media');
    await runProcessor(device, queue);
    server.memories.clear();

    await queue.removeRefusedItem(entry.id);
    await runProcessor(device, queue);

    expect(listServerMemories(server)[0].contents).toEqual(['photo.jpg']);
  });

  test('deletes every local file once the memory is ready', async () => {
    await enqueueMemory(queue, { assets: [PHOTO, VIDEO] });

    await runProcessor(device, queue);

    expect(device.files.documents.size).toBe(0);
  });

  test('saves a memory whose album was deleted meanwhile, without the album', async () => {
    await enqueueMemory(queue, { story: 'Park', albumIdByChildId: { 'child-1': 'album-1' } });
    failRequests(({ body }) => body.album_id !== null, 403, 'album_unavailable');

    await runProcessor(device, queue);

    expect([...server.memories.values()]).toMatchObject([{ story: 'Park', album_id: null }]);
  });

  test('replaces a memory’s only item', async () => {
    const { memory, items } = await enqueueMemory(queue, { assets: [PHOTO] });
    await createDraft(queue, { assets: [VIDEO] });
    await queue.submitDraft(FORM_KEYS.add, (draft) => [
      buildAppendTemplate(draft, { memory, childName: 'Mia', replacedMediaId: items[0].id }),
    ]);

    await runProcessor(device, queue);

    expect(listServerMemories(server)[0].contents).toEqual(['clip.mov']);
  });
});

describe('attempts', () => {
  test('marks an entry failed after 3 attempts', async () => {
    await enqueueMemory(queue, { story: 'Park' });
    failRequests(isAnyRequest, 500);

    await runProcessor(device, queue);

    expect(countAttempts()).toBe(3);
    expect(listEntries(await openQueue(device))[0].failure).toEqual({
      code: 'server_error',
      itemId: null,
    });
  });

  test('sends the next entry without waiting for a failing one', async () => {
    await enqueueMemory(queue, { story: 'Failing' });
    await enqueueMemory(queue, { story: 'Next' });
    failRequests(({ body }) => body.story === 'Failing', 500);

    const stopProcessor = startProcessor(device, queue);
    await jest.advanceTimersByTimeAsync(10);
    stopProcessor();

    expect(listServerMemories(server)).toMatchObject([{ story: 'Next' }]);
  });

  test('attempts before a lost connection do not count after it', async () => {
    await enqueueMemory(queue, { story: 'Park' });
    failRequests(isAnyRequest, 503);
    const stopProcessor = startProcessor(device, queue);
    await jest.advanceTimersByTimeAsync(10);
    stopProcessor();
    apiMock.resetHistory();

    await runProcessor(device, queue);

    expect(countAttempts()).toBe(3);
  });

  test.each([
    ['a 401', 401, true],
    ['a failure in the background', 503, false],
  ])('%s uses no attempt', async (_description, status, isForeground) => {
    await enqueueMemory(queue, { story: 'Park' });
    failRequests(isAnyRequest, status);

    const stopProcessor = startProcessor(device, queue, { isForeground: () => isForeground });
    await jest.advanceTimersByTimeAsync(60_000);
    stopProcessor();

    expect(listEntries(queue)[0].failure).toBeNull();
  });
});

describe('refusals', () => {
  test.each([
    [403, 'cannot_add'],
    [413, 'video_too_long'],
    [415, 'unsupported_media'],
  ])('status %d fails at once with code %s', async (status, code) => {
    await enqueueMemory(queue, { assets: [VIDEO] });
    failRequests(isVideoUpload, status, code);

    await runProcessor(device, queue);

    expect(countAttempts()).toBe(1);
    expect(listEntries(queue)[0].failure.code).toBe(code);
  });

  test('refuses a compressed video over 200 MB without sending it', async () => {
    const { items } = await enqueueMemory(queue, { assets: [VIDEO] });
    device.files.getFileSize.mockResolvedValue(200 * 1024 * 1024 + 1);

    await runProcessor(device, queue);

    expect(device.uploader.sendFile).not.toHaveBeenCalled();
    expect(listEntries(queue)[0].failure).toEqual({ code: 'file_too_large', itemId: items[0].id });
  });

  test('removing the refused item completes the memory', async () => {
    const entry = await enqueueMemory(queue, { assets: [PHOTO, VIDEO] });
    failRequests(isVideoUpload, 415, 'unsupported_media');
    await runProcessor(device, queue);

    await queue.removeRefusedItem(entry.id);
    await runProcessor(device, queue);

    expect(listServerMemories(server)).toMatchObject([
      { upload_state: 'ready', contents: ['photo.jpg'] },
    ]);
  });

  test('removing the only item keeps the story as a note', async () => {
    const entry = await enqueueMemory(queue, { story: 'First steps', assets: [VIDEO] });
    failRequests(isVideoUpload, 415, 'unsupported_media');
    await runProcessor(device, queue);

    await queue.removeRefusedItem(entry.id);
    await runProcessor(device, queue);

    expect([...server.memories.values()]).toMatchObject([
      { type: 'note', story: 'First steps', upload_state: 'ready' },
    ]);
  });
});

describe.each([
  ['the processor stops', ({ stopProcessor }) => stopProcessor()],
  ['the entry is discarded', ({ entry }) => queue.removeEntry(entry.id)],
])('when %s during compression', (_description, interrupt) => {
  test('the file is not sent', async () => {
    const entry = await enqueueMemory(queue, { assets: [VIDEO] });
    device.mediaCompressor.compressVideo.mockImplementation(async () => {
      await interrupt({ entry, stopProcessor });
      return 'compressed.mp4';
    });

    const stopProcessor = startProcessor(device, queue);
    await jest.runAllTimersAsync();

    expect(device.mediaCompressor.compressVideo).toHaveBeenCalledTimes(1);
    expect(device.uploader.sendFile).not.toHaveBeenCalled();
  });
});
