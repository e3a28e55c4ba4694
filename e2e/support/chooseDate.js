import { pressButton } from './controls';

/** Sets the `DateField` named `label` to `date` (`YYYY-MM-DD`) through the date picker. */
export const chooseDate = async (page, label, date) => {
  await pressButton(page, `${label}, `);
  const input = page.locator('input[type=date]');
  await input.fill(date);
  await pressButton(page, 'Use this date');
  await input.waitFor({ state: 'detached' });
};
