import { signUp } from '../support/accountSteps';
import {
  callApi,
  createAccount,
  createChild,
  createInvite,
  createMember,
  createMemory,
} from '../support/api';
import { chooseRadio, fillField, getHeading, openTab, pressButton } from '../support/controls';
import { createFamily, createParentWithChild } from '../support/families';
import { expect, test } from '../support/fixtures';
import { openConnectedApp } from '../support/sharingSteps';

const getChildSwitcher = (page) => page.getByRole('button', { name: 'Mia, switch child' });

const getInviteCodeButton = (page) => page.getByRole('button', { name: 'I have an invite code' });

test('an invited family member sees family and all memories, and no record book', async ({
  openApp,
}) => {
  const { parent, child } = await createParentWithChild();
  await createMemory(parent, child, { visibility: 'parents', story: 'For parents' });
  await createMemory(parent, child, { visibility: 'friends', story: 'For friends' });
  await createMemory(parent, child, { visibility: 'family', story: 'For family' });
  await createMemory(parent, child, { visibility: 'all', story: 'For all' });
  const member = await createAccount('Grandma');

  const parentPage = await openApp(parent);
  await openTab(parentPage, 'Family');
  await pressButton(parentPage, 'Invite');
  await pressButton(parentPage, 'Create and share invite');
  await expect(getHeading(parentPage, 'Your invite is ready')).toBeVisible();
  const [shareMessage] = await parentPage.evaluate(() => window.sharedMessages);
  await pressButton(parentPage, 'Done');

  const memberPage = await openApp(member);
  await getInviteCodeButton(memberPage).click();
  await fillField(memberPage, 'Invite code', shareMessage);
  await pressButton(memberPage, 'Continue');
  await pressButton(memberPage, 'Accept');

  await expect(memberPage.getByTestId('memory-tile')).toHaveText([/For all/, /For family/]);
  await expect(memberPage.getByRole('tab')).toHaveText([/Home/, /Albums/, /Following/, /Settings/]);
  await expect(callApi(member, 'GET', `/children/${child.id}/record-answers`)).rejects.toThrow(
    'status=403',
  );
  await expect(parentPage.getByRole('button', { name: 'Remove Grandma' })).toBeVisible();
});

test('an invite link opens after its recipient has signed up', async ({ openApp }) => {
  const { parent, child } = await createFamily();
  const invite = await createInvite(parent, child, 'friend');
  const page = await openApp(null, { path: `/invite/${invite.code}` });

  await signUp(page, 'Alex');
  await expect(getHeading(page, 'Mum invited you to follow Mia')).toBeVisible();
  await pressButton(page, 'Accept');

  await expect(getChildSwitcher(page)).toBeVisible();
});

test('a revoked invite is no longer valid', async ({ openApp }) => {
  const { parent, child } = await createFamily();
  const invite = await createInvite(parent, child);
  const parentPage = await openApp(parent);
  await openTab(parentPage, 'Family');

  await pressButton(parentPage, 'Family · until');
  await pressButton(parentPage, 'Revoke invite');
  await pressButton(parentPage, /^Revoke$/);
  await expect(parentPage.getByText('Invite revoked')).toBeVisible();

  const page = await openApp(await createAccount('Alex'), { path: `/invite/${invite.code}` });
  await expect(getHeading(page, 'This invite is no longer valid')).toBeVisible();
});

test('a member who opens an invite is told so and can open the album', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  const invite = await createInvite(parent, child);

  const page = await openApp(member, { path: `/invite/${invite.code}` });
  await expect(getHeading(page, 'You’re already a member')).toBeVisible();
  await pressButton(page, 'Open the album');

  await expect(getChildSwitcher(page)).toBeVisible();
});

test('a member can post as themselves once a parent allows it', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  await createMemory(parent, child);
  const memberPage = await openConnectedApp(openApp, member);
  await expect(memberPage.getByTestId('memory-tile')).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Add a memory' })).toBeHidden();

  const parentPage = await openApp(parent);
  await openTab(parentPage, 'Family');
  await parentPage.getByRole('switch', { name: 'Grandma can add memories' }).click();

  await pressButton(memberPage, 'Add a memory');
  await chooseRadio(memberPage, 'Note');
  await fillField(memberPage, 'Story', 'We fed the ducks');
  await pressButton(memberPage, 'Save and share');

  await openTab(parentPage, 'Home');
  await pressButton(parentPage, 'We fed the ducks');
  await expect(parentPage.getByText(/added by Grandma/i)).toBeVisible();
});

test('a removed member loses the child and is denied an old memory link', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  await createChild(member, { name: 'Zoe' });
  const memory = await createMemory(parent, child);
  const memberPage = await openConnectedApp(openApp, member);
  await pressButton(memberPage, 'Zoe, switch child');
  await chooseRadio(memberPage, 'Mia');
  await expect(memberPage.getByTestId('memory-tile')).toBeVisible();

  const parentPage = await openApp(parent);
  await openTab(parentPage, 'Family');
  await pressButton(parentPage, 'Remove Grandma');
  await pressButton(parentPage, 'Remove from album');

  await expect(parentPage.getByText('No followers yet')).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Zoe, switch child' })).toBeVisible();
  await memberPage.goto(`/memories/${memory.id}`);
  await expect(getHeading(memberPage, 'No longer available')).toBeVisible();
});

test('a follower who unfollows their only child lands on Add Child', async ({ openApp }) => {
  const { member } = await createFamily();
  const page = await openApp(member);

  await openTab(page, 'Following');
  await pressButton(page, 'Unfollow Mia');
  await pressButton(page, 'Stop following');

  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(getInviteCodeButton(page)).toBeVisible();
});

test('a parent can leave the album to a co-parent', async ({ openApp }) => {
  const { parent, child } = await createFamily();
  await createMember(parent, child, { role: 'parent', displayName: 'Dad' });
  const page = await openApp(parent);

  await openTab(page, 'Family');
  await pressButton(page, 'Leave this album');
  await pressButton(page, /^Leave$/);

  await expect(getInviteCodeButton(page)).toBeVisible();
});

test('the last parent deletes the child, for followers too, by typing its name', async ({
  openApp,
}) => {
  const { parent, member } = await createFamily();
  const memberPage = await openConnectedApp(openApp, member);
  const parentPage = await openApp(parent);

  await openTab(parentPage, 'Family');
  await pressButton(parentPage, 'Leave this album');
  await pressButton(parentPage, 'Delete Mia’s album');
  await fillField(parentPage, 'Type “Mia” to confirm', 'Mia');
  await pressButton(parentPage, 'Delete for good');

  await expect(getInviteCodeButton(parentPage)).toBeVisible();
  await expect(getInviteCodeButton(memberPage)).toBeVisible();
});
