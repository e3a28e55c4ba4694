import { getDemoAccount } from '../support/api';
import { expect, test } from '../support/fixtures';

test('the demo family opens on its timeline', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));

  await expect(page.getByRole('button', { name: /She said “duck”/ })).toBeVisible();
});
