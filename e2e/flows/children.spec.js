import { signIn } from '../support/accountSteps';
import { callApi, createAccount, createChild, createMember, getSamplePhoto } from '../support/api';
import { chooseDate } from '../support/chooseDate';
import { chooseFiles } from '../support/chooseFiles';
import { chooseRadio, fillField, getHeading, openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const fillStepsUntilPhoto = async (page) => {
  await fillField(page, 'Name or nickname', 'Mia');
  await pressButton(page, 'Continue');
  await chooseDate(page, 'Date of birth', '2024-07-22');
  await pressButton(page, 'Continue');
  await chooseRadio(page, 'Girl');
  await pressButton(page, 'Continue');
};

const getFirstChild = async (account) => (await callApi(account, 'GET', '/children')).items[0];

test('a new account adds a child and reaches an empty timeline', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp();

  await signIn(page, account.user.email);
  await expect(getHeading(page, 'Who is this album for?')).toBeVisible();
  await fillStepsUntilPhoto(page);
  await pressButton(page, 'Start the album');

  await expect(page.getByText('No memories yet. Add the first one.')).toBeVisible();
});

test('a child added west of UTC is stored with the chosen birth date', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account, { timezoneId: 'America/Los_Angeles' });

  await fillStepsUntilPhoto(page);
  await pressButton(page, 'Start the album');

  await expect.poll(() => getFirstChild(account)).toMatchObject({ birth_date: '2024-07-22' });
});

test('a new child is stored with the chosen photo', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account);

  await fillStepsUntilPhoto(page);
  await pressButton(page, 'Add a photo');
  await chooseFiles(page, [await getSamplePhoto()]);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await pressButton(page, 'Start the album');

  await expect
    .poll(() => getFirstChild(account))
    .toMatchObject({ photo: { id: expect.any(String) } });
});

test('a parent records the birth of an expected baby', async ({ openApp }) => {
  const account = await createAccount();
  await createChild(account, { name: 'Bean', birth_date: null, due_date: '2024-08-01' });
  const page = await openApp(account);

  await openTab(page, 'Settings');
  await pressButton(page, 'Bean’s details');
  await fillField(page, 'Name or nickname', 'Noah');
  await chooseRadio(page, 'Born');
  await chooseDate(page, 'Date of birth', '2024-07-22');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Noah’s details' })).toBeVisible();
  expect(await getFirstChild(account)).toMatchObject({
    birth_date: '2024-07-22',
    due_date: '2024-08-01',
  });
});

test('the tabs follow the user’s role for the selected child', async ({ openApp }) => {
  const parent = await createAccount();
  const aunt = await createMember(parent, await createChild(parent));
  await createChild(aunt, { name: 'Noah' });
  const page = await openApp(aunt);

  await pressButton(page, 'switch child');
  await chooseRadio(page, 'Noah');
  await expect(page.getByRole('tab', { name: 'Baby book' })).toBeVisible();
  await pressButton(page, 'Noah, switch child');
  await chooseRadio(page, 'Mia');

  await expect(page.getByRole('tab', { name: 'Following' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Baby book' })).toBeHidden();
});
