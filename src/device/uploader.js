import { File, UploadType } from 'expo-file-system';

export const uploader = {
  /**
   * Streams the file at `uri` as the multipart field `file`. Resolves for every HTTP status, and
   * rejects on a network error or when `signal` aborts. `onProgress` receives a fraction.
   * @returns {Promise<{ status: number, body: string }>}
   */
  sendFile: async ({ url, method, headers, uri, fields, onProgress, signal }) =>
    new File(uri).upload(url, {
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
