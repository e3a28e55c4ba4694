import {
  createAccount,
  createAlbum,
  createChild,
  createMemory,
  getSamplePhoto,
} from '../support/api';
import {
  chooseMenuOption,
  getButton,
  getHeading,
  getSheetButton,
  openScreen,
  openTab,
} from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getTiles } from '../support/memories';

let parent;
let child;

test.beforeEach(async () => {
  parent = await createAccount();
  child = await createChild(parent);
});

const openAlbum = (page) => openScreen(page, 'Albums', /^Days out/);

test('a parent creates an album and fills it from the timeline', async ({ openApp }) => {
  await createMemory(parent, child, { story: 'At the beach' });
  await createMemory(parent, child, { story: 'At home' });
  const page = await openApp(parent);
  await openTab(page, 'Albums');

  await getButton(page, 'New album').click();
  await page.getByRole('textbox', { name: 'Album name' }).fill('Days out');
  await getSheetButton(page, 'Create album').click();
  await getButton(page, 'Choose from the timeline').click();
  await page.getByRole('checkbox', { name: 'At the beach' }).click();
  await getButton(page, 'Save album').click();

  await expect(getTiles(page)).toHaveText([/At the beach/]);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Days out, 1 memory')).toBeVisible();
});

test('a parent renames an album', async ({ openApp }) => {
  await createAlbum(parent, child);
  const page = await openApp(parent);
  await openAlbum(page);

  await chooseMenuOption(page, 'Album options', 'Rename');
  await page.getByRole('textbox', { name: 'Album name' }).fill('Adventures');
  await getSheetButton(page, 'Save').click();

  await expect(getHeading(page, 'Adventures')).toBeVisible();
});

test('the chosen cover shows in the list of albums', async ({ openApp }) => {
  const fields = {
    album_id: (await createAlbum(parent, child)).id,
    files: [await getSamplePhoto()],
  };
  const olderMemory = await createMemory(parent, child, { ...fields, taken_on: '2024-05-01' });
  await createMemory(parent, child, fields);
  const page = await openApp(parent);
  await openAlbum(page);

  await chooseMenuOption(page, 'Album options', 'Choose cover');
  await page.getByRole('checkbox', { name: 'Photo, 1 May 2024' }).click();
  await getButton(page, 'Use as cover').click();
  await getButton(page, 'Back').click();

  const coverSelector = `img[src*="${olderMemory.cover_media.id}"]`;
  await expect(getButton(page, /^Days out/).locator(coverSelector)).toBeVisible();
});

test('deleting an album keeps its memories', async ({ openApp }) => {
  await createMemory(parent, child, { album_id: (await createAlbum(parent, child)).id });
  const page = await openApp(parent);
  await openAlbum(page);

  await chooseMenuOption(page, 'Album options', 'Delete album');
  await getSheetButton(page, 'Delete').click();
  await expect(page.getByText('No albums yet')).toBeVisible();
  await page.reload();

  await expect(getTiles(page)).toHaveCount(1);
});
