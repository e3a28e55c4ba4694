import { isSameName } from '../../src/utils/isSameName';

test.each([
  [' mia ', 'Mia', true],
  ['Mia  Rose', 'Mia Rose', true],
  ['Zoe\u0308', 'Zoë', true],
  ["D'Arcy", 'D’Arcy', true],
  ['Mi', 'Mia', false],
  ['', 'Mia', false],
])('isSameName(%j, %j) is %s', (typedName, storedName, expectedResult) => {
  expect(isSameName(typedName, storedName)).toBe(expectedResult);
});
