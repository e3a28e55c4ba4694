import { test } from './fixtures';

const TRANSITION_DURATION_MS = 600;

/** Writes screenshots/<project>/<name>.png once transitions have ended and images have loaded. */
export const captureScreenshot = async (page, name) => {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images].map((image) => Object.assign(image, { loading: 'eager' }).decode()),
    ),
  );
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    animations: 'disabled',
  });
};
