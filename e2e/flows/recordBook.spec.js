import { signIn } from '../support/accountSteps';
import { callApi, createMember, getSamplePhoto } from '../support/api';
import { chooseDate } from '../support/chooseDate';
import { chooseFiles } from '../support/chooseFiles';
import { getHeading, pressButton } from '../support/controls';
import { createParentWithChild } from '../support/families';
import { expect, test } from '../support/fixtures';
import { listAnswers, openQuestion, openSection, saveAnswer } from '../support/recordBook';
import { goOffline, goOnline } from '../support/states';

const openNameQuestion = (page) => openQuestion(page, 'Arrival', 'How did you get your name?');

const getAnswerField = (page) => page.getByRole('textbox', { name: 'Your answer' });

const pressSave = (page) => pressButton(page, 'Save answer');

const saveAndWait = async (page) => {
  await pressSave(page);
  await expect(page.getByText('Saved to the scrapbook')).toBeVisible();
};

const addPhoto = async (page) => {
  await pressButton(page, 'Add a photo');
  await chooseFiles(page, [await getSamplePhoto()]);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
};

test('an answer with a date and a photo is stored and counted', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const page = await openApp(parent);
  await openNameQuestion(page);

  await getAnswerField(page).fill('From a song.');
  await chooseDate(page, 'Date', '2024-03-16');
  await addPhoto(page);
  await saveAndWait(page);
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Arrival, 1 / 8 answered' })).toBeVisible();
  await expect(page.getByText('1 / 52 answered')).toBeVisible();
  expect(await listAnswers(parent, child)).toMatchObject([
    { text: 'From a song.', answered_on: '2024-03-16', photo: { id: expect.any(String) } },
  ]);
});

test('a draft written offline survives a restart, with its photo', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const page = await openApp(parent);
  await openNameQuestion(page);
  await goOffline(page);
  await getAnswerField(page).fill('We had a list of twelve');
  await addPhoto(page);
  await pressSave(page);
  await expect(page.getByText('Not saved yet, but your draft is safe')).toBeVisible();

  await goOnline(page);
  await page.reload();
  await openNameQuestion(page);
  await saveAndWait(page);

  expect(await listAnswers(parent, child)).toMatchObject([
    { text: 'We had a list of twelve', photo: { id: expect.any(String) } },
  ]);
});

test('a draft survives an expired session', async ({ openApp }) => {
  const { parent } = await createParentWithChild();
  const page = await openApp(parent);
  await openNameQuestion(page);
  await getAnswerField(page).fill('We had a list of twelve');

  await callApi(parent, 'POST', '/auth/logout');
  await signIn(page, parent.user.email);
  await openNameQuestion(page);

  await expect(getAnswerField(page)).toHaveValue('We had a list of twelve');
});

test('a conflict shows both texts, and both can be kept', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const coParent = await createMember(parent, child, { role: 'parent', displayName: 'Dad' });
  const page = await openApp(parent);
  await openNameQuestion(page);
  await getAnswerField(page).fill('From a song.');
  await saveAnswer(coParent, child, 'arrival-name', { text: 'From a film.' });

  await pressSave(page);
  await expect(getHeading(page, 'Dad’s version')).toBeVisible();
  await expect(getHeading(page, 'Your version')).toBeVisible();
  await pressButton(page, 'Keep both');
  await saveAndWait(page);

  expect(await listAnswers(parent, child)).toMatchObject([
    { text: 'From a film.\n\nFrom a song.' },
  ]);
});

test('a co-parent’s answer appears in the open section', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const coParent = await createMember(parent, child, { role: 'parent', displayName: 'Dad' });
  const page = await openApp(parent);
  await openSection(page, 'Arrival');

  await saveAnswer(coParent, child, 'arrival-name', { text: 'From a film.' });

  await expect(page.getByText('From a film.')).toBeVisible();
});
