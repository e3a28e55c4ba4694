import { fillField, openSettings, pressButton } from '../support/accountSteps';
import { API_URL } from '../support/addresses';
import { createAccount, getDemoAccount } from '../support/api';
import { captureScreenshot } from '../support/captureScreenshot';
import { chooseDate } from '../support/chooseDate';
import { expect, test } from '../support/fixtures';

test('add child', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await captureScreenshot(page, 'child-add-1-name');

  await fillField(page, 'Name or nickname', 'Mia');
  await pressButton(page, 'Continue');
  await chooseDate(page, 'Date of birth', '2024-03-14');
  await captureScreenshot(page, 'child-add-2-dates');

  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await captureScreenshot(page, 'child-add-3-sex');

  await pressButton(page, 'Continue');
  await captureScreenshot(page, 'child-add-4-photo');

  await page.context().setOffline(true);
  await pressButton(page, 'Start the album');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'child-add-offline');
});

test('switch and edit a child', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));
  await pressButton(page, 'switch child');
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreenshot(page, 'child-switcher');

  await pressButton(page.getByRole('dialog'), 'Dismiss');
  await openSettings(page);
  await pressButton(page, '’s details');
  await captureScreenshot(page, 'child-edit');

  await fillField(page, 'Name or nickname', 'Amelia');
  await pressButton(page, 'Back');
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreenshot(page, 'child-edit-unsaved');
});

test('the list of children fails to load', async ({ openApp }) => {
  const page = await openApp(await createAccount(), {
    beforeLoad: (newPage) => newPage.route(`${API_URL}/children`, (route) => route.abort()),
  });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshot(page, 'child-list-error');
});
