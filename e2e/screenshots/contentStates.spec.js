import {
  captureOnlineAndOffline,
  captureScreenshot,
  captureWithText,
  waitForImages,
  waitUntilLoaded,
} from '../support/captureScreenshot';
import { openScreen } from '../support/controls';
import { test } from '../support/fixtures';
import { abortRequests, goOffline, goOnline } from '../support/states';
import { createEmptyFamily, openDemo } from './accounts';
import { SCREEN_VIEWS } from './screens';

SCREEN_VIEWS.forEach(({ name, role, steps }) => {
  test(`${name} with content, online and offline`, async ({ openApp }) => {
    const page = await openDemo(openApp, role);
    await openScreen(page, ...steps, waitUntilLoaded);
    await captureOnlineAndOffline(page, name);
  });
});

SCREEN_VIEWS.filter((view) => view.hasEmptyState).forEach(({ name, role, steps }) => {
  test(`${name} when empty`, async ({ openApp }) => {
    const family = await createEmptyFamily();
    const page = await openApp(family[role]);
    await openScreen(page, ...steps, waitUntilLoaded);
    await captureScreenshot(page, `${name}-empty`);
  });
});

test('home while the phone is online and the server is unreachable', async ({ openApp }) => {
  const page = await openDemo(openApp, 'parent');
  await openScreen(page, 'Home', waitUntilLoaded, waitForImages, goOffline);
  await abortRequests(page, '/children/**');
  await goOnline(page);
  await captureWithText(page, 'Reconnecting', 'home-reconnecting');
});
