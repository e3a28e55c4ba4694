import { createPhoneNumber, enterCode, signIn } from '../support/accountSteps';
import { callApi, createAccount, createEmail, createInvite } from '../support/api';
import {
  captureOnlineAndOffline,
  captureScreenshot,
  captureWithText,
} from '../support/captureScreenshot';
import { fillField, pressButton } from '../support/controls';
import { createParentWithChild } from '../support/families';
import { expect, test } from '../support/fixtures';

test('sign in and sign up', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Use a phone code' })).toBeVisible();
  await captureOnlineAndOffline(page, 'sign-in');

  await signIn(page, createEmail());
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'sign-in-refused');

  await pressButton(page, 'Create an account');
  await captureOnlineAndOffline(page, 'sign-up');

  await pressButton(page, 'Create account');
  await captureScreenshot(page, 'sign-up-invalid');
});

test('sign in after the session has expired', async ({ openApp }) => {
  const account = await createAccount();
  await callApi(account, 'POST', '/auth/logout');
  const page = await openApp(account);
  await expect(page.getByRole('button', { name: 'Use a phone code' })).toBeVisible();
  await captureScreenshot(page, 'sign-in-expired');
});

test('phone code', async ({ openApp }) => {
  const phone = createPhoneNumber();
  const page = await openApp();
  await pressButton(page, 'Use a phone code');
  await fillField(page, 'Mobile number', phone);
  await captureOnlineAndOffline(page, 'phone-number');

  await pressButton(page, 'Text me a code');
  await fillField(page, '6-digit code', '482');
  await captureOnlineAndOffline(page, 'phone-code');

  await enterCode(page, phone);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
  await captureOnlineAndOffline(page, 'phone-display-name');
});

test('password reset', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Forgot password?');
  await captureOnlineAndOffline(page, 'password-forgotten');

  await fillField(page, 'Email', createEmail());
  await pressButton(page, 'Email me a code');
  await fillField(page, '6-digit code', '482915');
  await captureOnlineAndOffline(page, 'password-reset');
});

test('an invite link opened while signed out', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const invite = await createInvite(parent, child);
  const page = await openApp(null, { path: invite.url });
  await captureScreenshot(page, 'invite-page');

  await page.goto(`/invite/${invite.code}`);
  await captureWithText(page, 'Use a phone code', 'sign-in-invited');

  await pressButton(page, 'Create an account');
  await captureScreenshot(page, 'sign-up-invited');
});
