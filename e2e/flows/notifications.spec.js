import { callApi, createMemory, getSamplePhoto } from '../support/api';
import { chooseFiles } from '../support/chooseFiles';
import { fillField, getHeading, openTab, pressButton } from '../support/controls';
import { createFamily } from '../support/families';
import { expect, test } from '../support/fixtures';
import { getAlertBodies, openConnectedApp } from '../support/sharingSteps';

test('a family photo gives the member one notification, which opens the memory', async ({
  openApp,
}) => {
  const { parent, member } = await createFamily();
  const memberPage = await openConnectedApp(openApp, member);
  const parentPage = await openApp(parent);

  await pressButton(parentPage, 'Add a memory');
  await chooseFiles(parentPage, [await getSamplePhoto({ captured_at: '2024-05-10T10:00:00' })]);
  await expect(parentPage.getByRole('button', { name: 'Date, 10 May 2024' })).toBeVisible();
  await pressButton(parentPage, 'Save and share with Family');

  await expect(memberPage.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  await expect.poll(() => getAlertBodies(memberPage)).toEqual(['Mum added a photo of Mia']);
  await memberPage.evaluate(() =>
    window.dandleNotifications.tapNotification(window.dandleNotifications.shown[0]),
  );
  await expect(getHeading(memberPage, '10 May 2024')).toBeVisible();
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

test('a like and a comment show on the memory and notify its author', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  const memory = await createMemory(parent, child, { files: [await getSamplePhoto()] });
  const parentPage = await openConnectedApp(openApp, parent);
  const memberPage = await openApp(member, { path: `/memories/${memory.id}` });

  await pressButton(memberPage, 'Like, 0 likes');
  await fillField(memberPage, 'Add a comment', 'That little hat!');
  await pressButton(memberPage, 'Send comment');

  await expect(memberPage.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  await expect.poll(() => getAlertBodies(parentPage)).toHaveLength(2);
  await pressButton(parentPage, 'Notifications, 2 unread');
  await expect(parentPage.getByText('Grandma liked your photo of Mia')).toBeVisible();
  await pressButton(parentPage, 'Grandma commented on your photo of Mia');
  await expect(parentPage.getByRole('button', { name: 'Like, 1 like' })).toBeVisible();
  await expect(parentPage.getByText('That little hat!', { exact: true })).toBeVisible();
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
