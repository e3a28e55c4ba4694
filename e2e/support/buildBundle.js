import { request } from '@playwright/test';

import { APP_URL } from './addresses';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Makes Metro build the bundle before the first test's timeout starts. */
const buildBundle = async () => {
  const client = await request.newContext({
    baseURL: APP_URL,
    timeout: BUNDLE_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const indexResponse = await client.get('/');
  const [, bundlePath] = (await indexResponse.text()).match(/<script src="([^"]+)"/);
  await client.get(bundlePath);
  await client.dispose();
};

export default buildBundle;
