import { focusManager } from '@tanstack/react-query';

import { getApiUrl, getAuthorizationHeader, reportApiError, REQUEST_TIMEOUT_MS } from './client';
import { createNetworkError, createResponseError, createTimeoutError } from './errors';

/** Calls `onStall` after REQUEST_TIMEOUT_MS in the foreground without a call to `restartTimer`. */
const startStallTimer = (onStall) => {
  let timer;
  const restartTimer = () => {
    clearTimeout(timer);
    // A suspended app receives no progress events while the system continues its upload.
    if (focusManager.isFocused()) {
      timer = setTimeout(onStall, REQUEST_TIMEOUT_MS);
    }
  };
  const unsubscribe = focusManager.subscribe(restartTimer);
  restartTimer();
  return {
    restartTimer,
    stopTimer: () => {
      unsubscribe();
      clearTimeout(timer);
    },
  };
};

const sendWithStallTimeout = async (uploader, { signal, onProgress, ...request }) => {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const { restartTimer, stopTimer } = startStallTimer(abortRequest);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await uploader.sendFile({
      ...request,
      signal: controller.signal,
      onProgress: (fraction) => {
        restartTimer();
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted
      ? createTimeoutError(`The upload made no progress for ${REQUEST_TIMEOUT_MS} ms`)
      : createNetworkError(error.message);
  } finally {
    stopTimer();
    signal?.removeEventListener('abort', abortRequest);
  }
};

// A reverse proxy's error page is not JSON.
const parseBody = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
};

/**
 * Sends the local file at `uri` as the multipart field `file`, beside the string `fields`.
 * Resolves with the response body and, like `apiClient`, rejects with an `ApiError`.
 */
export const uploadFile = async (device, { path, fields = {}, ...request }) => {
  const authorizationHeader = getAuthorizationHeader();
  const { status, body } = await sendWithStallTimeout(device.uploader, {
    ...request,
    url: `${getApiUrl()}${path}`,
    headers: { Authorization: authorizationHeader },
    fields,
  });
  if (status >= 200 && status < 300) {
    return parseBody(body);
  }

  const error = createResponseError(status, parseBody(body));
  reportApiError(error, authorizationHeader);
  throw error;
};
