/** Opens the app and waits for its socket to connect, after which it fetches the inbox once. */
export const openConnectedApp = async (openApp, account) => {
  let inboxResponse;
  const page = await openApp(account, {
    beforeLoad: (newPage) => {
      inboxResponse = newPage.waitForResponse(/\/notifications\?/, { timeout: 0 });
    },
  });
  await inboxResponse;
  return page;
};

/** Returns the body of each local notification that the phone has shown. */
export const getAlertBodies = (page) =>
  page.evaluate(() => window.dandleNotifications.shown.map(({ body }) => body));
