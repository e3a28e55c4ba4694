import { GROWTH_INDICATORS } from '../../src/constants/growthIndicators';
import {
  formatChange,
  formatLatestMeasurements,
  formatPercentile,
} from '../../src/utils/growthLabels';
import { buildGrowthEntry } from '../support/builders/health';

test.each([
  [0.4, 'Below 1st'],
  [1, '1st'],
  [11.2, '11th'],
  [22.6, '23rd'],
  [50, '50th'],
  [62.4, '62nd'],
  [99.6, 'Above 99th'],
])('percentile %p is %s', (percentile, expectedText) => {
  expect(formatPercentile(percentile)).toBe(expectedText);
});

test.each([
  ['2024-11-14', 8.2, 'metric', 'Up 1.1 kg since November'],
  ['2024-11-14', 8.2, 'imperial', 'Up 2 lb 6.8 oz since November'],
  ['2025-03-07', 9.45, 'metric', 'Down 0.15 kg since 7 March'],
  ['2025-03-07', 9.3, 'metric', 'No change since 7 March'],
  ['2024-03-30', 3.3, 'metric', 'Up 6 kg since March 2024'],
])('the change from %s at %p kg in %s units is %s', (date, weightKg, unitSystem, expectedText) => {
  const entries = [
    buildGrowthEntry(),
    buildGrowthEntry({ measured_on: date, weight_kg: weightKg }),
  ];
  const indicator = GROWTH_INDICATORS.weight;

  expect(formatChange({ entries, indicator, unitSystem, today: '2025-03-28' })).toBe(expectedText);
});

test('the latest weight and height can come from different entries', () => {
  const entries = [
    buildGrowthEntry({ height_cm: null }),
    buildGrowthEntry({ weight_kg: 8.2, height_cm: 69 }),
  ];

  expect(formatLatestMeasurements(entries, 'metric')).toBe('9.3 kg · 69 cm');
});
