import { getDemoAccount } from '../support/api';
import { captureScreenshot } from '../support/captureScreenshot';
import { chooseMenuOption, getButton, getSheetButton, openTab } from '../support/controls';
import { createParentWithChild, LONG_CHILD_NAME } from '../support/families';
import { test } from '../support/fixtures';
import { getTiles } from '../support/memories';

test('Albums for a parent', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));
  await openTab(page, 'Albums');
  await getButton(page, /^Days out/).waitFor();
  await captureScreenshot(page, 'albums');

  await getButton(page, /^Days out/).click();
  await getTiles(page).first().waitFor();
  await captureScreenshot(page, 'album');

  await getButton(page, 'Album options').click();
  await captureScreenshot(page, 'album-menu');

  await getSheetButton(page, 'Choose cover').click();
  await page.getByRole('checkbox').first().waitFor();
  await captureScreenshot(page, 'album-cover');
  await getButton(page, 'Close').click();

  await chooseMenuOption(page, 'Album options', 'Add or remove memories');
  await page.getByRole('checkbox').first().click();
  await captureScreenshot(page, 'album-choose-memories');
});

test('Albums for a follower', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Alex'));
  await openTab(page, 'Albums');
  await getButton(page, /^Days out/).waitFor();
  await captureScreenshot(page, 'albums-follower');
});

test('The first album', async ({ openApp }) => {
  const { parent } = await createParentWithChild({ name: LONG_CHILD_NAME });
  const page = await openApp(parent);
  await page.getByText('Add the first one').waitFor();
  await captureScreenshot(page, 'home-long-name');

  await openTab(page, 'Albums');
  await page.getByText('No albums yet').waitFor();
  await captureScreenshot(page, 'albums-empty');

  await getButton(page, 'New album').click();
  await page
    .getByRole('textbox')
    .fill('The long summer we spent at the seaside with all the cousins');
  await captureScreenshot(page, 'album-new');

  await getSheetButton(page, 'Create album').click();
  await page.getByText('This album is empty').waitFor();
  await captureScreenshot(page, 'album-empty');
});
