import { GROWTH_INDICATORS } from '../../src/constants/growthIndicators';
import { buildGrowthChart } from '../../src/utils/growthChart';
import { buildGrowthCurves, buildGrowthEntry } from '../support/builders/health';

const buildChart = (dates, overrides) =>
  buildGrowthChart({
    entries: dates.map((date) => buildGrowthEntry({ measured_on: date })),
    curve: buildGrowthCurves().weight_kg,
    indicator: GROWTH_INDICATORS.weight,
    unitSystem: 'metric',
    birthDate: '2024-02-29',
    ...overrides,
  });

test('points are positioned by days since birth', () => {
  const chart = buildChart(['2025-02-28', '2024-03-07', '2024-02-29']);

  expect(chart.points.map(({ ageDays }) => ageDays)).toEqual([0, 7, 365]);
});

test.each([
  ['2024-02-29', ['Birth', '1 wk', '2 wk', '3 wk', '4 wk']],
  ['2025-02-28', ['Birth', '3 mo', '6 mo', '9 mo', '12 mo']],
  ['2027-02-28', ['Birth', '1 yr', '2 yr', '3 yr']],
])('an entry on %s gives the ticks %p', (date, expectedLabels) => {
  expect(buildChart([date]).ageTicks.map(({ label }) => label)).toEqual(expectedLabels);
});

test('the curve is interpolated to the end of the axis', () => {
  const { curve, maxAgeDays } = buildChart(['2025-02-28']);

  expect(curve.at(-1)).toMatchObject({
    ageDays: maxAgeDays,
    p50: expect.closeTo(4 + maxAgeDays / 100),
  });
});

test('a single entry without a curve lies inside the value axis', () => {
  expect(buildChart(['2025-02-28'], { curve: [] }).valueDomain).toEqual([9, 9.5]);
});

test('imperial weights are plotted in pounds', () => {
  const chart = buildChart(['2025-02-28'], { unitSystem: 'imperial' });

  expect(chart.points[0].value).toBeCloseTo(20.5);
});
