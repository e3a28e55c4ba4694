import { createOptionalTextSchema, createRequiredTextSchema } from '../../src/utils/validation';

const nameSchema = createRequiredTextSchema({ maxLength: 3, emptyMessage: 'Enter a name.' });

const getMessages = (text) => nameSchema.safeParse(text).error.issues.map(({ message }) => message);

test('surrounding whitespace is removed and not counted', () => {
  expect(nameSchema.parse('  Mia\n')).toBe('Mia');
});

test('length is counted in code points', () => {
  expect(nameSchema.parse('👶👶👶')).toBe('👶👶👶');
});

test('text past the limit names the limit', () => {
  expect(getMessages('Noah')).toEqual(['Use 3 characters or fewer.']);
});

test.each(['', '   ', '\u00A0\u3000'])('required text %j is empty', (text) => {
  expect(getMessages(text)).toEqual(['Enter a name.']);
});

test('optional text of only whitespace parses to an empty string', () => {
  expect(createOptionalTextSchema({ maxLength: 3 }).parse(' \n ')).toBe('');
});
