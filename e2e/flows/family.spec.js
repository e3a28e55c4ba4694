import { signUp } from '../support/accountSteps';
import {
  callApi,
  createAccount,
  createChild,
  createInvite,
  createMember,
  createMemory,
} from '../support/api';
import {
  chooseRadio,
  fillField,
  getHeading,
  openScreen,
  openTab,
  pressButton,
} from '../support/controls';
import { createFamily, createParentWithChild, setCanAdd } from '../support/families';
import { expect, test } from '../support/fixtures';
import { openConnectedApp } from '../support/sharingSteps';
import { fillNewMemory } from '../support/uploadSteps';

const getChildSwitcher = (page) => page.getByRole('button', { name: 'Mia, switch child' });

const getInviteCodeButton = (page) => page.getByRole('button', { name: 'I have an invite code' });

test('a pasted share message lets its recipient follow the child', async ({ openApp }) => {
  const { parent } = await createParentWithChild();
  const parentPage = await openApp(parent);
  await openScreen(parentPage, 'Family', 'Invite', 'Create and share invite');
  await expect(getHeading(parentPage, 'Your invite is ready')).toBeVisible();
  const [shareMessage] = await parentPage.evaluate(() => window.sharedMessages);
  const memberPage = await openApp(await createAccount('Grandma'));

  await getInviteCodeButton(memberPage).click();
  await fillField(memberPage, 'Invite code', shareMessage);
  await pressButton(memberPage, 'Continue');
  await pressButton(memberPage, 'Accept');

  await expect(getChildSwitcher(memberPage)).toBeVisible();
});

test('a member who accepts appears on the open Family screen', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const page = await openConnectedApp(openApp, parent);
  await openTab(page, 'Family');
  await expect(page.getByText('No followers yet')).toBeVisible();

  await createMember(parent, child);

  await expect(page.getByRole('button', { name: 'Remove Grandma' })).toBeVisible();
});

test('a family member sees only the memories for family and for all', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  await createMemory(parent, child, { visibility: 'parents', story: 'For parents' });
  await createMemory(parent, child, { visibility: 'friends', story: 'For friends' });
  await createMemory(parent, child, { visibility: 'family', story: 'For family' });
  await createMemory(parent, child, { visibility: 'all', story: 'For all' });

  const page = await openApp(member);

  await expect(page.getByTestId('memory-tile')).toHaveText([/For all/, /For family/]);
});

test('a family member cannot open the record book', async ({ openApp }) => {
  const { child, member } = await createFamily();

  const page = await openApp(member);

  await expect(page.getByRole('tab')).toHaveText([/Home/, /Albums/, /Following/, /Settings/]);
  await expect(callApi(member, 'GET', `/children/${child.id}/record-answers`)).rejects.toThrow(
    'status=403',
  );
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

test('a member’s add button appears once a parent allows it', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  await createMemory(parent, child);
  const memberPage = await openConnectedApp(openApp, member);
  await expect(memberPage.getByTestId('memory-tile')).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Add a memory' })).toBeHidden();

  const parentPage = await openApp(parent);
  await openTab(parentPage, 'Family');
  await parentPage.getByRole('switch', { name: 'Grandma can add memories' }).click();

  await expect(memberPage.getByRole('button', { name: 'Add a memory' })).toBeVisible();
});

test('a member’s memory shows them as its author', async ({ openApp }) => {
  const family = await createFamily();
  await setCanAdd(family, true);
  const memberPage = await openApp(family.member);
  const parentPage = await openConnectedApp(openApp, family.parent);

  await fillNewMemory(memberPage, { story: 'We fed the ducks' });
  await pressButton(memberPage, 'Save and share');

  await pressButton(parentPage, 'We fed the ducks');
  await expect(parentPage.getByText(/added by Grandma/i)).toBeVisible();
});

test('a removed member loses the child at once', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  await createChild(member, { name: 'Zoe' });
  await createMemory(parent, child);
  const memberPage = await openConnectedApp(openApp, member);
  await pressButton(memberPage, 'Zoe, switch child');
  await chooseRadio(memberPage, 'Mia');
  await expect(memberPage.getByTestId('memory-tile')).toBeVisible();

  const parentPage = await openApp(parent);
  await openTab(parentPage, 'Family');
  await pressButton(parentPage, 'Remove Grandma');
  await pressButton(parentPage, 'Remove from album');

  await expect(parentPage.getByText('No followers yet')).toBeVisible();
  await expect(memberPage.getByText('Mia’s album has been deleted, or')).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Zoe, switch child' })).toBeVisible();
});

test('a removed member is denied an old memory link', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  const memory = await createMemory(parent, child);
  const { membership_id } = await callApi(member, 'GET', `/children/${child.id}`);
  await callApi(parent, 'DELETE', `/memberships/${membership_id}`);

  const page = await openApp(member, { path: `/memories/${memory.id}` });

  await expect(getHeading(page, 'No longer available')).toBeVisible();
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
