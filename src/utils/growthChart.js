import { countDaysBetween, DAYS_PER_WEEK, MONTHS_PER_YEAR } from './dates';

const DAYS_PER_MONTH = 30.4375;
const MAX_AGE_INTERVAL_COUNT = 4;
const MAX_VALUE_INTERVAL_COUNT = 10;
const MIN_AXIS_DAYS = 28;
const AXIS_PADDING_FACTOR = 1.08;
const VALUE_STEPS = [0.5, 1, 2, 5, 10, 20, 50];
const PERCENTILE_KEYS = ['p3', 'p15', 'p50', 'p85', 'p97'];

const createAgeSteps = (unit, unitDays, unitCounts) =>
  unitCounts.map((unitCount) => ({ unit, unitCount, days: unitCount * unitDays }));

const AGE_STEPS = [
  ...createAgeSteps('wk', DAYS_PER_WEEK, [1, 2]),
  ...createAgeSteps('mo', DAYS_PER_MONTH, [1, 2, 3, 6]),
  ...createAgeSteps('yr', MONTHS_PER_YEAR * DAYS_PER_MONTH, [1, 2, 4, 10, 50]),
];

const buildAgeTicks = (maxAgeDays) => {
  const countIntervals = ({ days }) => Math.floor(maxAgeDays / days);
  const step = AGE_STEPS.find((ageStep) => countIntervals(ageStep) <= MAX_AGE_INTERVAL_COUNT);
  return Array.from({ length: countIntervals(step) + 1 }, (_, index) => ({
    ageDays: index * step.days,
    label: index === 0 ? 'Birth' : `${index * step.unitCount} ${step.unit}`,
  }));
};

const buildCurvePoint = (ageDays, getValue) => ({
  ageDays,
  ...Object.fromEntries(PERCENTILE_KEYS.map((key) => [key, getValue(key)])),
});

/** Cuts the curve at maxAgeDays, interpolating its last point so that it reaches the edge. */
const clipCurve = (curve, maxAgeDays) => {
  const visibleCurve = curve.filter(({ ageDays }) => ageDays <= maxAgeDays);
  const previousPoint = visibleCurve.at(-1);
  const nextPoint = curve[visibleCurve.length];
  if (!previousPoint || !nextPoint) {
    return visibleCurve;
  }

  const fraction =
    (maxAgeDays - previousPoint.ageDays) / (nextPoint.ageDays - previousPoint.ageDays);
  const interpolateValue = (key) =>
    previousPoint[key] + fraction * (nextPoint[key] - previousPoint[key]);
  return [...visibleCurve, buildCurvePoint(maxAgeDays, interpolateValue)];
};

const buildValueDomain = (values) => {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const step = VALUE_STEPS.find((valueStep) => max - min <= valueStep * MAX_VALUE_INTERVAL_COUNT);
  return [(Math.ceil(min / step) - 1) * step, (Math.floor(max / step) + 1) * step];
};

/**
 * Converts entries (newest first) and a percentile curve to the chart's coordinates: days since
 * birth on the x axis, and the user's unit on the y axis.
 */
export const buildGrowthChart = ({ entries, curve, indicator, unitSystem, birthDate }) => {
  const axisUnit = indicator.axisUnits[unitSystem];
  const points = entries
    .map((entry) => ({
      ageDays: countDaysBetween(birthDate, entry.measured_on),
      value: entry[indicator.field] / axisUnit,
    }))
    .reverse();
  // The curve of a preterm baby starts at the due date, and the axis extends far enough to show it.
  const minAxisDays = (curve[0]?.age_days ?? 0) + MIN_AXIS_DAYS;
  const maxAgeDays = Math.max(points.at(-1).ageDays, minAxisDays) * AXIS_PADDING_FACTOR;
  const visibleCurve = clipCurve(
    curve.map((point) => buildCurvePoint(point.age_days, (key) => point[key] / axisUnit)),
    maxAgeDays,
  );

  return {
    points,
    curve: visibleCurve,
    maxAgeDays,
    ageTicks: buildAgeTicks(maxAgeDays),
    valueDomain: buildValueDomain([
      ...points.map(({ value }) => value),
      ...visibleCurve.flatMap(({ p3, p97 }) => [p3, p97]),
    ]),
  };
};
