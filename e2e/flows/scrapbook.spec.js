import { callApi, getSamplePhoto } from '../support/api';
import { pressButton } from '../support/controls';
import { createParentWithChild } from '../support/families';
import { expect, test } from '../support/fixtures';
import {
  exportScrapbookHtml,
  LONGEST_ANSWER,
  openScrapbook,
  saveAnswer,
} from '../support/recordBook';
import { goOffline } from '../support/states';

const TEXT_SAMPLES = [
  'Duck.',
  '',
  LONGEST_ANSWER.slice(0, 150),
  LONGEST_ANSWER.slice(0, 700),
  LONGEST_ANSWER,
  LONGEST_ANSWER.toUpperCase(),
  'W'.repeat(2000),
  'Nan\n'.repeat(100),
  '你好世界'.repeat(500),
];

const countPdfPages = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

const findOverflowingText = (page) =>
  page
    .locator('.paper, .body')
    .evaluateAll((boxes) =>
      boxes
        .filter((box) => box.scrollHeight > box.clientHeight || box.scrollWidth > box.clientWidth)
        .map((box) => box.innerText.slice(0, 80)),
    );

const answerEveryQuestion = async (parent, child) => {
  const { items: questions } = await callApi(parent, 'GET', '/record-questions');
  const photo = await getSamplePhoto();
  for (const [index, question] of questions.entries()) {
    await saveAnswer(parent, child, question.id, {
      text: TEXT_SAMPLES[index % TEXT_SAMPLES.length],
      answered_on: '2024-03-14',
      photo: index < TEXT_SAMPLES.length ? photo : undefined,
    });
  }
};

const exportOneAnswer = async (openApp, answer) => {
  const { parent, child } = await createParentWithChild();
  await saveAnswer(parent, child, 'arrival-name', answer);
  const page = await openApp(parent);
  await openScrapbook(page);
  return exportScrapbookHtml(page);
};

test('the pages follow the cover in the order of the questions', async ({ openApp }) => {
  const { parent, child } = await createParentWithChild();
  await saveAnswer(parent, child, 'words-first-word', { text: 'Duck.' });
  await saveAnswer(parent, child, 'arrival-name', { text: 'From a song.' });
  const page = await openApp(parent);
  await openScrapbook(page);
  await expect(page.getByText('Born 14 March 2024')).toBeInViewport();

  await pressButton(page, 'Next page');

  await expect(page.getByText('From a song.')).toBeInViewport();
  await expect(page.getByText('2 of 3')).toBeVisible();
});

test('the PDF has its photos and fonts with no network', async ({ openApp, page: printPage }) => {
  const html = await exportOneAnswer(openApp, { text: 'Duck.', photo: await getSamplePhoto() });
  await goOffline(printPage);

  await printPage.setContent(html);

  await expect(printPage.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
  expect((await printPage.pdf()).toString('latin1')).toMatch(/FontName \/\w+\+Fraunces/);
});

test('the PDF shows markup as text', async ({ openApp, page: printPage }) => {
  const text = '<b>Tom</b> & "Jo"';

  await printPage.setContent(await exportOneAnswer(openApp, { text }));

  await expect(printPage.getByText(text)).toBeVisible();
});

test('each page of a full book prints whole on one sheet', async ({ openApp, page: printPage }) => {
  const { parent, child } = await createParentWithChild({ name: 'W'.repeat(40) });
  await answerEveryQuestion(parent, child);
  const page = await openApp(parent);
  await openScrapbook(page);

  await printPage.setContent(await exportScrapbookHtml(page));
  const pdf = await printPage.pdf({ format: 'A4' });

  expect(await findOverflowingText(printPage)).toEqual([]);
  await expect(printPage.locator('.page')).toHaveCount(countPdfPages(pdf));
});
