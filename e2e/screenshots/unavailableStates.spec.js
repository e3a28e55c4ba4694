import { callApi } from '../support/api';
import { captureScreenshot, captureWithText, waitUntilLoaded } from '../support/captureScreenshot';
import { openScreen } from '../support/controls';
import { setCanAdd } from '../support/families';
import { test } from '../support/fixtures';
import { openConnectedApp } from '../support/sharingSteps';
import { createPopulatedFamily, deleteChild } from './accounts';
import { getScreenSteps, SCREEN_VIEWS } from './screens';

let family;

test.beforeEach(async () => {
  family = await createPopulatedFamily();
});

const openLoadedScreen = async (openApp, role, steps) => {
  const page = await openConnectedApp(openApp, family[role]);
  await openScreen(page, ...steps, waitUntilLoaded);
  return page;
};

/** @param {'albums' | 'memories'} resourceName */
const deleteNewest = async (resourceName) => {
  const { items } = await callApi(
    family.parent,
    'GET',
    `/children/${family.child.id}/${resourceName}`,
  );
  await callApi(family.parent, 'DELETE', `/${resourceName}/${items[0].id}`);
};

SCREEN_VIEWS.filter((view) => view.needsChild).forEach(({ name, role, steps }) => {
  test(`${name} with long names, then after its child is deleted`, async ({ openApp }) => {
    const page = await openLoadedScreen(openApp, role, steps);
    await captureScreenshot(page, `${name}-long-names`);

    await deleteChild(family.parent, family.child);
    await captureWithText(page, 'No longer available', `${name}-unavailable`);
  });
});

test('an album that is deleted while it is open', async ({ openApp }) => {
  const page = await openLoadedScreen(openApp, 'follower', getScreenSteps('album'));
  await deleteNewest('albums');
  await captureWithText(page, 'No longer available', 'album-deleted');
});

test('a memory that is deleted while it is open', async ({ openApp }) => {
  const page = await openLoadedScreen(openApp, 'follower', getScreenSteps('memory'));
  await deleteNewest('memories');
  await captureWithText(page, 'No longer available', 'memory-deleted');
});

test('Add Memory after a parent has turned off can_add', async ({ openApp }) => {
  const page = await openLoadedScreen(openApp, 'follower', getScreenSteps('add-memory'));
  await setCanAdd({ ...family, member: family.follower }, false);
  await captureWithText(page, 'Ask a parent first', 'add-memory-follower-refused');
});
