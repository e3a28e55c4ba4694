import { layOutEntry } from '../../src/scrapbook/pageLayout';

const PHOTO = { dataUri: 'data:', width: 900, height: 1200 };
const LONG_TEXT = 'You slept all the way home in the rain. '.repeat(50).trim();

const removeWhitespace = (text) => text.replace(/\s/g, '');

test('a few words without a photo are set on a note', () => {
  expect(layOutEntry({ text: 'Duck.' })).toMatchObject([{ textStyle: { isNote: true } }]);
});

test('a photo keeps its aspect ratio', () => {
  const [{ photo }] = layOutEntry({ text: 'Duck.', photo: PHOTO });

  expect(photo.width / photo.height).toBeCloseTo(0.75);
});

test('2,000 characters of prose fit on one page', () => {
  expect(layOutEntry({ text: LONG_TEXT })).toHaveLength(1);
});

test('2,000 characters below a photo continue on a second page', () => {
  expect(layOutEntry({ text: LONG_TEXT, photo: PHOTO })).toMatchObject([
    { photo: { dataUri: PHOTO.dataUri } },
    { photo: null },
  ]);
});

test('a run of blank lines takes the space of one', () => {
  const text = `First${'\n'.repeat(500)}Last`;

  expect(layOutEntry({ text })).toMatchObject([{ text: 'First\n\nLast' }]);
});

test.each([
  ['prose', LONG_TEXT],
  ['a list', 'Nan\n'.repeat(500)],
  ['text without spaces', '你好世界'.repeat(500)],
])('the pages hold every character of %s', (_description, text) => {
  const pages = layOutEntry({ text, photo: PHOTO });

  expect(removeWhitespace(pages.map((page) => page.text).join(''))).toBe(removeWhitespace(text));
});
