import { randomInt } from 'node:crypto';

import { callApi, createAccount, getLastCode, TEST_PASSWORD } from './api';
import { expect } from './fixtures';

/** Returns a random British mobile number in E.164 form. The fake SMS sender never sends to it. */
export const createPhoneNumber = () => `+447400${randomInt(100_000, 1_000_000)}`;

export const pressButton = (page, name) => page.getByRole('button', { name }).click();

// A password input has no role, and the stack keeps the previous screen's inputs in the document.
export const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).last().fill(text);

export const signIn = async (page, email, password = TEST_PASSWORD) => {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
};

export const openSettings = (page) => page.getByRole('tab', { name: 'Settings' }).click();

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
