import { AxiosError, create, isAxiosError, isCancel } from 'axios';

import { createNetworkError, createResponseError, createTimeoutError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

const errorListeners = new Set();

/** Every failed request rejects with an `ApiError`. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list from a repeated parameter: child_id=1&child_id=2.
  paramsSerializer: { indexes: null },
});

export const setApiUrl = (apiUrl) => {
  apiClient.defaults.baseURL = apiUrl.trim().replace(/\/+$/, '');
};

export const getApiUrl = () => apiClient.defaults.baseURL;

/** Returns the absolute URL of a signed path that the API returned. */
export const resolveMediaUrl = (path) => `${getApiUrl()}${path}`;

export const setAccessToken = (accessToken) => {
  apiClient.defaults.headers.common.Authorization = accessToken ? `Bearer ${accessToken}` : null;
};

export const getAuthorizationHeader = () => apiClient.defaults.headers.common.Authorization;

/** Calls `listener` with each error response to the current session. Returns the unsubscribe function. */
export const subscribeToApiErrors = (listener) => {
  errorListeners.add(listener);
  return () => {
    errorListeners.delete(listener);
  };
};

/** @param authorizationHeader The header that the failed request was sent with. */
export const reportApiError = (error, authorizationHeader) => {
  // A late response to an earlier session must not end the current one.
  if (authorizationHeader && authorizationHeader === getAuthorizationHeader()) {
    errorListeners.forEach((listener) => listener(error));
  }
};

// On Android, a timeout arrives as a network error whose response text is OkHttp's message.
const isTimeout = ({ code, request }) =>
  [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT].includes(code) ||
  request?.responseText === 'timeout';

apiClient.interceptors.response.use(undefined, (error) => {
  if (isCancel(error) || !isAxiosError(error)) {
    throw error;
  }
  if (!error.response) {
    throw isTimeout(error) ? createTimeoutError(error.message) : createNetworkError(error.message);
  }
  const apiError = createResponseError(error.response.status, error.response.data);
  reportApiError(apiError, error.config.headers.Authorization);
  throw apiError;
});
