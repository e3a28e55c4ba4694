import { buildCover, buildPageText, mergeDraftWithAnswer } from '../../src/utils/recordBook';
import { buildChild } from '../support/builders/accounts';
import {
  buildRecordAnswer,
  buildRecordEntry,
  buildRecordPhoto,
} from '../support/builders/recordBook';

test('the cover shows the due date during pregnancy', () => {
  const child = buildChild({ birth_date: null, due_date: '2024-03-20' });

  expect(buildCover(child, []).dateLine).toBe('Due 20 March 2024');
});

test('the cover uses the first photo in the book when the child has none', () => {
  const photo = buildRecordPhoto();

  const cover = buildCover(buildChild(), [buildRecordEntry(), buildRecordEntry({ photo })]);

  expect(cover.photo).toBe(photo);
});

test('the date is the main text of a page that has nothing else', () => {
  const answer = buildRecordAnswer({ text: '', answered_on: '2024-09-02' });

  expect(buildPageText(answer)).toEqual({ text: '2 September 2024', dateLine: '' });
});

test.each([
  ['Saved.', 'Draft.', 'Saved.\n\nDraft.'],
  ['Saved.', 'Saved. And more.', 'Saved. And more.'],
  ['Draft. And more.', 'Draft.', 'Draft. And more.'],
  ['', 'Draft.', 'Draft.'],
])('merging %j with the draft %j gives %j', (savedText, draftText, expectedText) => {
  const changes = mergeDraftWithAnswer({ text: draftText }, buildRecordAnswer({ text: savedText }));

  expect(changes.text).toBe(expectedText);
});
