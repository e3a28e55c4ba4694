import { createPhoneAccount } from '../support/accountSteps';
import {
  captureOnlineAndOffline,
  captureScreenshot,
  captureWithText,
} from '../support/captureScreenshot';
import {
  fillField,
  getButton,
  openScreen,
  openTab,
  pressButton,
  runSteps,
} from '../support/controls';
import { test } from '../support/fixtures';
import { openConnectedApp } from '../support/sharingSteps';
import { createEmptyFamily, createPopulatedFamily, deleteChild, openDemo } from './accounts';
import { getScreenSteps } from './screens';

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

test('adding an email address to a phone account', async ({ openApp }) => {
  const page = await openApp(await createPhoneAccount());
  await pressButton(page, 'Settings');
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings-phone-account');

  await pressButton(page, 'Add an email');
  await captureOnlineAndOffline(page, 'add-email');
});

test('drafts for a child that has been deleted', async ({ openApp }) => {
  const { parent, child } = await createPopulatedFamily();
  const page = await openConnectedApp(openApp, parent);
  await openScreen(page, ...getScreenSteps('record-answer'));
  await fillField(page, 'Your answer', 'We had a list of twelve names, and she was none of them.');
  await deleteChild(parent, child);
  await runSteps(page, ['Go to Home', 'Settings', 'Unsent drafts']);
  await captureOnlineAndOffline(page, 'unsent-drafts');

  await runSteps(page, ['Options for Baby book answer', 'Discard…', /^Discard$/]);
  await captureWithText(page, 'Nothing left here', 'unsent-drafts-empty');
});
