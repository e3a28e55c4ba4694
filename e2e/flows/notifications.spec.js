import { callApi, createMemory, getSamplePhoto } from '../support/api';
import { chooseFiles } from '../support/chooseFiles';
import { fillField, getHeading, openTab, pressButton } from '../support/controls';
import { createFamily } from '../support/families';
import { expect, test } from '../support/fixtures';
import { getAlertBodies, openConnectedApp } from '../support/sharingSteps';

test('a family photo gives the member one notification', async ({ openApp }) => {
  const { parent, member } = await createFamily();
  const memberPage = await openConnectedApp(openApp, member);
  const parentPage = await openApp(parent);

  await pressButton(parentPage, 'Add a memory');
  await chooseFiles(parentPage, [await getSamplePhoto({ captured_at: '2024-05-10T10:00:00' })]);
  await expect(parentPage.getByRole('button', { name: 'Date, 10 May 2024' })).toBeVisible();
  await pressButton(parentPage, 'Save and share with Family');

  await expect(memberPage.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  await expect.poll(() => getAlertBodies(memberPage)).toEqual(['Mum added a photo of Mia']);
});

test('a tapped alert opens its memory', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  const page = await openConnectedApp(openApp, member);
  await createMemory(parent, child, { taken_on: '2024-05-10' });
  await expect.poll(() => getAlertBodies(page)).toHaveLength(1);

  await page.evaluate(() =>
    window.dandleNotifications.tapNotification(window.dandleNotifications.shown[0]),
  );

  await expect(getHeading(page, '10 May 2024')).toBeVisible();
});

test('with new memories switched off, the timeline updates and no notification arrives', async ({
  openApp,
}) => {
  const { parent, child, member } = await createFamily();
  const page = await openConnectedApp(openApp, member);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'New memories' }).click();
  await expect
    .poll(() => callApi(member, 'GET', '/me'))
    .toMatchObject({ notify_new_memory: false });
  await openTab(page, 'Home');

  await createMemory(parent, child, { visibility: 'family', files: [await getSamplePhoto()] });

  await expect(page.getByTestId('memory-tile')).toBeVisible();
  await pressButton(page, /^Notifications$/);
  await expect(getHeading(page, 'All quiet for now')).toBeVisible();
  expect(await getAlertBodies(page)).toEqual([]);
});

test('a batch updates one notification without a second alert', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  const page = await openConnectedApp(openApp, member);

  await createMemory(parent, child);
  await createMemory(parent, child);
  await createMemory(parent, child);

  await pressButton(page, 'Notifications, 1 unread');
  await expect(page.getByText('Mum added 3 memories of Mia')).toBeVisible();
  expect(await getAlertBodies(page)).toHaveLength(1);
});

test.describe('a member’s reaction to a photo', () => {
  let authorPage;
  let memberPage;

  test.beforeEach(async ({ openApp }) => {
    const { parent, child, member } = await createFamily();
    const memory = await createMemory(parent, child, { files: [await getSamplePhoto()] });
    authorPage = await openConnectedApp(openApp, parent);
    memberPage = await openApp(member, { path: `/memories/${memory.id}` });
  });

  test('a like reaches the author', async () => {
    await pressButton(memberPage, 'Like, 0 likes');

    await expect(memberPage.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
    await expect.poll(() => getAlertBodies(authorPage)).toHaveLength(1);
    await pressButton(authorPage, 'Notifications, 1 unread');
    await pressButton(authorPage, 'Grandma liked your photo of Mia');
    await expect(authorPage.getByRole('button', { name: 'Like, 1 like' })).toBeVisible();
  });

  test('a comment reaches the author', async () => {
    await fillField(memberPage, 'Add a comment', 'That little hat!');
    await pressButton(memberPage, 'Send comment');

    await expect.poll(() => getAlertBodies(authorPage)).toHaveLength(1);
    await pressButton(authorPage, 'Notifications, 1 unread');
    await pressButton(authorPage, 'Grandma commented on your photo of Mia');
    await expect(authorPage.getByText('That little hat!', { exact: true })).toBeVisible();
  });
});

test('opening the inbox clears the badge', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  await createMemory(parent, child);
  const page = await openApp(member);

  await pressButton(page, 'Notifications, 1 unread');
  await expect(page.getByText('Mum added a note about Mia')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Notifications$/ })).toBeVisible();
});

test('the background task alerts a memory that the socket did not deliver', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  const page = await openApp(member, {
    beforeLoad: (newPage) => newPage.routeWebSocket(/\/events$/, () => {}),
  });
  await createMemory(parent, child);

  await page.evaluate(() => window.runBackgroundTask());

  expect(await getAlertBodies(page)).toEqual(['Mum added a note about Mia']);
});

test('an idle app returns to Sign in when its session is revoked', async ({ openApp }) => {
  const { member } = await createFamily();
  const page = await openConnectedApp(openApp, member);

  await callApi(member, 'POST', '/auth/logout');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
