import { createAccount } from '../support/api';
import { captureScreenshot, captureWithText } from '../support/captureScreenshot';
import { chooseDate } from '../support/chooseDate';
import { chooseRadio, fillField, openScreen, pressButton } from '../support/controls';
import { createParentWithChild, LONG_CHILD_NAME } from '../support/families';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/states';
import { openDemo } from './accounts';
import { getScreenSteps } from './screens';

test('add child', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await captureScreenshot(page, 'child-add-1-name');

  await fillField(page, 'Name or nickname', 'Mia');
  await pressButton(page, 'Continue');
  await chooseDate(page, 'Date of birth', '2024-03-14');
  await captureScreenshot(page, 'child-add-2-dates');

  await pressButton(page, 'Continue');
  await chooseRadio(page, 'Girl');
  await captureScreenshot(page, 'child-add-3-sex');

  await pressButton(page, 'Continue');
  await captureScreenshot(page, 'child-add-4-photo');

  await goOffline(page);
  await pressButton(page, 'Start the album');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'child-add-4-photo-offline');
});

test('leave Edit Child with an unsaved change', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await openScreen(page, ...getScreenSteps('child-edit'));
  await fillField(page, 'Name or nickname', 'Amelia');
  await pressButton(page, 'Back');
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreenshot(page, 'child-edit-unsaved');
});

test('add a twin', async ({ openApp }) => {
  const { parent } = await createParentWithChild();
  const page = await openApp(parent);
  await openScreen(page, 'Home', 'switch child', 'Add a child');
  await fillField(page, 'Name or nickname', LONG_CHILD_NAME);
  await pressButton(page, 'Continue');
  await captureWithText(page, 'Mia’s twin?', 'child-add-twin');
});
