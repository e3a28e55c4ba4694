import { focusManager } from '@tanstack/react-query';

import { setAccessToken, subscribeToApiErrors } from '../../src/api/client';
import { uploadFile } from '../../src/api/uploadFile';
import { TEST_API_URL } from '../support/apiMock';

const sendFile = jest.fn();

const startUpload = () =>
  uploadFile(
    { uploader: { sendFile } },
    { method: 'PUT', path: '/children/1/photo', uri: 'file:///a.jpg' },
  );

const getRequest = () => sendFile.mock.calls[0][0];

beforeEach(() => setAccessToken('token'));

test('sends the file with the session and returns the parsed body', async () => {
  sendFile.mockResolvedValue({ status: 200, body: '{"id":"1"}' });

  expect(await startUpload()).toEqual({ id: '1' });
  expect(getRequest()).toMatchObject({
    url: `${TEST_API_URL}/children/1/photo`,
    headers: { Authorization: 'Bearer token' },
  });
});

test.each([
  [415, '{"code":"unsupported_media"}', 'unsupported_media'],
  [413, '<html>Request Entity Too Large</html>', 'too_large'],
])('rejects status %d with body %s', async (status, body, code) => {
  sendFile.mockResolvedValue({ status, body });

  await expect(startUpload()).rejects.toMatchObject({ status, code });
});

test('rejects a lost connection as a network error', async () => {
  sendFile.mockRejectedValue(new Error('connection reset'));

  await expect(startUpload()).rejects.toMatchObject({ status: null, code: 'network_error' });
});

test('reports a 401, so that the session ends', async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToApiErrors(listener);
  sendFile.mockResolvedValue({ status: 401, body: '{}' });

  await startUpload().catch(unsubscribe);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ status: 401 }));
});

describe('the stall timeout', () => {
  beforeEach(() => {
    sendFile.mockImplementation(
      ({ signal }) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('aborted')));
          setTimeout(() => resolve({ status: 200, body: '"stored"' }), 25_000);
        }),
    );
  });

  test('ends an upload after 15 s without progress', async () => {
    const errorCode = startUpload().catch((error) => error.code);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await errorCode).toBe('timeout');
  });

  test('restarts at each progress event', async () => {
    const upload = startUpload();

    await jest.advanceTimersByTimeAsync(14_000);
    getRequest().onProgress(0.5);
    await jest.advanceTimersByTimeAsync(14_000);

    expect(await upload).toBe('stored');
  });

  test('does not run in the background', async () => {
    const upload = startUpload();

    focusManager.setFocused(false);
    await jest.advanceTimersByTimeAsync(25_000);

    expect(await upload).toBe('stored');
  });
});
