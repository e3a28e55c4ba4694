import { addCalendarDays, getToday } from '../../src/utils/dates';
import { createChild, createMember, getDemoAccount, getSamplePhoto } from '../support/api';
import { captureScreenshot } from '../support/captureScreenshot';
import { chooseDate } from '../support/chooseDate';
import { chooseFiles } from '../support/chooseFiles';
import { chooseRadio, getButton, getSheetButton, openScreen } from '../support/controls';
import { createParentWithChild, LONG_CHILD_NAME } from '../support/families';
import { test } from '../support/fixtures';
import { getTiles, NONEMPTY_PERIOD_NAME, openMonthPicker } from '../support/memories';
import { goOffline } from '../support/states';
import { openDemo } from './accounts';

const UPLOAD_URL_PATTERN = '**/memories/*/media';

const addPhotoMemory = async (page, sceneIndex, expectedState) => {
  await getButton(page, 'Add a memory').click();
  await chooseFiles(page, [
    await getSamplePhoto({ scene_index: sceneIndex }),
    await getSamplePhoto({ scene_index: sceneIndex + 10 }),
  ]);
  await page.getByText('2 of 20').waitFor();
  await getButton(page, /^Save and share/).click();
  await getButton(page, new RegExp(`^Photo, .*${expectedState}$`)).waitFor();
};

test('Home for a parent', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));
  await getButton(page, /^Hide On this day/).click();
  await captureScreenshot(page, 'home-without-card');

  await page.getByTestId('memory-grid').evaluate((list) => (list.scrollTop = 220));
  await captureScreenshot(page, 'home-scrolled');

  await openMonthPicker(page);
  await page.getByRole('radio').nth(-2).click();
  await captureScreenshot(page, 'home-month-picker');

  await getSheetButton(page, NONEMPTY_PERIOD_NAME).last().click();
  await getTiles(page).first().waitFor();
  await captureScreenshot(page, 'home-month-jump');
});

test('Home for a friend who cannot add memories', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Alex'));
  await getTiles(page).first().waitFor();
  await captureScreenshot(page, 'home-friend');
});

test('Home when empty', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild({
    name: 'Bean',
    birth_date: null,
    due_date: addCalendarDays(getToday(), 60),
  });
  const page = await openApp(parent);
  await page.getByText('Add the first one').waitFor();
  await goOffline(page);
  await captureScreenshot(page, 'home-pregnancy-empty-offline');

  const followerPage = await openApp(await createMember(parent, child));
  await followerPage.getByText('No memories yet').waitFor();
  await captureScreenshot(followerPage, 'home-pregnancy-empty-follower');
});

test('Home with a failed, an uploading and a pending memory', async ({ openApp }) => {
  const { parent } = await createParentWithChild();
  const page = await openApp(parent);

  await page.route(UPLOAD_URL_PATTERN, (route) =>
    route.fulfill({ status: 415, json: { code: 'damaged_media' } }),
  );
  await addPhotoMemory(page, 3, 'upload failed');
  await page.route(UPLOAD_URL_PATTERN, () => {});
  await addPhotoMemory(page, 8, 'uploading');
  await addPhotoMemory(page, 5, 'waiting to upload');
  await captureScreenshot(page, 'home-queued');
});

['parent', 'follower'].forEach((role) => {
  test(`A day without memories for a ${role}`, async ({ openApp }) => {
    const page = await openDemo(openApp, role);
    await openScreen(page, 'Home', 'Calendar', 'Previous month');
    await getSheetButton(page, NONEMPTY_PERIOD_NAME).first().waitFor();
    await getSheetButton(page, /, 0 memories/)
      .first()
      .click();
    await page.getByText('Nothing from this day').waitFor();
    await captureScreenshot(page, `date-view-${role}-empty`);
  });
});

test('Search among children with a long name', async ({ openApp }) => {
  const { parent } = await createParentWithChild({ name: LONG_CHILD_NAME });
  await createChild(parent);
  const page = await openApp(parent);
  await getButton(page, 'Search').click();
  await captureScreenshot(page, 'search-children-long-names');
});

test('Search', async ({ openApp }) => {
  const page = await openApp(await getDemoAccount('Mum'));
  await getButton(page, 'Search').click();
  await page.getByRole('checkbox', { name: 'All children' }).click();
  await captureScreenshot(page, 'search-all-children');

  await getButton(page, 'Search').click();
  await getTiles(page).first().waitFor();
  await captureScreenshot(page, 'search-results-all-children');

  await getButton(page, 'Back').click();
  await chooseRadio(page, 'Date range');
  await chooseDate(page, 'Start date', '2024-06-30');
  await chooseDate(page, 'End date', '2024-01-01');
  await captureScreenshot(page, 'search-invalid-range');
});
