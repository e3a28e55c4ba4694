import {
  convertInchesToCm,
  convertKgToPounds,
  convertPoundsToKg,
  formatParts,
  getHeightParts,
  getWeightParts,
} from '../../src/utils/units';

test('7 lb 8 oz is 3.402 kg', () => {
  expect(convertPoundsToKg({ pounds: 7, ounces: 8 })).toBe(3.402);
});

test('every tenth of an ounce up to 264 lb converts back to itself', () => {
  const weights = Array.from({ length: 264 * 160 }, (_, index) => ({
    pounds: Math.floor(index / 160),
    ounces: (index % 160) / 10,
  }));

  expect(weights.map(convertPoundsToKg).map(convertKgToPounds)).toEqual(weights);
});

test.each([
  [9.3, 'metric', '9.3 kg'],
  [3.402, 'imperial', '7 lb 8 oz'],
  [3.628, 'imperial', '8 lb'],
  [0.142, 'imperial', '5 oz'],
])('%p kg in %s units is %s', (weightKg, unitSystem, expectedText) => {
  expect(formatParts(getWeightParts(weightKg, unitSystem))).toBe(expectedText);
});

test.each([19, 20.25, 20.5, 33.33])('%p inches converts back to itself', (inches) => {
  expect(formatParts(getHeightParts(convertInchesToCm(inches), 'imperial'))).toBe(`${inches} in`);
});
