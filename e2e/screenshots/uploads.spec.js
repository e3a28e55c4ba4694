import {
  callApi,
  createAccount,
  createChild,
  createMember,
  createMemory,
  getSamplePhoto,
  getSampleVideo,
} from '../support/api';
import { captureScreenshot, captureWithText } from '../support/captureScreenshot';
import { chooseFiles } from '../support/chooseFiles';
import {
  chooseMenuOption,
  chooseRadio,
  fillField,
  getButton,
  openScreen,
  pressButton,
} from '../support/controls';
import { LONG_CHILD_NAME, setCanAdd } from '../support/families';
import { test } from '../support/fixtures';
import { goOffline, goOnline, holdRequests, presetPermission } from '../support/states';
import { DAMAGED_VIDEO, fillNewMemory, pressSave, saveNewMemory } from '../support/uploadSteps';

const STORY = 'Found one leaf and carried it all the way home.';

let parent;
let child;

test.beforeEach(async () => {
  parent = await createAccount();
  child = await createChild(parent);
});

/** Returns a different photo for each day of March 2025 in `days`. */
const getPhotos = (days) =>
  Promise.all(
    days.map((day, index) =>
      getSamplePhoto({ scene_index: index + 4, captured_at: `2025-03-${day}T10:00:00` }),
    ),
  );

test('Add Memory as a parent', async ({ openApp }) => {
  await createChild(parent, { name: LONG_CHILD_NAME, birth_date: '2021-01-05' });
  await createMember(parent, child, { role: 'parent', displayName: 'Dad' });
  await createMember(parent, child);
  await createMember(parent, child, { role: 'friend', displayName: 'Alex' });
  const page = await openApp(parent);

  await pressButton(page, 'Add a memory');
  await chooseFiles(page, await getPhotos([22]), 'Take a photo');
  await pressButton(page, 'Remove photo 1');
  await captureWithText(page, 'Delete this photo?', 'add-memory-camera-item-delete');
  await pressButton(page, 'Delete it');
  await chooseFiles(page, await getPhotos([22, 22]));
  await fillField(page, 'Story', STORY);
  await page.getByLabel('Story').blur();
  await captureWithText(page, '2 of 20', 'add-memory-filled');
  await pressButton(page, 'Who can see it');
  await captureWithText(page, 'Parents only', 'add-memory-audience');
  await pressButton(page, 'Dismiss');
  await pressButton(page, /^Save to /);
  await page.getByRole('checkbox', { checked: false }).click();
  await captureScreenshot(page, 'add-memory-children');
  await pressButton(page, 'Done');
  await pressButton(page, 'Add more');
  const videos = [await getSampleVideo(), await getSampleVideo({ duration_s: 185 })];
  await chooseFiles(page, [...(await getPhotos([14, 14, 10, 10])), ...videos]);
  await page.getByRole('radio', { name: 'Photo' }).scrollIntoViewIfNeeded();
  await captureWithText(page, 'left out', 'add-memory-several-days');
  await page.getByRole('switch').click();
  await captureScreenshot(page, 'add-memory-split');
  await pressButton(page, 'Close');
  await captureWithText(page, 'Keep as a draft', 'add-memory-leaving');
});

test('Add Memory as a follower', async ({ openApp }) => {
  const follower = await createMember(parent, child);
  await setCanAdd({ parent, child, member: follower }, true);
  const page = await openApp(follower);

  await fillNewMemory(page, { type: 'Video' });
  await pressSave(page);
  await captureWithText(page, 'at least one', 'add-memory-follower-invalid');
  await chooseRadio(page, 'Note');
  await fillField(page, 'Story', 'She said “duck” in the bath, clear as day.');
  await page.reload();
  await pressButton(page, 'Add a memory');
  await goOffline(page);
  await captureWithText(page, 'We kept your draft', 'add-memory-follower-draft-offline');
});

test('Edit Memory', async ({ openApp }) => {
  const files = [...(await getPhotos([22, 22])), await getSampleVideo()];
  await createMemory(parent, child, { files, story: STORY });
  const page = await openApp(parent);
  await page.getByTestId('memory-tile').click();
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit memory');

  await captureWithText(page, '3 of 20', 'edit-memory-three-items');
  await pressButton(page, 'Remove photo 1');
  await pressButton(page, 'Save changes');
  await captureWithText(page, 'Remove and save', 'edit-memory-removal');
  await goOffline(page);
  await pressButton(page, 'Remove and save');
  await captureWithText(page, 'can’t reach Dandle', 'edit-memory-saving-offline');
});

test('Edit Memory after a co-parent has changed the story', async ({ openApp }) => {
  const memory = await createMemory(parent, child, { story: STORY });
  const path = `/memories/${memory.id}`;
  const page = await openApp(parent, { path });
  await chooseMenuOption(page, 'More options', 'Edit memory');
  await fillField(page, 'Story', 'The leaf now lives on the windowsill.');

  await callApi(parent, 'PATCH', path, { story: 'It was an oak leaf.' });
  await captureWithText(
    page,
    'Someone changed this while you were writing',
    'edit-memory-conflict',
  );
});

test('Import by day', async ({ openApp }) => {
  const page = await openApp(parent);

  await openScreen(page, 'Settings', 'Import from camera roll');
  await chooseFiles(page, [
    ...(await getPhotos([22, 22, 22, 22, 22, 14, 10])),
    await getSamplePhoto(),
  ]);
  await captureWithText(page, '8 photos', 'import-review');
});

test('Import of photos that were imported before', async ({ openApp }) => {
  const photos = await getPhotos([22, 14, 10]);
  const page = await openApp(parent);
  await saveNewMemory(page, { files: [photos[0]] });
  await getButton(page, 'Photo, 22 March 2025').waitFor();

  await openScreen(page, 'Settings', 'Import from camera roll');
  await chooseFiles(page, [photos[0]]);
  await captureWithText(page, 'Nothing new', 'import-only-duplicates');
  await chooseFiles(page, photos.slice(1), 'Add more');
  await captureWithText(page, '2 memories', 'import-some-duplicates');
});

test('Edit Memory before the upload', async ({ openApp }) => {
  const page = await openApp(parent);
  await holdRequests(page, '/memories');
  await saveNewMemory(page, { files: await getPhotos([22, 22]), story: STORY });
  await page.getByTestId('memory-tile').click();
  await captureWithText(page, '2 of 20', 'edit-memory-queued');

  await fillField(page, 'Story', 'It was an oak leaf.');
  await pressButton(page, 'Close');
  await captureWithText(page, 'upload on hold', 'edit-memory-queued-leaving');
  await pressButton(page, 'Keep as a draft');
  await page.getByText('Finish this later?').waitFor({ state: 'detached' });
  await captureWithText(page, 'On hold', 'timeline-upload-on-hold');
  await pressButton(page, '1 draft to finish');
  await captureWithText(page, 'Being edited', 'uploads-being-edited');
});

['granted', 'denied'].forEach((status) => {
  test(`A recording over the limit with the save permission ${status}`, async ({ openApp }) => {
    const page = await openApp(parent, { beforeLoad: presetPermission('save', status) });
    await fillNewMemory(page, { type: 'Video' });
    await chooseFiles(page, [await getSampleVideo({ duration_s: 185 })], 'Record a video');
    await captureWithText(page, '3 minutes', `add-memory-long-recording-${status}`);
  });
});

test('Uploads', async ({ openApp }) => {
  const photos = await getPhotos([22, 14, 14]);
  const page = await openApp(parent);

  await saveNewMemory(page, { files: [photos[0], DAMAGED_VIDEO] });
  await captureWithText(page, '1 memory didn’t upload', 'uploads-banner-failed');
  await holdRequests(page, '/memories/*/media');
  await goOffline(page);
  await saveNewMemory(page, { files: photos.slice(1) });
  await fillNewMemory(page, { story: STORY });
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep as a draft');
  await goOnline(page);
  await captureWithText(page, 'Uploading 1 memory', 'uploads-banner-progress');
  await pressButton(page, 'Uploading 1 memory');
  await captureWithText(page, 'Leave this video out', 'uploads-queue');
  await goOffline(page);
  await pressButton(page, 'Options for 22 March 2025');
  await captureWithText(page, 'Discard…', 'uploads-offline-menu');
});
