import { addCalendarDays, addCalendarYears, getToday } from '../../src/utils/dates';
import { createAccount, createChild, createMemory, getSamplePhoto } from '../support/api';
import { chooseDate } from '../support/chooseDate';
import { chooseFiles } from '../support/chooseFiles';
import { chooseRadio, getButton, getHeading, getSheetButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getTiles, openMonthPicker } from '../support/memories';

let parent;
let child;

test.beforeEach(async () => {
  parent = await createAccount();
  child = await createChild(parent, { birth_date: '2020-01-01' });
});

const createNote = (noteChild, takenOn, story = takenOn) =>
  createMemory(parent, noteChild, { taken_on: takenOn, story });

const chooseRange = async (page, startDate, endDate) => {
  await chooseRadio(page, 'Date range');
  await chooseDate(page, 'Start date', startDate);
  await chooseDate(page, 'End date', endDate);
};

test('a photo taken late on 10 May 2024 is under May 2024', async ({ openApp }) => {
  const page = await openApp(parent, { timezoneId: 'America/Los_Angeles' });
  await getButton(page, 'Add a memory').click();
  await chooseFiles(page, [await getSamplePhoto({ captured_at: '2024-05-10T23:04:00' })]);
  await getButton(page, 'Date, 10 May 2024').waitFor();
  await getButton(page, 'Save and share with Family').click();

  await expect(getHeading(page, 'May 2024')).toBeVisible();
  await expect(getTiles(page)).toHaveAccessibleName('Photo, 10 May 2024');
});

test('the date view shows only the memories of the chosen day', async ({ openApp }) => {
  await Promise.all(
    ['2024-05-09', '2024-05-10', '2024-05-11'].map((date) => createNote(child, date)),
  );
  const page = await openApp(parent, { timezoneId: 'America/Los_Angeles' });
  await expect(getTiles(page)).toHaveCount(3);

  await getButton(page, 'Calendar').click();
  await getSheetButton(page, '10 May 2024, 1 memory').click();

  await expect(getHeading(page, '10 May 2024')).toBeVisible();
  await expect(getTiles(page)).toHaveText([/2024-05-10/]);
});

test('a search for one child in a range finds only that child’s memories in it', async ({
  openApp,
}) => {
  const sibling = await createChild(parent, { name: 'Leo' });
  await createNote(sibling, '2024-04-01');
  await Promise.all(
    ['2023-12-31', '2024-01-01', '2024-06-30', '2024-07-01'].map((date) => createNote(child, date)),
  );
  const page = await openApp(parent);
  await getButton(page, 'Search').click();
  await expect(page.getByRole('checkbox', { name: 'Mia' })).toBeChecked();

  await chooseRange(page, '2024-01-01', '2024-06-30');
  await getButton(page, 'Search').click();

  await expect(getTiles(page)).toHaveText([/2024-06-30/, /2024-01-01/]);
});

test('a search of all children finds words from the story', async ({ openApp }) => {
  const sibling = await createChild(parent, { name: 'Leo' });
  await createNote(child, '2024-05-10', 'A walk in the rain');
  await createNote(sibling, '2024-04-01', 'Fed the ducks');
  const page = await openApp(parent);
  await getButton(page, 'Search').click();

  await page.getByRole('checkbox', { name: 'All children' }).click();
  await page.getByRole('textbox', { name: 'Words from the story' }).fill(' DUCK ');
  await getButton(page, 'Search').click();

  await expect(getTiles(page)).toHaveAccessibleName('Note, 1 April 2024, Leo, Fed the ducks');
});

test('a start date after the end date disables Search with a message', async ({ openApp }) => {
  const page = await openApp(parent);
  await getButton(page, 'Search').click();

  await chooseRange(page, '2024-06-30', '2024-01-01');

  await expect(page.getByText('The start date is after the end date.')).toBeVisible();
  await expect(getButton(page, 'Search')).toBeDisabled();
});

test.describe('a timeline after a jump to a month', () => {
  let page;

  test.beforeEach(async ({ openApp }) => {
    await Promise.all(
      ['2021-02-28', '2021-03-01', '2025-03-14'].map((date) => createNote(child, date)),
    );
    page = await openApp(parent);
    await openMonthPicker(page);
    await chooseRadio(page, '2021');
    await getSheetButton(page, 'February 2021, 1 memory').click();
  });

  test('starts at that month', async () => {
    await expect(getTiles(page)).toHaveText([/2021-02-28/]);
  });

  test('goes back to the latest month', async () => {
    await getButton(page, 'Back to latest').click();

    await expect(getTiles(page)).toHaveCount(3);
  });
});

test.describe('a timeline that is scrolled past its first page', () => {
  let page;
  let oldestTile;

  test.beforeEach(async ({ openApp }) => {
    const dates = Array.from({ length: 90 }, (_, index) => addCalendarDays('2024-01-01', index));
    await Promise.all(dates.map((date) => createNote(child, date)));
    page = await openApp(parent);
    oldestTile = getButton(page, /^Note, 1 January 2024/);
    await expect(async () => {
      await page
        .getByTestId('memory-grid')
        .evaluate((list) => (list.scrollTop = list.scrollHeight));
      await expect(oldestTile).toBeInViewport({ timeout: 1000 });
    }).toPass({ timeout: 60_000 });
  });

  test('keeps its position after a memory is opened and closed', async () => {
    await oldestTile.click();
    await getButton(page, 'Back').click();

    await expect(oldestTile).toBeInViewport();
  });

  test('keeps its position when memories arrive live', async () => {
    await createNote(child, '2024-05-10');
    await createNote(child, '2024-01-03', 'Arrived live');

    await expect(getButton(page, /^Note, .*Arrived live/)).toBeInViewport();
    await expect(oldestTile).toBeInViewport();
  });
});

test.describe('On this day', () => {
  // Four years back is the same date on 29 February too.
  test.beforeEach(() => createNote(child, addCalendarYears(getToday(), -4), 'First snow'));

  test('opens a memory from this date in an earlier year', async ({ openApp }) => {
    const page = await openApp(parent);

    await getButton(page, /^4 years ago: Note, .*First snow/).click();

    await expect(page.getByText('added by Mum')).toBeVisible();
  });

  test('stays dismissed after a restart', async ({ openApp }) => {
    const page = await openApp(parent);
    await getButton(page, /^Hide On this day/).click();

    await Promise.all([page.waitForResponse('**/on-this-day'), page.reload()]);

    await expect(getTiles(page)).toHaveCount(1);
    await expect(page.getByText('On this day')).toBeHidden();
  });
});
