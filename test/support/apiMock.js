import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient, setApiUrl } from '../../src/api/client';

export const TEST_API_URL = 'https://dandle.test';

setApiUrl(TEST_API_URL);

/** Answers the app's requests. A request with no handler gets a 404. */
export const apiMock = new AxiosMockAdapter(apiClient);

/** Returns the parsed JSON bodies of the requests made so far with `method` to `url`. */
export const getRequestBodies = (method, url) =>
  apiMock.history[method]
    .filter((request) => request.url === url)
    .map(({ data }) => data && JSON.parse(data));

/** A `reply` handler whose response never arrives. */
export const createPendingResponse = () => new Promise(() => {});

export const getRequestParams = (url) =>
  apiMock.history.get.filter((request) => request.url === url).map((request) => request.params);
