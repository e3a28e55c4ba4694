import { captureScreenshot, captureWithText } from '../support/captureScreenshot';
import { fillField, openScreen, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { createEmptyFamily, openDemo } from './accounts';
import { getScreenSteps } from './screens';

test('the menu of an album', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await openScreen(page, ...getScreenSteps('album'), 'Album options');
  await captureScreenshot(page, 'album-menu');
});

test('the first album', async ({ openApp }) => {
  const { parent } = await createEmptyFamily();
  const page = await openApp(parent);
  await openScreen(page, 'Albums', 'New album');
  await fillField(
    page,
    'Album name',
    'The long summer we spent at the seaside with all the cousins',
  );
  await captureScreenshot(page, 'album-new');

  await pressButton(page, 'Create album');
  await captureWithText(page, 'This album is empty', 'album-empty');

  await pressButton(page, 'Choose from the timeline');
  await captureScreenshot(page, 'album-memories-empty');
});
