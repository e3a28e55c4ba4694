import { captureScreenshot, captureWithText } from '../support/captureScreenshot';
import { chooseRadio, getButton, openScreen, pressButton, runSteps } from '../support/controls';
import { test } from '../support/fixtures';
import { openDemo } from './accounts';
import { getScreenSteps } from './screens';

test('choosing another child', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await openScreen(page, ...getScreenSteps('edit-memory'), 'Save to Mia');
  await captureScreenshot(page, 'edit-memory-children');

  await chooseRadio(page, 'Bean');
  await captureWithText(page, 'Move and share', 'edit-memory-move');
});

test('removing the last photo', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await openScreen(page, ...getScreenSteps('edit-memory'), 'Remove photo 1');
  await captureScreenshot(page, 'edit-memory-without-items');
});

test('adding to a note', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await getButton(page, /^Note, /)
    .first()
    .click();
  await runSteps(page, ['More options', 'Edit memory']);
  await captureScreenshot(page, 'edit-memory-note');

  await pressButton(page, 'Add photos or videos');
  await captureScreenshot(page, 'edit-memory-sources');
});
