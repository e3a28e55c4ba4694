import { signUp } from '../support/accountSteps';
import { callApi, createInvite, createMember, getSamplePhoto } from '../support/api';
import { chooseDate } from '../support/chooseDate';
import { chooseFiles } from '../support/chooseFiles';
import {
  chooseRadio,
  fillField,
  getButton,
  getHeading,
  openScreen,
  openTab,
  pressButton,
} from '../support/controls';
import { createParentWithChild } from '../support/families';
import { expect, test } from '../support/fixtures';
import { getDateFromToday } from '../support/health';
import { goOffline, goOnline, holdRequests } from '../support/states';
import { expectStoredMemories, pressSave, saveNewMemory } from '../support/uploadSteps';

const enterChildName = async (page, name) => {
  await fillField(page, 'Name or nickname', name);
  await pressButton(page, 'Continue');
};

const finishAddChild = async (page) => {
  await pressButton(page, 'Continue');
  await getHeading(page, 'A girl or a boy?').waitFor();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start the album');
};

const importForBothTwins = async (page, photos) => {
  await chooseFiles(page, photos);
  await pressButton(page, 'Save to Leo');
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await pressButton(page, 'Done');
  await pressSave(page);
};

test('an expecting parent signs up, writes a note and records the birth', async ({ openApp }) => {
  const page = await openApp();
  await signUp(page, 'Mum');
  await enterChildName(page, 'Bean');
  await chooseRadio(page, 'Expecting');
  await chooseDate(page, 'Due date', getDateFromToday({ days: 10 }));
  await finishAddChild(page);
  await saveNewMemory(page, { story: 'The bag is packed' });

  await openScreen(page, 'Settings', 'Bean’s details');
  await chooseRadio(page, 'Born');
  await fillField(page, 'Name or nickname', 'Noah');
  await chooseDate(page, 'Date of birth', getDateFromToday({ days: -2 }));
  await pressButton(page, 'Save');
  await openTab(page, 'Home');

  await expect(getButton(page, 'Noah, switch child')).toContainText('2 days');
});

test.describe('a parent of twins', () => {
  let parent;
  let twins;
  let page;

  test.beforeEach(async ({ openApp }) => {
    ({ parent } = await createParentWithChild());
    page = await openApp(parent);
    await openScreen(page, 'Home', 'switch child', 'Add a child');
    await enterChildName(page, 'Leo');
    await pressButton(page, 'Mia’s twin?');
    await finishAddChild(page);
    await getButton(page, 'Leo, switch child').waitFor();
    twins = (await callApi(parent, 'GET', '/children')).items;
  });

  test('adds the second with the dates of the first', () => {
    expect(twins[1]).toMatchObject({ name: 'Leo', birth_date: twins[0].birth_date });
  });

  test('shares each photo once for each twin, despite interruptions and an overlapping import', async () => {
    const photos = await Promise.all(
      ['05-10T09', '05-10T10', '06-01T09', '07-04T09'].map((time) =>
        getSamplePhoto({ captured_at: `2024-${time}:00:00` }),
      ),
    );
    const grandparent = await createMember(parent, twins[0]);
    const { code } = await createInvite(parent, twins[1]);
    await callApi(grandparent, 'POST', `/invites/${code}/accept`);
    const uploads = await holdRequests(page, '/memories/*/media');

    await pressButton(page, 'Bring in your camera roll');
    await importForBothTwins(page, photos.slice(0, 3));
    await uploads.waitForRequest();
    await goOffline(page);
    await page.getByText('4 memories waiting to upload').waitFor();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await goOnline(page);
    await page.reload();
    await openScreen(page, 'Settings', 'Import from camera roll');
    await importForBothTwins(page, photos.slice(1));

    const expectedMemories = [
      { taken_on: '2024-07-04', media_count: 1 },
      { taken_on: '2024-06-01', media_count: 1 },
      { taken_on: '2024-05-10', media_count: 2 },
    ];
    await expectStoredMemories(grandparent, twins[0], expectedMemories);
    await expect(page.getByText(/^Uploading \d/)).toHaveCount(0);
    await expectStoredMemories(grandparent, twins[1], expectedMemories);
  });
});
