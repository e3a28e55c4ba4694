/** Sets the `DateField` named `label` to `date` (`YYYY-MM-DD`) through the date picker. */
export const chooseDate = async (page, label, date) => {
  await page.getByRole('button', { name: `${label}, ` }).click();
  const input = page.locator('input[type=date]');
  await input.fill(date);
  await page.getByRole('button', { name: 'Use this date' }).click();
  await input.waitFor({ state: 'detached' });
};
