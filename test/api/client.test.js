import { AxiosError } from 'axios';

import { apiClient, setAccessToken, subscribeToApiErrors } from '../../src/api/client';
import { getErrorMessage } from '../../src/utils/getErrorMessage';
import { apiMock } from '../support/apiMock';

const getRequestError = () => apiClient.get('/me').catch((error) => error);

describe('error mapping', () => {
  test('keeps the status and the code of a domain error', async () => {
    apiMock.onGet('/me').reply(409, { code: 'last_parent', detail: 'no other parent' });

    expect(await getRequestError()).toMatchObject({ status: 409, code: 'last_parent' });
  });

  test('lists the messages of a 422 by field', async () => {
    apiMock.onGet('/me').reply(422, { detail: [{ loc: ['body', 'name'], msg: 'Too long' }] });

    expect((await getRequestError()).fieldErrors).toEqual({ name: 'Too long' });
  });

  test('treats the HTML error page of a proxy as retryable', async () => {
    apiMock.onGet('/me').reply(502, '<h1>Bad Gateway</h1>');

    expect((await getRequestError()).isRetryable).toBe(true);
  });

  test('distinguishes a timeout from a lost connection', async () => {
    apiMock.onGet('/me').timeout();

    expect((await getRequestError()).code).toBe('timeout');
  });

  test('recognizes a timeout that Android reports as a network error', async () => {
    const request = { responseText: 'timeout' };
    const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK, undefined, request);
    apiMock.onGet('/me').reply(() => Promise.reject(error));

    expect((await getRequestError()).code).toBe('timeout');
  });

  test('never shows the technical detail of an unknown code', async () => {
    apiMock.onGet('/me').reply(409, { code: 'new_code', detail: 'child_id=1' });

    expect(getErrorMessage(await getRequestError())).toBe(
      'Something went wrong. Please try again.',
    );
  });
});

describe('subscribeToApiErrors', () => {
  const listener = jest.fn();
  afterAll(subscribeToApiErrors(listener));

  test('reports a 401 for the current session', async () => {
    setAccessToken('current');
    apiMock.onGet('/me').reply(401);

    await getRequestError();

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ status: 401 }));
  });

  test('ignores a late 401 for an earlier session', async () => {
    setAccessToken('earlier');
    apiMock.onGet('/me').reply(() => {
      setAccessToken('current');
      return [401];
    });

    await getRequestError();

    expect(listener).not.toHaveBeenCalled();
  });
});
