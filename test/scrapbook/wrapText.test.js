import { wrapText } from '../../src/scrapbook/wrapText';

test('lines break between words and after a newline', () => {
  expect(wrapText('one two three\nfour', 5)).toEqual(['one two ', 'three\n', 'four']);
});

test('a word wider than the line breaks between code points', () => {
  expect(wrapText('🍼🍼🍼', 3)).toEqual(['🍼🍼', '🍼']);
});
