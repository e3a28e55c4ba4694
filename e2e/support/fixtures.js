import { test as base } from '@playwright/test';

export { expect } from '@playwright/test';

const SESSION_STORAGE_KEY = 'dandle.session';

const createStorageState = (origin, account) => {
  const value = JSON.stringify({ accessToken: account.access_token, user: account.user });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: SESSION_STORAGE_KEY, value }] }],
  };
};

export const test = base.extend({
  safeAreaInsets: [{}, { option: true }],

  /**
   * `openApp(account, { path, beforeLoad })` starts the app on a phone of its own and returns the
   * page. With no account it starts signed out. An uncaught error in the app fails the test.
   */
  openApp: async ({ browser, baseURL, safeAreaInsets }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (account, { path = '/', beforeLoad, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        storageState: account ? createStorageState(baseURL, account) : undefined,
        ...contextOptions,
      });
      contexts.push(context);
      // Without Metro's sockets, neither a saved file nor going offline reloads the page.
      await context.routeWebSocket(`${baseURL.replace('http', 'ws')}/**`, () => {});
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    base.expect(pageErrors).toEqual([]);
  },
});
