import { expect } from './fixtures';
import { goOffline, goOnline } from './states';

const TRANSITION_DURATION_MS = 600;

export const waitForImages = async (page) => {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images].map((image) => Object.assign(image, { loading: 'eager' }).decode()),
    ),
  );
};

export const waitUntilLoaded = (page) =>
  expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);

const setColorScheme = async (page, colorScheme) => {
  await page.emulateMedia({ colorScheme });
  // The next frame reports the change to the app, which has rendered it by the following idle period.
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 })),
      ),
  );
};

const writeScreenshot = (page, colorScheme, name) =>
  page.screenshot({
    path: `screenshots/${colorScheme}-${page.viewportSize().width}/${name}.png`,
    animations: 'disabled',
  });

/** Captures both themes, once transitions have ended and images have loaded. */
export const captureScreenshot = async (page, name) => {
  await waitForImages(page);
  // Starting with the current theme saves one render, during which a toast could expire.
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [currentScheme, otherScheme] = isDark ? ['dark', 'light'] : ['light', 'dark'];
  await writeScreenshot(page, currentScheme, name);
  await setColorScheme(page, otherScheme);
  await writeScreenshot(page, otherScheme, name);
};

/** Waits until `text` is on the screen, then captures it. */
export const captureWithText = async (page, text, name) => {
  await page.getByText(text).last().waitFor();
  await captureScreenshot(page, name);
};

/** Captures the screen as `name`, then without a connection as `<name>-offline`. */
export const captureOnlineAndOffline = async (page, name) => {
  await captureScreenshot(page, name);
  await goOffline(page);
  await captureScreenshot(page, `${name}-offline`);
  await goOnline(page);
};
