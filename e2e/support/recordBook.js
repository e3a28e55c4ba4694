import { readFile } from 'node:fs/promises';

import { callApi } from './api';
import { openScreen, pressButton } from './controls';

const STORY_PARAGRAPH =
  'It rained all morning, and we took the long way because the bridge was shut. Nobody said much. ' +
  'There was a flask of tea that went cold, a crossword with two clues done, and a bag we had ' +
  'packed and repacked for a month. Then, just after four, the sun came out and so did you. ';

/** A text of the maximum length, in paragraphs. */
export const LONGEST_ANSWER = `${`${STORY_PARAGRAPH.repeat(2)}\n\n`.repeat(4).slice(0, 1999)}.`;

/** @param {{ text?: string, answered_on?: string, photo?: object }} answer */
export const saveAnswer = async (account, child, questionId, { photo, ...fields }) => {
  const path = `/children/${child.id}/record-answers/${questionId}`;
  if (photo) {
    const form = new FormData();
    form.set('file', new File([photo.buffer], photo.name, { type: photo.mimeType }));
    await callApi(account, 'PUT', `${path}/photo`, form);
  }
  return callApi(account, 'PUT', path, { text: '', ...fields });
};

export const listAnswers = async (account, child) => {
  const { items } = await callApi(account, 'GET', `/children/${child.id}/record-answers`);
  return items;
};

export const openScrapbook = (page) => openScreen(page, 'Baby book', 'Open scrapbook');

export const openSection = (page, section) => openScreen(page, 'Baby book', `${section}, `);

export const openQuestion = async (page, section, prompt) => {
  await openSection(page, section);
  await pressButton(page, prompt);
};

/** Shares the open scrapbook and returns the HTML that a phone would hand to its print engine. */
export const exportScrapbookHtml = async (page) => {
  const downloadEvent = page.waitForEvent('download', { timeout: 0 });
  await pressButton(page, 'Share as PDF');
  const download = await downloadEvent;
  return readFile(await download.path(), 'utf8');
};
