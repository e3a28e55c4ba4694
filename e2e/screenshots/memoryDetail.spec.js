import { callApi, createMemory, getDemoAccount, getSamplePhoto } from '../support/api';
import { captureScreenshot, captureWithText } from '../support/captureScreenshot';
import { chooseMenuOption, getButton, getSheetButton, openScreen } from '../support/controls';
import { createParentWithChild } from '../support/families';
import { test } from '../support/fixtures';
import { getTiles } from '../support/memories';
import { goOffline, presetPermission } from '../support/states';

const openFirstMemory = async (page, tileName) => {
  await getButton(page, tileName).first().click();
  await page.getByRole('textbox', { name: 'Add a comment' }).waitFor();
};

test('A photo memory for a parent', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));
  await openFirstMemory(page, /^Photo, /);
  await page.getByText('That little hat!').waitFor();
  await captureScreenshot(page, 'memory');

  await getButton(page, /^Photo 1 of/).click();
  await captureScreenshot(page, 'memory-viewer');
  await getButton(page, 'Close').click();

  await page.getByText('I am not allowed').scrollIntoViewIfNeeded();
  await page.getByRole('textbox').fill('She has asked to wear it to nursery on Monday as well.');
  await captureScreenshot(page, 'memory-comments');

  await getButton(page, /^Liked by/).click();
  await page.getByRole('dialog').getByText('Grandma').waitFor();
  await captureScreenshot(page, 'memory-likes');
  await getSheetButton(page, 'Dismiss').click();

  await getButton(page, 'More options').click();
  await captureScreenshot(page, 'memory-menu');

  await getSheetButton(page, 'Delete memory').click();
  await captureScreenshot(page, 'memory-delete');
});

test('A video, a note, and a memory opened offline', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));
  await openFirstMemory(page, /^Video, /);
  await captureScreenshot(page, 'memory-video');

  await getButton(page, /^Video 1 of/).click();
  await captureScreenshot(page, 'memory-video-playing');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await openFirstMemory(page, /^Note, /);
  await captureScreenshot(page, 'memory-note');
  await getButton(page, 'Back').click();

  await goOffline(page);
  await getButton(page, /^Photo, /)
    .first()
    .click();
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'memory-offline');
});

test('A memory for a follower', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Alex'), {
    beforeLoad: presetPermission('save', 'denied'),
  });
  await openFirstMemory(page, /^Photo, .*2 items/);
  await captureScreenshot(page, 'memory-follower');

  await chooseMenuOption(page, 'More options', /^Save/);
  await captureWithText(page, 'Settings', 'memory-save-permission-denied');
});

test('A deleted memory', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const note = await createMemory(parent, child, { story: 'Slept through the whole wedding.' });
  const photo = await createMemory(parent, child, { files: [await getSamplePhoto()] });
  await callApi(parent, 'DELETE', `/memories/${note.id}`);
  const page = await openApp(parent);
  await getTiles(page).click();
  await callApi(parent, 'DELETE', `/memories/${photo.id}`);
  await page.getByText('No longer available').waitFor();
  await captureScreenshot(page, 'memory-unavailable');

  await getButton(page, 'Back').click();
  await openScreen(page, 'Settings', 'Recently deleted');
  await getButton(page, /^Restore Photo/).waitFor();
  await captureScreenshot(page, 'recently-deleted');

  await getButton(page, /^Erase Note/).click();
  await captureScreenshot(page, 'recently-deleted-erase');

  await getSheetButton(page, 'Erase for good').click();
  await getButton(page, /^Restore Photo/).click();
  await page.getByText('Nothing deleted').waitFor();
  await captureScreenshot(page, 'recently-deleted-empty');
});
