import {
  createConfirmedAccount,
  createPhoneNumber,
  enterCode,
  requestPhoneCode,
  signIn,
  signUp,
} from '../support/accountSteps';
import {
  callApi,
  createAccount,
  createChild,
  createEmail,
  createMember,
  TEST_PASSWORD,
} from '../support/api';
import {
  fillField,
  getButton,
  getHeading,
  openScreen,
  openTab,
  pressButton,
} from '../support/controls';
import { createParentWithChild } from '../support/families';
import { expect, test } from '../support/fixtures';

const getAddChildHeading = (page) => getHeading(page, 'Who is this album for?');

test('signing up opens Add Child', async ({ openApp }) => {
  const page = await openApp();

  await signUp(page, 'Mum');

  await expect(getAddChildHeading(page)).toBeVisible();
});

test('a phone code creates an account and asks for a name', async ({ openApp }) => {
  const phone = createPhoneNumber();
  const page = await openApp();

  await requestPhoneCode(page, phone.replace('+447400', '(07400) '));
  await enterCode(page, phone);
  await fillField(page, 'Your name', 'Grandpa Joe');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Settings');

  await expect(page.getByRole('button', { name: 'Grandpa Joe' })).toContainText(phone);
});

test('a phone account adds an email address and confirms it', async ({ openApp }) => {
  const [phone, email] = [createPhoneNumber(), createEmail()];
  const page = await openApp();
  await requestPhoneCode(page, phone);
  await enterCode(page, phone);
  await fillField(page, 'Your name', 'Grandpa Joe');
  await pressButton(page, 'Continue');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Add an email');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Text me a code');
  await enterCode(page, phone);
  await pressButton(page, 'Email me a code');
  await enterCode(page, email);

  await page.getByText('Your email is confirmed.').waitFor();
  const session = await callApi(null, 'POST', '/auth/login', { email, password: TEST_PASSWORD });
  expect(session.user).toMatchObject({ phone, email_confirmed: true });
});

test('an emailed code resets the password and signs in', async ({ openApp }) => {
  const { email } = (await createConfirmedAccount()).user;
  const password = 'a brand new passphrase';
  const page = await openApp();

  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Email me a code');
  await fillField(page, 'New password', password);
  await enterCode(page, email);
  await pressButton(page, 'Save and sign in');

  await expect(getAddChildHeading(page)).toBeVisible();
  expect(await callApi(null, 'POST', '/auth/login', { email, password })).toHaveProperty(
    'access_token',
  );
});

test('a mistyped address is corrected, then confirmed', async ({ openApp }) => {
  const account = await createAccount();
  const email = createEmail();
  const page = await openApp(account);

  await pressButton(page, 'Settings');
  await pressButton(page, 'Confirm email');
  await pressButton(page, 'Wrong address? Change it');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Save');
  await pressButton(page, 'Email me a code');
  await enterCode(page, email);

  await expect(page.getByText('Your email is confirmed.')).toBeVisible();
  expect(await callApi(account, 'GET', '/me')).toMatchObject({ email, email_confirmed: true });
});

test('an expired session returns to Sign in, and signing in restores the album', async ({
  openApp,
}) => {
  const account = await createAccount();
  await createChild(account);
  const page = await openApp(account);
  await expect(page.getByRole('button', { name: 'Mia, switch child' })).toBeVisible();

  await callApi(account, 'POST', '/auth/logout');
  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use a phone code' })).toBeVisible();
  await signIn(page, account.user.email);

  await expect(page.getByRole('button', { name: 'Mia, switch child' })).toBeVisible();
});

test('a second account on the same phone sees nothing of the first', async ({ openApp }) => {
  const firstAccount = await createAccount();
  await createChild(firstAccount);
  const secondAccount = await createAccount('Neighbour');
  const page = await openApp(firstAccount);

  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out of Dandle');
  await signIn(page, secondAccount.user.email);

  await expect(getAddChildHeading(page)).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage).join())).not.toContain('"Mia"');
});

test('the last parent is offered a co-parent invite in place of deletion', async ({ openApp }) => {
  const account = await createAccount();
  await createChild(account);
  const page = await openApp(account);

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');

  await expect(page.getByRole('button', { name: 'Invite a co-parent for Mia' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeHidden();
});

test('deleting the last child from Delete account returns to Delete account', async ({
  openApp,
}) => {
  const { parent } = await createParentWithChild();
  const page = await openApp(parent);
  await openScreen(page, 'Settings', 'Delete account', 'Delete Mia’s album');

  await fillField(page, 'Type “Mia” to confirm', 'Mia');
  await pressButton(page, 'Delete for good');

  await expect(getButton(page, 'Delete my account')).toBeVisible();
});

test('a parent with a co-parent deletes their account', async ({ openApp }) => {
  const account = await createAccount();
  await createMember(account, await createChild(account), { role: 'parent', displayName: 'Dad' });
  const page = await openApp(account);

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await signIn(page, account.user.email);

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});
