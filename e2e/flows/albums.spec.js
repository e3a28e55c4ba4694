import { createAlbum, createMemory, getSamplePhoto } from '../support/api';
import {
  chooseMenuOption,
  fillField,
  getButton,
  getHeading,
  getSheetButton,
  openScreen,
} from '../support/controls';
import { createParentWithChild } from '../support/families';
import { expect, test } from '../support/fixtures';
import { getTiles } from '../support/memories';

/** Opens a new album, Days out. Each item of the two lists holds the fields of one memory. */
const openAlbum = async (openApp, { albumMemories = [], otherMemories = [] } = {}) => {
  const { parent, child } = await createParentWithChild();
  const album = await createAlbum(parent, child, 'Days out');
  const memories = await Promise.all([
    ...albumMemories.map((fields) =>
      createMemory(parent, child, { ...fields, album_id: album.id }),
    ),
    ...otherMemories.map((fields) => createMemory(parent, child, fields)),
  ]);
  const page = await openApp(parent);
  await openScreen(page, 'Albums', /^Days out/);
  return { page, memories };
};

test('a parent creates an album', async ({ openApp }) => {
  const { parent } = await createParentWithChild();
  const page = await openApp(parent);
  await openScreen(page, 'Albums', 'New album');

  await fillField(page, 'Album name', 'Days out');
  await getSheetButton(page, 'Create album').click();

  await expect(getHeading(page, 'Days out')).toBeVisible();
});

test('a parent fills an album from the timeline', async ({ openApp }) => {
  const { page } = await openAlbum(openApp, {
    otherMemories: [{ story: 'At the beach' }, { story: 'At home' }],
  });

  await getButton(page, 'Choose from the timeline').click();
  await page.getByRole('checkbox', { name: 'At the beach' }).click();
  await getButton(page, 'Save album').click();

  await expect(getTiles(page)).toHaveText([/At the beach/]);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Days out, 1 memory')).toBeVisible();
});

test('a parent renames an album', async ({ openApp }) => {
  const { page } = await openAlbum(openApp);

  await chooseMenuOption(page, 'Album options', 'Rename');
  await fillField(page, 'Album name', 'Adventures');
  await getSheetButton(page, 'Save').click();

  await expect(getHeading(page, 'Adventures')).toBeVisible();
});

test('the chosen cover shows in the list of albums', async ({ openApp }) => {
  const files = [await getSamplePhoto()];
  const { page, memories } = await openAlbum(openApp, {
    albumMemories: [
      { files, taken_on: '2024-05-01' },
      { files, taken_on: '2024-05-10' },
    ],
  });

  await chooseMenuOption(page, 'Album options', 'Choose cover');
  await page.getByRole('checkbox', { name: 'Photo, 1 May 2024' }).click();
  await getButton(page, 'Use as cover').click();
  await getButton(page, 'Back').click();

  const coverSelector = `img[src*="${memories[0].cover_media.id}"]`;
  await expect(getButton(page, /^Days out/).locator(coverSelector)).toBeVisible();
});

test('deleting an album keeps its memories', async ({ openApp }) => {
  const { page } = await openAlbum(openApp, { albumMemories: [{ story: 'At the beach' }] });

  await chooseMenuOption(page, 'Album options', 'Delete album');
  await getSheetButton(page, 'Delete').click();
  await expect(page.getByText('No albums yet')).toBeVisible();
  await page.reload();

  await expect(getTiles(page)).toHaveText([/At the beach/]);
});
