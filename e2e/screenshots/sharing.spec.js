import {
  createAccount,
  createChild,
  createInvite,
  createMember,
  createMemory,
  getDemoAccount,
  getSamplePhoto,
} from '../support/api';
import {
  captureOnlineAndOffline,
  captureScreenshot,
  captureWithText,
} from '../support/captureScreenshot';
import { fillField, getButton, openTab, pressButton } from '../support/controls';
import { downloadExport } from '../support/downloadExport';
import {
  createFamily,
  createParentWithChild,
  LONG_CHILD_NAME,
  LONG_DISPLAY_NAME,
} from '../support/families';
import { test } from '../support/fixtures';
import { presetPermission } from '../support/states';

test('family', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));
  await openTab(page, 'Family');
  await pressButton(page, 'Grandma, Family, change role');
  await captureWithText(page, 'What Grandma sees', 'family-role');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Remove Grandma');
  await captureWithText(page, 'Remove Grandma?', 'family-remove');
});

test('family with long names', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild({ name: LONG_CHILD_NAME });
  const member = await createMember(parent, child, { displayName: LONG_DISPLAY_NAME });
  const page = await openApp(parent);
  await openTab(page, 'Family');
  await getButton(page, 'Leave this album').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'family-end');
  await pressButton(page, 'Leave this album');
  await captureWithText(page, 'You’re the only parent here', 'family-last-parent');
  const memberPage = await openApp(member);
  await openTab(memberPage, 'Following');
  await captureWithText(memberPage, 'Unfollow', 'following-long-names');
});

test('invite', async ({ openApp }) => {
  const { parent } = await createParentWithChild();
  await createChild(parent, { name: 'Leo' });
  const page = await openApp(parent, {
    beforeLoad: presetPermission('notifications', 'undetermined'),
  });
  await openTab(page, 'Family');
  await pressButton(page, 'Invite');
  await pressButton(page, 'Create and share invite');
  await captureWithText(page, 'Copy code', 'invite-ready');
  await pressButton(page, 'Done');
  await captureWithText(page, 'Open invites', 'family-no-followers');
  await pressButton(page, 'Family · until');
  await captureWithText(page, 'Revoke invite', 'family-open-invite');
});

test('accept invite', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  const { code } = await createInvite(parent, child);
  const page = await openApp(await createAccount('Alex'), { path: '/invite/00000000' });
  await captureWithText(page, 'no longer valid', 'accept-invite-invalid');
  await pressButton(page, 'Enter another code');
  await fillField(page, 'Invite code', 'K7M2');
  await pressButton(page, 'Continue');
  await captureWithText(page, '8 letters and numbers', 'invite-code-invalid');
  await fillField(page, 'Invite code', code);
  await pressButton(page, 'Continue');
  await page.getByText('invited you').waitFor();
  await captureOnlineAndOffline(page, 'accept-invite');
  const memberPage = await openApp(member, { path: `/invite/${code}` });
  await captureWithText(memberPage, 'already a member', 'accept-invite-member');
});

test('following', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Grandma'));
  await openTab(page, 'Following');
  await captureWithText(page, 'Unfollow', 'following-tab');
  await pressButton(page, 'Unfollow Mia');
  await captureWithText(page, 'Stop following', 'following-unfollow');
});

test('inbox of a new follower', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  const page = await openApp(member, { beforeLoad: presetPermission('notifications', 'denied') });
  await pressButton(page, 'Notifications');
  await captureWithText(page, 'All quiet for now', 'inbox-empty-denied');
  await createMemory(parent, child);
  await Promise.all(
    [1, 2, 3].map(async (sceneIndex) =>
      createMemory(parent, child, { files: [await getSamplePhoto({ scene_index: sceneIndex })] }),
    ),
  );
  await captureWithText(page, 'added 4 memories', 'inbox-batch');
});

test('export', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');
  const pageUrl = await downloadExport(page);
  await captureWithText(page, 'Your browser is downloading', 'export-started');
  await page.goto(pageUrl);
  await captureScreenshot(page, 'export-page');
});
