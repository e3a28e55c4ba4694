import { File, UploadType } from 'expo-file-system';

import { uploader } from '../../src/device/uploader';

const upload = jest.spyOn(File.prototype, 'upload');

const REQUEST = {
  url: 'https://dandle.test/memories/1/media',
  method: 'POST',
  headers: { Authorization: 'Bearer token' },
  uri: 'file:///a.jpg',
  fields: { id: 'item-1', position: '0' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

beforeEach(() => upload.mockResolvedValue({ status: 415, body: '{}', headers: {} }));

test('sends a multipart request with the field named file', async () => {
  await uploader.sendFile(REQUEST);

  expect(upload).toHaveBeenCalledWith(REQUEST.url, {
    httpMethod: 'POST',
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: REQUEST.fields,
    headers: REQUEST.headers,
    signal: REQUEST.signal,
    onProgress: expect.any(Function),
  });
});

test('resolves for an error status', async () => {
  expect(await uploader.sendFile(REQUEST)).toMatchObject({ status: 415, body: '{}' });
});

test.each([
  [{ bytesSent: 25, totalBytes: 100 }, 0.25],
  [{ bytesSent: 25, totalBytes: -1 }, 0],
])('reports the progress %j as %d', async (event, expectedFraction) => {
  await uploader.sendFile(REQUEST);

  upload.mock.calls[0][1].onProgress(event);

  expect(REQUEST.onProgress).toHaveBeenCalledWith(expectedFraction);
});
