import {
  callApi,
  createChild,
  createMember,
  createMemory,
  getSamplePhoto,
  getSampleVideo,
} from '../support/api';
import { chooseFiles } from '../support/chooseFiles';
import {
  chooseMenuOption,
  chooseRadio,
  getButton,
  getHeading,
  getSheetButton,
  openScreen,
  openTab,
} from '../support/controls';
import { createFamily, createParentWithChild } from '../support/families';
import { expect, test } from '../support/fixtures';
import { getTiles } from '../support/memories';

/** Opens a new family's only memory, as its author. */
const openMemory = async (openApp, memoryFields) => {
  const { parent, child } = await createParentWithChild();
  const memory = await createMemory(parent, child, memoryFields);
  const page = await openApp(parent);
  await getTiles(page).click();
  return { page, parent, memory };
};

const deleteOpenMemory = async (page) => {
  await chooseMenuOption(page, 'More options', 'Delete memory');
  await getSheetButton(page, 'Delete').click();
  await expect(getHeading(page, 'No memories yet')).toBeVisible();
};

const pinchOpen = async (page) => {
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, offsets) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
    });

  await sendTouch('touchStart', [-20, 20]);
  for (let offset = 30; offset <= 150; offset += 10) {
    await sendTouch('touchMove', [-offset, offset]);
  }
  await sendTouch('touchEnd', []);
};

test('a pinch zooms a photo in the full-screen viewer', async ({ openApp }) => {
  const { page } = await openMemory(openApp, { files: [await getSamplePhoto()] });
  await getButton(page, 'Photo 1 of 1, view full screen').click();
  const photo = page.getByRole('img', { name: 'Photo 1 of 1' }).last();
  const getPhotoWidth = async () => (await photo.boundingBox())?.width;
  await expect.poll(getPhotoWidth).toBe(390);

  await pinchOpen(page);

  await expect.poll(getPhotoWidth).toBeGreaterThan(2 * 390);
});

test('the full-screen viewer moves from a photo to a video that can seek', async ({ openApp }) => {
  const files = [await getSamplePhoto(), await getSampleVideo({ duration_s: 60 })];
  const { page } = await openMemory(openApp, { files });

  await getButton(page, 'Photo 1 of 2, view full screen').click();
  await getButton(page, 'Next').click();

  const getSeekableSeconds = () =>
    page.locator('video').evaluate(({ seekable }) => seekable.length && seekable.end(0));
  await expect.poll(getSeekableSeconds).toBeCloseTo(60, 0);
});

test('a parent moves a memory to the other twin, and each follower sees it live', async ({
  openApp,
}) => {
  const { parent, child, member } = await createFamily();
  const twin = await createChild(parent, { name: 'Leo' });
  const twinFollower = await createMember(parent, twin, { displayName: 'Godmother' });
  const memory = await createMemory(parent, child, { visibility: 'family' });
  await callApi(member, 'POST', `/memories/${memory.id}/comments`, { body: 'Best day yet.' });
  const twinFollowerPage = await openApp(twinFollower);
  const memberPage = await openApp(member);
  await getTiles(memberPage).click();
  const page = await openApp(parent);
  await getTiles(page).click();

  await chooseMenuOption(page, 'More options', 'Edit memory');
  await getButton(page, 'Save to Mia').click();
  await chooseRadio(page, 'Leo');
  await getButton(page, 'Move and share with Leo’s Family').click();

  await expect(getHeading(memberPage, 'No longer available')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'No memories yet')).toBeVisible();
  await getTiles(twinFollowerPage).click();
  await expect(twinFollowerPage.getByText('Best day yet.')).toBeVisible();
  await expect(twinFollowerPage.getByText('Grandma')).toHaveCount(0);
});

test('a note gains a photo, and is a note again without it', async ({ openApp }) => {
  const { page } = await openMemory(openApp);

  await chooseMenuOption(page, 'More options', 'Edit memory');
  await getButton(page, 'Add photos or videos').click();
  await chooseFiles(page, [await getSamplePhoto()]);
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Photo 1 of 1, view full screen')).toBeVisible();

  await chooseMenuOption(page, 'More options', 'Edit memory');
  await getButton(page, 'Remove photo 1').click();
  await getButton(page, 'Save changes').click();
  await getSheetButton(page, 'Remove and save').click();
  await getButton(page, 'Back').click();
  await expect(getTiles(page)).toHaveAccessibleName('Note, 10 May 2024, A day to remember');
});

test('Undo brings a deleted memory back', async ({ openApp }) => {
  const { page } = await openMemory(openApp);
  await deleteOpenMemory(page);

  await getButton(page, 'Undo').click();

  await expect(getTiles(page)).toHaveCount(1);
});

test('a parent restores a memory from Recently deleted with its comments', async ({ openApp }) => {
  const { page, parent, memory } = await openMemory(openApp);
  await callApi(parent, 'POST', `/memories/${memory.id}/comments`, { body: 'Best day yet.' });
  await deleteOpenMemory(page);

  await openScreen(page, 'Settings', 'Recently deleted');
  await expect(page.getByText('30 days left')).toBeVisible();
  await getButton(page, /^Restore Note/).click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await getTiles(page).click();

  await expect(page.getByText('Best day yet.')).toBeVisible();
});

test('an erased memory cannot be restored', async ({ openApp }) => {
  const { page, parent, memory } = await openMemory(openApp);
  await deleteOpenMemory(page);
  await openScreen(page, 'Settings', 'Recently deleted');

  await getButton(page, /^Erase Note/).click();
  await getSheetButton(page, 'Erase for good').click();

  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await expect(callApi(parent, 'POST', `/memories/${memory.id}/restore`)).rejects.toThrow('403');
});
