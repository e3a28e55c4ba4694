export const buildGrowthEntry = (overrides) => ({
  id: 'entry-1',
  child_id: 'child-1',
  measured_on: '2025-03-14',
  height_cm: 75,
  weight_kg: 9.3,
  height_percentile: 64.9,
  weight_percentile: 62.4,
  ...overrides,
});

const buildCurvePoint = (ageDays, median) => ({
  age_days: ageDays,
  p3: median - 2,
  p15: median - 1,
  p50: median,
  p85: median + 1,
  p97: median + 2,
});

export const buildGrowthCurves = (overrides) => ({
  correction_days: 0,
  height_cm: [buildCurvePoint(0, 50), buildCurvePoint(1000, 100)],
  weight_kg: [buildCurvePoint(0, 4), buildCurvePoint(1000, 14)],
  ...overrides,
});

export const buildVaccineDose = (overrides) => ({
  id: 'dose-1',
  child_id: 'child-1',
  name: 'MMRV, dose 1',
  due_on: '2025-03-29',
  given_on: null,
  remind_days_before: 1,
  note: null,
  status: 'due',
  ...overrides,
});

export const buildPendingDose = (overrides) =>
  buildVaccineDose({ child_name: 'Mia', ...overrides });
