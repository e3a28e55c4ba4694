import { callApi, createAlbum, createMember, createMemory, getSamplePhoto } from '../support/api';
import { captureScreenshot, captureWithText } from '../support/captureScreenshot';
import { getButton, openScreen, pressButton } from '../support/controls';
import { createFamily, createParentWithChild, setCanAdd } from '../support/families';
import { test } from '../support/fixtures';
import { getTiles } from '../support/memories';
import { openSection } from '../support/recordBook';
import { openConnectedApp } from '../support/sharingSteps';

test('an album that is deleted while it is open', async ({ openApp }) => {
  const { parent, child, member } = await createFamily();
  const album = await createAlbum(parent, child);
  await createMemory(parent, child, { album_id: album.id, files: [await getSamplePhoto()] });
  const page = await openConnectedApp(openApp, member);
  await openScreen(page, 'Albums', /^Days out/);
  await getTiles(page).waitFor();
  await captureScreenshot(page, 'album-follower');

  await callApi(parent, 'DELETE', `/albums/${album.id}`);
  await captureWithText(page, 'No longer available', 'album-unavailable');

  await getButton(page, 'Back').click();
  await captureWithText(page, 'No albums yet', 'albums-empty-follower');
});

test('a child that is deleted while a co-parent reads the baby book', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const coParent = await createMember(parent, child, { role: 'parent', displayName: 'Dad' });
  const page = await openConnectedApp(openApp, coParent);
  await openSection(page, 'Arrival');

  await callApi(parent, 'DELETE', `/children/${child.id}?confirmation_name=Mia`);
  await captureWithText(page, 'No longer available', 'child-unavailable');
});

test('Add Memory after a parent has turned off can_add', async ({ openApp }) => {
  const family = await createFamily();
  await setCanAdd(family, true);
  const page = await openConnectedApp(openApp, family.member);
  await pressButton(page, 'Add a memory');

  await setCanAdd(family, false);
  await captureWithText(page, 'Ask a parent first', 'add-memory-unavailable');
});
