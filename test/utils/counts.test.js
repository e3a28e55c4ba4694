import { formatMemoryCount, formatNameList } from '../../src/utils/counts';

test.each([
  [0, '0 memories'],
  [1, '1 memory'],
  [1200, '1,200 memories'],
])('a count of %i is "%s"', (count, expectedText) => {
  expect(formatMemoryCount(count)).toBe(expectedText);
});

test.each([
  [['Dad'], 1, 'Dad'],
  [['Dad', 'Nan'], 2, 'Dad and Nan'],
  [['Dad', 'Nan', 'Alex'], 3, 'Dad, Nan and 1 other'],
  [['You', 'Nan', 'Alex'], 6, 'You, Nan and 4 others'],
])('%j of %i people is "%s"', (names, totalCount, expectedText) => {
  expect(formatNameList(names, totalCount)).toBe(expectedText);
});
