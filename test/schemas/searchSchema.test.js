import { searchSchema } from '../../src/schemas/searchSchema';

const parseSearch = (overrides) =>
  searchSchema.safeParse({
    text: '',
    childIds: [],
    albumId: null,
    dateMode: 'range',
    today: '2024-05-10',
    date: '2024-05-10',
    startDate: null,
    endDate: null,
    ...overrides,
  });

test.each([
  ['2024-05-10', '2024-05-10'],
  ['2004-05-10', '2024-05-10'],
  ['2004-05-10', null],
  [null, '2024-05-10'],
])('the range from %s to %s is valid', (startDate, endDate) => {
  expect(parseSearch({ startDate, endDate }).success).toBe(true);
});

test.each([
  ['2024-05-11', '2024-05-10', 'The start date is after the end date.'],
  ['2004-05-09', '2024-05-10', 'Choose a range of 20 years or less.'],
  ['2004-05-09', null, 'Choose a range of 20 years or less.'],
])('the range from %s to %s is refused with "%s"', (startDate, endDate, message) => {
  expect(parseSearch({ startDate, endDate }).error.issues).toMatchObject([{ message }]);
});

test('an invalid range is ignored in another date mode', () => {
  const result = parseSearch({ dateMode: 'any', startDate: '2024-05-11', endDate: '2024-05-10' });

  expect(result.data).toEqual({ child_id: [] });
});

test('one day is a range that starts and ends on it', () => {
  expect(parseSearch({ dateMode: 'day' }).data).toMatchObject({
    from: '2024-05-10',
    to: '2024-05-10',
  });
});

test.each([
  ['  duck ', 'duck'],
  ['   ', undefined],
])('the text %j is sent as %j', (text, expectedText) => {
  expect(parseSearch({ text }).data.search_text).toBe(expectedText);
});
