import {
  callApi,
  createAccount,
  createAlbum,
  createChild,
  createMemory,
  getSamplePhoto,
  getSampleVideo,
} from '../support/api';
import { chooseDate } from '../support/chooseDate';
import { chooseFiles } from '../support/chooseFiles';
import { chooseRadio, fillField, getButton, getHeading, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { presetPermission } from '../support/states';
import {
  expectStoredMemories,
  fillNewMemory,
  pressSave,
  saveNewMemory,
} from '../support/uploadSteps';

let parent;
let child;

test.beforeEach(async () => {
  parent = await createAccount();
  child = await createChild(parent);
});

test('a late-evening photo keeps its capture date far east of UTC', async ({ openApp }) => {
  const page = await openApp(parent, { timezoneId: 'Pacific/Auckland' });
  const photo = await getSamplePhoto({ captured_at: '2024-12-30T23:04:00' });

  await saveNewMemory(page, { files: [photo], story: 'Still awake' });

  await expect(getButton(page, 'Photo, 30 December 2024')).toBeVisible();
  await expectStoredMemories(parent, child, [
    { type: 'photo', story: 'Still awake', taken_on: '2024-12-30', visibility: 'family' },
  ]);
});

test('a video is stored with its duration', async ({ openApp }) => {
  const page = await openApp(parent);

  await saveNewMemory(page, { type: 'Video', files: [await getSampleVideo({ duration_s: 4 })] });

  await expectStoredMemories(parent, child, [{ type: 'video', media: [{ duration_s: 4 }] }]);
});

test('a clip over 3 minutes is refused when it is picked', async ({ openApp }) => {
  const page = await openApp(parent);

  await fillNewMemory(page, { type: 'Video', files: [await getSampleVideo({ duration_s: 185 })] });

  await expect(page.getByText('Videos can be up to 3 minutes long')).toBeVisible();
});

test('a note is stored with the chosen date, album and audience', async ({ openApp }) => {
  const album = await createAlbum(parent, child, 'Words');
  const page = await openApp(parent);

  await fillNewMemory(page, { story: 'She said “duck”' });
  await chooseDate(page, 'Date', '2025-03-02');
  await pressButton(page, 'Album, No album');
  await chooseRadio(page, 'Words');
  await pressButton(page, 'Who can see it');
  await chooseRadio(page, 'Parents only');
  await pressButton(page, 'Save for parents only');

  await expectStoredMemories(parent, child, [
    { type: 'note', taken_on: '2025-03-02', album_id: album.id, visibility: 'parents' },
  ]);
});

test('a denied library permission is explained', async ({ openApp }) => {
  const page = await openApp(parent, { beforeLoad: presetPermission('library', 'denied') });

  await pressButton(page, 'Add a memory');
  await pressButton(page, 'Choose from library');

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('a twin keeps their copy when the other’s album is deleted', async ({ openApp }) => {
  const twin = await createChild(parent, { name: 'Leo' });
  const page = await openApp(parent);
  const expectedMemories = [{ story: 'Both asleep', media: [{ kind: 'image' }] }];

  await fillNewMemory(page, { files: [await getSamplePhoto()], story: 'Both asleep' });
  await pressButton(page, /^Save to /);
  await page.getByRole('checkbox', { checked: false }).click();
  await pressButton(page, 'Done');
  await pressSave(page);
  await expectStoredMemories(parent, child, expectedMemories);
  await callApi(parent, 'DELETE', `/children/${child.id}?confirmation_name=Mia`);

  await expectStoredMemories(parent, twin, expectedMemories);
});

test('an edit changes the story and date and replaces the only item', async ({ openApp }) => {
  await createMemory(parent, child, { files: [await getSamplePhoto()] });
  const page = await openApp(parent);
  await getButton(page, 'Photo, 10 May 2024').click();
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit memory');

  await pressButton(page, 'Remove photo 1');
  await chooseFiles(page, [await getSampleVideo()]);
  await fillField(page, 'Story', 'Better on video');
  await chooseDate(page, 'Date', '2024-06-01');
  await pressButton(page, 'Save changes');
  await pressButton(page, 'Remove and save');

  await expect(getHeading(page, '1 June 2024')).toBeVisible();
  await expectStoredMemories(parent, child, [
    { story: 'Better on video', media: [{ kind: 'video' }] },
  ]);
});
