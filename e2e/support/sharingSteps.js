import { callApi, createAccount, createChild, createMember } from './api';

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const getHeading = (page, name) => page.getByRole('heading', { name });

/** Returns Mum, her child Mia, and Grandma, who follows Mia as family. */
export const createFamily = async () => {
  const parent = await createAccount();
  const child = await createChild(parent);
  return { parent, child, member: await createMember(parent, child) };
};

export const createInvite = (parent, child, role = 'family') =>
  callApi(parent, 'POST', '/invites', { child_id: child.id, role });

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
