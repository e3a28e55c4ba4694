import { signUp } from '../support/accountSteps';
import { callApi, getSamplePhoto } from '../support/api';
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

test('a parent adds a twin with the same dates and imports photos for both', async ({
  openApp,
}) => {
  const { parent, child } = await createParentWithChild();
  const photos = await Promise.all(
    ['2024-05-10T09:00:00', '2024-06-01T09:00:00'].map((time) =>
      getSamplePhoto({ captured_at: time }),
    ),
  );
  const expectedMemories = [{ taken_on: '2024-06-01' }, { taken_on: '2024-05-10' }];
  const page = await openApp(parent);
  await openScreen(page, 'Home', 'switch child', 'Add a child');
  await enterChildName(page, 'Leo');
  await pressButton(page, 'Mia’s twin?');
  await finishAddChild(page);

  await pressButton(page, 'Bring in your camera roll');
  await chooseFiles(page, photos);
  await pressButton(page, 'Save to Leo');
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await pressButton(page, 'Done');
  await pressSave(page);

  await expectStoredMemories(parent, child, expectedMemories);
  const twin = (await callApi(parent, 'GET', '/children')).items.at(-1);
  expect(twin).toMatchObject({ name: 'Leo', birth_date: child.birth_date });
  await expectStoredMemories(parent, twin, expectedMemories);
});
