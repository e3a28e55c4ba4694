import {
  captureOnlineAndOffline,
  captureScreenshot,
  captureWithText,
} from '../support/captureScreenshot';
import { getButton, openScreen, openTab, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { createEmptyFamily, openDemo } from './accounts';

test('signing out', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings-end');

  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Sign out?', 'settings-sign-out');
});

test('confirming an email address', async ({ openApp }) => {
  const { parent } = await createEmptyFamily();
  const page = await openApp(parent);
  await openTab(page, 'Settings');
  await captureScreenshot(page, 'settings-unconfirmed');

  await pressButton(page, 'Confirm email');
  await captureOnlineAndOffline(page, 'confirm-email');
});

test('deleting the account of a last parent', async ({ openApp }) => {
  const { parent } = await createEmptyFamily();
  const page = await openApp(parent);
  await openScreen(page, 'Settings', 'Delete account');
  await captureWithText(page, 'Invite a co-parent', 'delete-account-last-parent');
});
