import { randomInt } from 'node:crypto';

import { callApi, createAccount, createEmail, getLastCode, TEST_PASSWORD } from './api';
import { fillField, pressButton } from './controls';
import { expect } from './fixtures';

/** Returns a random British mobile number in E.164 form. The fake SMS sender never sends to it. */
export const createPhoneNumber = () => `+447400${randomInt(100_000, 1_000_000)}`;

export const signIn = async (page, email, password = TEST_PASSWORD) => {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
};

export const signUp = async (page, displayName) => {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', displayName);
  await fillField(page, 'Email', createEmail());
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
};

export const requestPhoneCode = async (page, phone) => {
  await pressButton(page, 'Use a phone code');
  await fillField(page, 'Mobile number', phone);
  await pressButton(page, 'Text me a code');
};

/** Types the code that was last sent to `recipient`. */
export const enterCode = async (page, recipient) => {
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeInput).toBeAttached();
  await codeInput.fill(await getLastCode(recipient));
};

export const createConfirmedAccount = async () => {
  const account = await createAccount();
  await callApi(account, 'POST', '/me/email-confirmation/request');
  const code = await getLastCode(account.user.email);
  const user = await callApi(account, 'POST', '/me/email-confirmation/verify', { code });
  return { ...account, user };
};

export const createPhoneAccount = async () => {
  const phone = createPhoneNumber();
  await callApi(null, 'POST', '/auth/code/request', { phone });
  const code = await getLastCode(phone);
  const account = await callApi(null, 'POST', '/auth/code/verify', { phone, code });
  const user = await callApi(account, 'PATCH', '/me', { display_name: 'Grandpa Joe' });
  return { ...account, user };
};
