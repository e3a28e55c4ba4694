import { signIn } from '../support/accountSteps';
import { callApi, createAccount, createChild, createMember, getSamplePhoto } from '../support/api';
import { chooseDate } from '../support/chooseDate';
import { chooseFiles } from '../support/chooseFiles';
import {
  chooseMenuOption,
  chooseRadio,
  fillField,
  getButton,
  openScreen,
  openTab,
  pressButton,
} from '../support/controls';
import { expect, test } from '../support/fixtures';
import { abortRequests, goOffline, goOnline, holdRequests } from '../support/states';
import {
  DAMAGED_VIDEO,
  expectStoredMemories,
  fillNewMemory,
  pressSave,
  saveNewMemory,
} from '../support/uploadSteps';

const MEDIA_PATH = '/memories/*/media';
const TILE_NAME = 'Photo, 10 May 2024';

let parent;
let child;
let photo;

test.beforeEach(async () => {
  parent = await createAccount();
  child = await createChild(parent);
  photo = await getSamplePhoto({ captured_at: '2024-05-10T12:00:00' });
});

// goOffline would also cut off the bundle, which a phone holds locally.
const restartOffline = async (page) => {
  await abortRequests(page, '/**');
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await goOnline(page);
  await page.reload();
};

const switchAccount = async (page, account) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out of Dandle');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await signIn(page, account.user.email);
};

test('a memory saved offline shows as pending, and becomes ready on reconnect', async ({
  openApp,
}) => {
  const page = await openApp(parent);
  await page.getByText('No memories yet').waitFor();
  await goOffline(page);

  await saveNewMemory(page, { files: [photo] });
  await expect(getButton(page, `${TILE_NAME}, waiting to upload`)).toBeVisible();
  await goOnline(page);

  await expect(getButton(page, TILE_NAME)).toBeVisible();
  await expectStoredMemories(parent, child, [{ upload_state: 'ready' }]);
});

test('a note saved offline is corrected before it uploads', async ({ openApp }) => {
  const page = await openApp(parent);
  await page.getByText('No memories yet').waitFor();
  await goOffline(page);
  await saveNewMemory(page, { story: 'She said dcuk' });

  await page.getByTestId('memory-tile').click();
  await fillField(page, 'Story', 'She said duck');
  await goOnline(page);
  await pressSave(page);

  await expectStoredMemories(parent, child, [{ story: 'She said duck' }]);
});

test('a half-uploaded memory is made private without notifying its old audience', async ({
  openApp,
}) => {
  const follower = await createMember(parent, child);
  const page = await openApp(parent);
  await saveNewMemory(page, { files: [photo, DAMAGED_VIDEO] });
  await pressButton(page, '1 memory didn’t upload');

  await chooseMenuOption(page, 'Options for 10 May 2024', 'Edit memory');
  await pressButton(page, 'Remove video 2');
  await pressButton(page, 'Who can see it');
  await chooseRadio(page, 'Parents only');
  await pressButton(page, 'Save for parents only');

  await expectStoredMemories(parent, child, [{ visibility: 'parents', media_count: 1 }]);
  // The inbox hides a notification until its memory is visible, and an edit creates none.
  const { items } = await callApi(parent, 'GET', `/children/${child.id}/memories`);
  await callApi(parent, 'PATCH', `/memories/${items[0].id}`, { visibility: 'family' });
  expect((await callApi(follower, 'GET', '/notifications')).items).toEqual([]);
});

test('an offline start shows the cached timeline, the pending memory and the banner', async ({
  openApp,
}) => {
  const page = await openApp(parent);
  await saveNewMemory(page, { story: 'Sent earlier' });
  await page.waitForFunction(() => localStorage['dandle.queryCache']?.includes('Sent earlier'));
  await goOffline(page);
  await saveNewMemory(page, { files: [photo] });
  await page.getByText('1 memory waiting to upload').waitFor();

  await restartOffline(page);

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByText('Sent earlier')).toBeVisible();
  await expect(getButton(page, `${TILE_NAME}, waiting to upload`)).toBeVisible();
});

test('three failed attempts show a retry icon, which sends the memory', async ({ openApp }) => {
  const page = await openApp(parent);
  await abortRequests(page, MEDIA_PATH, { times: 3 });

  await saveNewMemory(page, { files: [photo] });
  await pressButton(page, 'Retry upload');

  await expectStoredMemories(parent, child, [{ media_count: 1 }]);
});

test('a refused item shows its reason, and the rest uploads without it', async ({ openApp }) => {
  const page = await openApp(parent);
  await saveNewMemory(page, { files: [photo, DAMAGED_VIDEO] });

  await pressButton(page, '1 memory didn’t upload');
  await expect(page.getByText('This file isn’t a photo or video')).toBeVisible();
  await pressButton(page, 'Leave this video out');
  await pressButton(page, 'Leave it out');

  await expect(page.getByText('All safely uploaded')).toBeVisible();
  await expectStoredMemories(parent, child, [{ media: [{ kind: 'image' }] }]);
});

test('a draft and its photo survive an expired session and a restart', async ({ openApp }) => {
  const page = await openApp(parent);
  await fillNewMemory(page, { files: [photo] });
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await fillField(page, 'Story', 'Half a thought');

  await callApi(parent, 'POST', '/auth/logout');
  await page.reload();
  await signIn(page, parent.user.email);
  await pressButton(page, 'Add a memory');

  await expect(page.getByRole('textbox', { name: 'Story' })).toHaveValue('Half a thought');
  await pressSave(page);
  await expect(getButton(page, TILE_NAME)).toBeVisible();
});

test('an import adds a photo again once another phone has deleted its memory', async ({
  openApp,
}) => {
  const junePhoto = await getSamplePhoto({ captured_at: '2024-06-01T09:00:00' });
  const page = await openApp(parent);
  await saveNewMemory(page, { files: [photo] });
  await expectStoredMemories(parent, child, [{ taken_on: '2024-05-10' }]);
  await expect(page.getByText('Uploading 1 memory')).toBeHidden();
  await openScreen(page, 'Settings', 'Import from camera roll');
  await chooseFiles(page, [photo, junePhoto]);
  await page.getByText('You’ve added 1 of these before').waitFor();

  const { items } = await callApi(parent, 'GET', `/children/${child.id}/memories`);
  await callApi(parent, 'DELETE', `/memories/${items[0].id}`);
  await pressSave(page);

  await expectStoredMemories(parent, child, [
    { taken_on: '2024-06-01' },
    { taken_on: '2024-05-10' },
  ]);
});

test('an import is grouped by day and finishes after a restart', async ({ openApp }) => {
  const eveningPhoto = await getSamplePhoto({ captured_at: '2024-05-10T19:00:00' });
  const junePhoto = await getSamplePhoto({ captured_at: '2024-06-01T09:00:00' });
  const page = await openApp(parent);
  await abortRequests(page, MEDIA_PATH);
  await openScreen(page, 'Settings', 'Import from camera roll');
  await chooseFiles(page, [photo, junePhoto, eveningPhoto, await getSamplePhoto()]);
  await chooseDate(page, 'Missing date', '2024-04-02');
  await pressSave(page);
  await expect(page.getByText('Uploading 1 of 3 memories')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expectStoredMemories(parent, child, [
    { taken_on: '2024-06-01', media_count: 1 },
    { taken_on: '2024-05-10', media_count: 2 },
    { taken_on: '2024-04-02', media_count: 1 },
  ]);
});

test('a second account on the phone neither sees nor sends the first one’s memories', async ({
  openApp,
}) => {
  const coParent = await createMember(parent, child, { role: 'parent', displayName: 'Dad' });
  const page = await openApp(parent);
  await holdRequests(page, MEDIA_PATH);
  await saveNewMemory(page, { files: [photo] });
  await fillNewMemory(page, { story: 'A private draft' });
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep as a draft');

  await switchAccount(page, coParent);
  await expect(page.getByText('No memories yet')).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByText('Nothing waiting')).toBeVisible();
  await expectStoredMemories(coParent, child, []);
  await switchAccount(page, parent);

  await expectStoredMemories(coParent, child, [{ author_id: parent.user.id }]);
  await expect(page.getByText('1 draft to finish')).toBeVisible();
});
