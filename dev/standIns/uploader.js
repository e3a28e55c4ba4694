import { readBlob } from './files';

export const uploader = {
  sendFile: async ({ url, method, headers, uri, fields, onProgress, signal }) => {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await readBlob(uri));
    signal.throwIfAborted();

    // fetch reports no upload progress.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = (event) => onProgress(event.loaded / event.total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error('The upload failed without a response'));
      request.onabort = () => reject(new Error('The upload was aborted'));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
