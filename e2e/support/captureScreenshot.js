import { test } from './fixtures';

const TRANSITION_DURATION_MS = 600;

export const waitForImages = async (page) => {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images].map((image) => Object.assign(image, { loading: 'eager' }).decode()),
    ),
  );
};

/** Writes screenshots/<project>/<name>.png once transitions have ended and images have loaded. */
export const captureScreenshot = async (page, name) => {
  await waitForImages(page);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    animations: 'disabled',
  });
};

/** Waits until `text` is on the screen, then captures it. */
export const captureWithText = async (page, text, name) => {
  await page.getByText(text).last().waitFor();
  await captureScreenshot(page, name);
};
