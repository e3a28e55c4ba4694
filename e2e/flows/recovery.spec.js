import { signIn } from '../support/accountSteps';
import { callApi, createMemory } from '../support/api';
import { chooseMenuOption, fillField, getButton, pressButton } from '../support/controls';
import { createParentWithChild } from '../support/families';
import { expect, test } from '../support/fixtures';
import { openConnectedApp } from '../support/sharingSteps';
import { abortRequests } from '../support/states';
import { expectStoredMemories, saveNewMemory } from '../support/uploadSteps';

test('a memory that failed during a server outage uploads at the next start', async ({
  openApp,
}) => {
  const { parent, child } = await createParentWithChild();
  const page = await openConnectedApp(openApp, parent);
  await abortRequests(page, '/**');
  await saveNewMemory(page, { story: 'First giggle' });
  await getButton(page, 'Retry upload').waitFor();

  await page.unrouteAll();
  await page.reload();

  await expectStoredMemories(parent, child, [{ story: 'First giggle' }]);
});

test('a start during a server outage shows the cached timeline and says so', async ({
  openApp,
}) => {
  const { parent, child } = await createParentWithChild();
  await createMemory(parent, child, { story: 'First giggle' });
  const page = await openApp(parent);
  await page.waitForFunction(() => localStorage['dandle.queryCache']?.includes('First giggle'));

  await abortRequests(page, '/**');
  await page.reload();

  await expect(page.getByText('Reconnecting to Dandle')).toBeVisible();
  await expect(page.getByText('First giggle')).toBeVisible();
});

test('a story that changes during an edit is kept beside the new words', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const memory = await createMemory(parent, child, { story: 'First giggle' });
  const page = await openConnectedApp(openApp, parent);
  await pressButton(page, 'First giggle');
  await chooseMenuOption(page, 'More options', 'Edit memory');
  await fillField(page, 'Story', 'At the dog');

  await callApi(parent, 'PATCH', `/memories/${memory.id}`, { story: 'In the bath' });
  await pressButton(page, 'Keep both');
  await pressButton(page, 'Save changes');

  await expectStoredMemories(parent, child, [{ story: 'In the bath\n\nAt the dog' }]);
});

test('without live updates, the server’s refusal shows the other story', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const memory = await createMemory(parent, child, { story: 'First giggle' });
  const page = await openApp(parent, {
    beforeLoad: (newPage) => newPage.routeWebSocket(/\/events$/, () => {}),
  });
  await pressButton(page, 'First giggle');
  await chooseMenuOption(page, 'More options', 'Edit memory');
  await fillField(page, 'Story', 'At the dog');
  await callApi(parent, 'PATCH', `/memories/${memory.id}`, { story: 'In the bath' });

  await pressButton(page, 'Save changes');
  await pressButton(page, 'Keep both');
  await pressButton(page, 'Save changes');

  await expectStoredMemories(parent, child, [{ story: 'In the bath\n\nAt the dog' }]);
});

test('an unsent comment outlasts an expired session and a restart', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  await createMemory(parent, child, { story: 'First giggle' });
  const page = await openConnectedApp(openApp, parent);
  await pressButton(page, 'First giggle');
  await fillField(page, 'Add a comment', 'Half a thought');

  await callApi(parent, 'POST', '/auth/logout');
  await page.getByText('You’ve been signed out.').waitFor();
  await page.reload();
  await signIn(page, parent.user.email);
  await pressButton(page, 'First giggle');

  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('Half a thought');
});
