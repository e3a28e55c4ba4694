// The server stores grams and hundredths of a centimetre. Both are finer than the imperial
// precision here, so an imperial value converts back to the value that was typed.
export const KG_PER_POUND = 0.45359237;
export const CM_PER_INCH = 2.54;
export const OUNCES_PER_POUND = 16;

const roundToDecimals = (value, decimalCount) => Number(value.toFixed(decimalCount));

export const convertPoundsToKg = ({ pounds, ounces }) =>
  roundToDecimals((pounds + ounces / OUNCES_PER_POUND) * KG_PER_POUND, 3);

export const convertKgToPounds = (weightKg) => {
  const totalOunces = roundToDecimals((weightKg / KG_PER_POUND) * OUNCES_PER_POUND, 1);
  return {
    pounds: Math.floor(totalOunces / OUNCES_PER_POUND),
    ounces: roundToDecimals(totalOunces % OUNCES_PER_POUND, 1),
  };
};

export const convertInchesToCm = (inches) => roundToDecimals(inches * CM_PER_INCH, 2);

export const convertCmToInches = (heightCm) => roundToDecimals(heightCm / CM_PER_INCH, 2);

/** Returns [{ amount: 7, unit: 'lb' }, { amount: 8, unit: 'oz' }], without zero amounts. */
export const getWeightParts = (weightKg, unitSystem) => {
  if (unitSystem === 'metric') {
    return [{ amount: roundToDecimals(weightKg, 3), unit: 'kg' }];
  }
  const { pounds, ounces } = convertKgToPounds(weightKg);
  const poundPart = { amount: pounds, unit: 'lb' };
  const ouncePart = { amount: ounces, unit: 'oz' };
  if (pounds === 0) {
    return [ouncePart];
  }
  return ounces === 0 ? [poundPart] : [poundPart, ouncePart];
};

export const getHeightParts = (heightCm, unitSystem) =>
  unitSystem === 'metric'
    ? [{ amount: roundToDecimals(heightCm, 2), unit: 'cm' }]
    : [{ amount: convertCmToInches(heightCm), unit: 'in' }];

export const formatParts = (parts) =>
  parts.map(({ amount, unit }) => `${amount} ${unit}`).join(' ');
