// Used when the body has no `code`: FastAPI's 422 body, or a reverse proxy's own error page.
const DEFAULT_CODES_BY_STATUS = {
  401: 'unauthenticated',
  403: 'forbidden',
  413: 'too_large',
  422: 'validation_failed',
  429: 'rate_limited',
};

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status = null, code, message, fieldErrors = {}, body = null }) {
    super(message ?? `Request failed with status=${status} and code=${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.body = body;
  }

  /** Whether the same request can succeed later. */
  get isRetryable() {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

const getFieldErrors = (body) =>
  Array.isArray(body?.detail)
    ? Object.fromEntries(body.detail.map(({ loc, msg }) => [loc.at(-1), msg]))
    : {};

/** @param body The parsed JSON body, or the text of any other body. */
export const createResponseError = (status, body) =>
  new ApiError({
    status,
    code: body?.code ?? DEFAULT_CODES_BY_STATUS[status] ?? 'server_error',
    message: typeof body?.detail === 'string' ? body.detail : undefined,
    fieldErrors: getFieldErrors(body),
    body,
  });

export const createNetworkError = (message) => new ApiError({ code: 'network_error', message });

export const createTimeoutError = (message) => new ApiError({ code: 'timeout', message });
