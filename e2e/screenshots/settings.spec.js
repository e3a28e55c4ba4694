import { createAccount, createChild, getDemoAccount } from '../support/api';
import { captureScreenshot } from '../support/captureScreenshot';
import { getButton, openTab, pressButton } from '../support/controls';
import { LONG_CHILD_NAME, LONG_DISPLAY_NAME } from '../support/families';
import { expect, test } from '../support/fixtures';
import { presetPermission } from '../support/states';

const captureLinkedScreen = async (page, buttonName, screenshotName) => {
  await pressButton(page, buttonName);
  await captureScreenshot(page, screenshotName);
  await pressButton(page, 'Back');
};

test('settings of a parent', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));
  await openTab(page, 'Settings');
  await captureScreenshot(page, 'settings');

  await captureLinkedScreen(page, 'edit your profile', 'settings-profile');
  await captureLinkedScreen(page, 'Following', 'following-empty');
  await captureLinkedScreen(page, 'Change email', 'settings-email');
  await captureLinkedScreen(page, 'Change password', 'settings-password');
  await captureLinkedScreen(page, 'About and privacy', 'settings-about');
  await captureScreenshot(page, 'settings-end');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreenshot(page, 'settings-sign-out');
});

test('settings of a follower', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Grandma'), {
    beforeLoad: presetPermission('notifications', 'denied'),
  });
  await openTab(page, 'Settings');
  await getButton(page, 'Open Settings').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings-follower-notifications-denied');

  await pressButton(page, 'Delete account');
  await captureScreenshot(page, 'settings-delete-account');

  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreenshot(page, 'settings-delete-account-confirmation');
});

test('settings of a new sole parent with long names', async ({ openApp }) => {
  const account = await createAccount(LONG_DISPLAY_NAME);
  await createChild(account, { name: LONG_CHILD_NAME });
  const page = await openApp(account);
  await openTab(page, 'Settings');
  await captureScreenshot(page, 'settings-unconfirmed');

  await captureLinkedScreen(page, 'Confirm email', 'settings-confirm-email');
  await captureLinkedScreen(page, 'Delete account', 'settings-delete-account-last-parent');
});
