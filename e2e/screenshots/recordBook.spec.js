import { createMember, getSamplePhoto } from '../support/api';
import { captureScreenshot } from '../support/captureScreenshot';
import { chooseFiles } from '../support/chooseFiles';
import { openTab, pressButton } from '../support/controls';
import { createParentWithChild } from '../support/families';
import { expect, test } from '../support/fixtures';
import { LONGEST_ANSWER, openQuestion, openScrapbook, saveAnswer } from '../support/recordBook';
import { goOffline, goOnline, holdRequests } from '../support/states';

const captureNextPage = async (page, name) => {
  await pressButton(page, 'Next page');
  await captureScreenshot(page, name);
};

test('the first answer', async ({ openApp }) => {
  const { parent } = await createParentWithChild();
  const page = await openApp(parent);
  await openTab(page, 'Baby book');
  await page.getByRole('button', { name: 'Starting School' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'baby-book-sections');

  await pressButton(page, 'Open scrapbook');
  await pressButton(page, 'Answer the first question');
  await pressButton(page, 'Save answer');
  await captureScreenshot(page, 'record-answer-invalid');

  await pressButton(page, 'Add a photo');
  await chooseFiles(page, [await getSamplePhoto({ scene_index: 0 })]);
  await page.getByText('Change photo').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'record-answer-draft-photo');
});

test('an offline draft and a conflict', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  const coParent = await createMember(parent, child, { role: 'parent', displayName: 'Dad' });
  const page = await openApp(parent);
  await openQuestion(page, 'First Words', 'very first word');
  await goOffline(page);
  await page.getByLabel('Your answer').fill('“Duck”, in the bath, clear as day.');
  await pressButton(page, 'Save answer');
  await captureScreenshot(page, 'record-answer-draft-offline');

  await pressButton(page, 'Back');
  await captureScreenshot(page, 'record-section-draft');

  await goOnline(page);
  await saveAnswer(coParent, child, 'words-first-word', {
    text: 'It was “Dada”, whatever anyone else tells you.',
    answered_on: '2025-02-20',
  });
  await pressButton(page, 'very first word');
  await pressButton(page, 'Save answer');
  await expect(page.getByText('Dad’s version')).toBeVisible();
  await captureScreenshot(page, 'record-answer-conflict');
});

test('scrapbook pages and the PDF', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  await saveAnswer(parent, child, 'arrival-first-hold', {
    text: 'Quiet. You were warm and heavier than we expected, and you fell asleep holding a finger.',
    answered_on: '2024-03-14',
    photo: await getSamplePhoto({ scene_index: 2 }),
  });
  await saveAnswer(parent, child, 'arrival-name', {
    text: 'We had a list of twelve. You looked like none of them, so we started again.',
    answered_on: '2024-03-16',
  });
  await saveAnswer(parent, child, 'arrival-home', { text: LONGEST_ANSWER });
  const page = await openApp(parent);
  await openScrapbook(page);
  await captureScreenshot(page, 'scrapbook-cover');
  await captureNextPage(page, 'scrapbook-photo');
  await captureNextPage(page, 'scrapbook-text');
  await captureNextPage(page, 'scrapbook-long-text');

  const { failRequests } = await holdRequests(page, '/**/photos/**');
  await pressButton(page, 'Share as PDF');
  await expect(page.getByText('Preparing photo 1 of 2')).toBeInViewport();
  await captureScreenshot(page, 'scrapbook-export');

  await failRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeInViewport();
  await captureScreenshot(page, 'scrapbook-export-error');
});
