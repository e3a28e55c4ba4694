import { getDemoAccount } from '../support/api';
import { captureWithText, waitForImages } from '../support/captureScreenshot';
import { openScreen, openTab } from '../support/controls';
import { test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/states';

const captureOffline = async (page, loadedText, name) => {
  await page.getByText(loadedText).last().waitFor();
  await waitForImages(page);
  await goOffline(page);
  await captureWithText(page, 'You’re offline', `${name}-offline`);
  await goOnline(page);
};

test('the tabs of a parent', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));
  await captureOffline(page, 'On this day', 'home');
  await openTab(page, 'Albums');
  await captureOffline(page, 'Days out', 'albums');
  await openTab(page, 'Baby book');
  await captureOffline(page, 'Open scrapbook', 'baby-book');
  await openTab(page, 'Family');
  await captureOffline(page, 'Followers', 'family');
  await openTab(page, 'Settings');
  await captureOffline(page, 'Recently deleted', 'settings');
});

test('the screens of a follower', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Alex'));
  await captureOffline(page, 'On this day', 'home-follower');
  await openTab(page, 'Following');
  await captureOffline(page, 'Unfollow', 'following');

  await goOffline(page);
  await openScreen(page, 'Home', /^Search$/, /^Search$/);
  await captureWithText(page, 'No connection', 'search-results-offline');
});
