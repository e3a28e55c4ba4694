import {
  callApi,
  createAccount,
  createChild,
  createInvite,
  createMember,
  createMemory,
  getSamplePhoto,
  TEST_PASSWORD,
} from '../support/api';
import { captureScreenshot, captureWithText } from '../support/captureScreenshot';
import { fillField, getButton, openScreen } from '../support/controls';
import {
  createFamily,
  createParentWithChild,
  LONG_CHILD_NAME,
  LONG_DISPLAY_NAME,
} from '../support/families';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/states';

/** Presses `buttonName`, and captures its request to `requestPath` as pending, then as failed. */
const captureSaveStates = async (page, name, requestPath, buttonName) => {
  const { failRequests } = await holdRequests(page, requestPath);
  await getButton(page, buttonName).click();
  await captureScreenshot(page, `${name}-saving`);

  await failRequests();
  await captureWithText(page, 'server is having trouble', `${name}-save-error`);
};

test('signing in', async ({ openApp }) => {
  const page = await openApp();
  await fillField(page, 'Email', 'mum@example.com');
  await fillField(page, 'Password', TEST_PASSWORD);
  await captureSaveStates(page, 'sign-in', '/auth/login', 'Sign in');
});

test('creating an album', async ({ openApp }) => {
  const { parent } = await createParentWithChild();
  const page = await openApp(parent);
  await openScreen(page, 'Albums', 'New album');
  await fillField(page, 'Album name', 'Days out');
  await captureSaveStates(page, 'album-new', '/children/*/albums', 'Create album');
});

test('adding a measurement', async ({ openApp }) => {
  const { parent } = await createParentWithChild();
  const page = await openApp(parent);
  await openScreen(page, 'Baby book', /^Growth/, 'Add a measurement');
  await fillField(page, 'Weight', '8.2');
  await captureSaveStates(page, 'growth-form', '/children/*/growth-entries', 'Save');
});

test('removing a follower', async ({ openApp }) => {
  const { parent } = await createFamily();
  const page = await openApp(parent);
  await openScreen(page, 'Family', 'Remove Grandma');
  await captureSaveStates(page, 'family-remove', '/memberships/*', 'Remove from album');
});

test('accepting an invite with long names', async ({ openApp }) => {
  const parent = await createAccount(LONG_DISPLAY_NAME);
  const { code } = await createInvite(parent, await createChild(parent, { name: LONG_CHILD_NAME }));
  const page = await openApp(await createAccount('Alex'), { path: `/invite/${code}` });
  await captureSaveStates(page, 'accept-invite', '/invites/*/accept', 'Accept');
});

test('commenting as a follower with a long name', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const follower = await createMember(parent, child, { displayName: LONG_DISPLAY_NAME });
  const memory = await createMemory(parent, child, { files: [await getSamplePhoto()] });
  const path = `/memories/${memory.id}`;
  await callApi(follower, 'POST', `${path}/comments`, { body: 'What a treasure.' });
  const page = await openApp(follower, { path });
  await page.getByText('What a treasure.').scrollIntoViewIfNeeded();
  await fillField(page, 'Add a comment', 'May I have a copy?');
  await captureSaveStates(page, 'memory-comment', `${path}/comments`, 'Send comment');
});
