import { API_URL } from './addresses';

/** Lets the next POST to `path` reach the server, then fails it as a network error. */
export const dropNextResponse = (page, path) => {
  let isDropped = false;
  return page.route(`${API_URL}${path}`, async (route) => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
};
