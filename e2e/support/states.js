import { API_URL } from './addresses';
import { expect } from './fixtures';

// A `path` is a glob below API_URL. A later rule for the same path replaces an earlier one.

const respondWithServerError = (route) => route.fulfill({ status: 500 });

/** Fails each request to `path` as a network error. */
export const abortRequests = (page, path, routeOptions) =>
  page.route(`${API_URL}${path}`, (route) => route.abort(), routeOptions);

/**
 * Leaves each request to `path` pending, if `isHeld(request)` is true.
 * `waitForRequest` waits for the first. `failRequests` answers all, and later ones, with status 500.
 */
export const holdRequests = async (page, path, isHeld = () => true) => {
  const heldRoutes = [];
  const routeRequests = (handler) =>
    page.route(`${API_URL}${path}`, (route, request) =>
      isHeld(request) ? handler(route) : route.fallback(),
    );
  await routeRequests((route) => heldRoutes.push(route));

  const waitForRequest = () => expect.poll(() => heldRoutes.length).toBeGreaterThan(0);

  const failRequests = async () => {
    await routeRequests(respondWithServerError);
    await Promise.all(heldRoutes.map(respondWithServerError));
  };
  return { waitForRequest, failRequests };
};

export const holdWriteRequests = (page) =>
  holdRequests(page, '/**', (request) => request.method() !== 'GET');

/**
 * Runs in the page, and leaves calls to a method of the files stand-in's Cache Storage pending.
 * @param {['CacheStorage', 'open'] | ['Cache', 'put']} method
 */
export const holdStorageCalls = ([className, methodName]) => {
  const { promise, reject } = Promise.withResolvers();
  window[className].prototype[methodName] = () => promise;
  window.failStorageCalls = () => reject(new Error(`${className}.${methodName} failed`));
};

export const failStorageCalls = (page) => page.evaluate(() => window.failStorageCalls());

export const goOffline = (page) => page.context().setOffline(true);

export const goOnline = (page) => page.context().setOffline(false);

/**
 * Returns a `beforeLoad` function for `openApp` that sets a stand-in's permission.
 * @param {'camera' | 'library' | 'notifications' | 'save'} name
 * @param {'denied' | 'granted' | 'undetermined'} status
 */
export const presetPermission = (name, status) => (page) =>
  page.addInitScript(
    ([key, value]) => localStorage.setItem(key, value),
    [`dandle.dev.permission.${name}`, status],
  );
