import { getDemoAccount } from '../support/api';
import { captureScreenshot, captureWithText, waitUntilLoaded } from '../support/captureScreenshot';
import { fillField, getButton, openScreen, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { openFirstPhoto, openFirstVideo } from '../support/memories';
import { abortRequests } from '../support/states';
import { openDemo } from './accounts';

test('the comments and the menu of a memory', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await openFirstPhoto(page);
  await page.getByText('I am not allowed').scrollIntoViewIfNeeded();
  await fillField(page, 'Add a comment', 'She has asked to wear it to nursery on Monday as well.');
  await captureScreenshot(page, 'memory-comments');

  await pressButton(page, 'More options');
  await captureScreenshot(page, 'memory-menu');
});

test('a video', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await openScreen(page, 'Home', openFirstVideo, waitUntilLoaded);
  await captureScreenshot(page, 'memory-video');

  await pressButton(page, /^Video 1 of/);
  await captureScreenshot(page, 'memory-viewer-video');
});

test('a video that does not load', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await abortRequests(page, '/media/*');
  // In a browser, expo-video does not handle the rejection of HTMLVideoElement.play().
  await page.evaluate(() =>
    window.addEventListener('unhandledrejection', (event) => event.preventDefault()),
  );
  await openScreen(page, 'Home', openFirstVideo, /^Video 1 of/);
  await captureWithText(page, 'This video didn’t play', 'memory-viewer-video-error');
});

test('a note', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await getButton(page, /^Note, /)
    .first()
    .click();
  await waitUntilLoaded(page);
  await captureScreenshot(page, 'memory-note');
});

test('a memory for a friend', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Alex'));
  await getButton(page, /^Photo, .*2 items/)
    .first()
    .click();
  await pressButton(page, 'More options');
  await captureScreenshot(page, 'memory-friend-menu');
});
