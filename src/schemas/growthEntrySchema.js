import { z } from 'zod';

import { formatDate } from '../utils/dates';
import {
  convertCmToInches,
  convertInchesToCm,
  convertKgToPounds,
  convertPoundsToKg,
  OUNCES_PER_POUND,
} from '../utils/units';

const RANGES = {
  weight: {
    field: 'weight_kg',
    min: 0.5,
    max: 120,
    metric: 'Weight must be between 0.5 and 120 kg.',
    imperial: 'Weight must be between 1 lb 2 oz and 264 lb 8 oz.',
  },
  height: {
    field: 'height_cm',
    min: 30,
    max: 200,
    metric: 'Height must be between 30 and 200 cm.',
    imperial: 'Height must be between 11.9 and 78.7 in.',
  },
};

// The decimal keypad types these in Arabic and Persian locales. Both digit blocks start at a
// multiple of 16, so the remainder of a code point is its value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DECIMAL_SEPARATOR_PATTERN = /[,\u066B]/g;

const normalizeNumberText = (text) =>
  text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => digit.codePointAt(0) % 16)
    .replace(DECIMAL_SEPARATOR_PATTERN, '.')
    .trim();

/** Parses a non-negative decimal, optionally followed by unitPattern. Empty text is null. */
const createNumberSchema = (unitPattern, example) =>
  z
    .string()
    .overwrite(normalizeNumberText)
    .regex(new RegExp(`^((\\d+\\.?\\d*|\\.\\d+)\\s*(${unitPattern})?)?$`, 'i'), {
      error: `Enter a number, such as ${example}.`,
      abort: true,
    })
    .transform((text) => (text === '' ? null : parseFloat(text)));

const metricSchema = z
  .object({
    measured_on: z.string(),
    weight: createNumberSchema('kgs?', '8.2'),
    height: createNumberSchema('cm', '69.5'),
  })
  .transform(({ measured_on, weight, height }) => ({
    measured_on,
    weight_kg: weight,
    height_cm: height,
  }));

const imperialSchema = z
  .object({
    measured_on: z.string(),
    weight: createNumberSchema('lbs?', '7'),
    ounces: createNumberSchema('oz', '8'),
    height: createNumberSchema('in|inches|"', '20.5'),
  })
  .refine(({ weight, ounces }) => !weight || !ounces || Number.isInteger(weight), {
    path: ['weight'],
    error: 'Use whole pounds when you add ounces.',
  })
  .refine(({ weight, ounces }) => !weight || !ounces || ounces < OUNCES_PER_POUND, {
    path: ['ounces'],
    error: 'Ounces must be less than 16.',
  })
  .transform(({ measured_on, weight, ounces, height }) => ({
    measured_on,
    weight_kg:
      weight === null && ounces === null
        ? null
        : convertPoundsToKg({ pounds: weight ?? 0, ounces: ounces ?? 0 }),
    height_cm: height === null ? null : convertInchesToCm(height),
  }));

/** Validates the growth form's text fields and converts them to the API's metric fields. */
export const createGrowthEntrySchema = ({ unitSystem, birthDate, today }) =>
  (unitSystem === 'metric' ? metricSchema : imperialSchema).superRefine((entry, context) => {
    const addIssue = (name, message) => context.addIssue({ code: 'custom', path: [name], message });

    if (entry.weight_kg === null && entry.height_cm === null) {
      addIssue('weight', 'Enter a weight, a height or both.');
    }
    for (const [name, range] of Object.entries(RANGES)) {
      const value = entry[range.field];
      if (value !== null && (value < range.min || value > range.max)) {
        addIssue(name, range[unitSystem]);
      }
    }
    if (entry.measured_on > today) {
      addIssue('measured_on', 'The date can’t be in the future.');
    }
    if (entry.measured_on < birthDate) {
      addIssue('measured_on', `The date can’t be before the birth, ${formatDate(birthDate)}.`);
    }
  });

const convertToFormNumbers = ({ weight_kg, height_cm }, unitSystem) => {
  if (unitSystem === 'metric') {
    return { weight: weight_kg, height: height_cm };
  }
  const { pounds, ounces } = weight_kg ? convertKgToPounds(weight_kg) : {};
  return { weight: pounds, ounces, height: height_cm && convertCmToInches(height_cm) };
};

export const getGrowthFormValues = (entry, unitSystem) => {
  const { weight, ounces, height } = convertToFormNumbers(entry, unitSystem);
  return {
    measured_on: entry.measured_on,
    weight: String(weight ?? ''),
    ounces: String(ounces ?? ''),
    height: String(height ?? ''),
  };
};

/** Omits the unedited fields, whose conversion to imperial units and back would round them. */
export const pickGrowthChanges = (entry, dirtyFields) => ({
  ...(dirtyFields.measured_on && { measured_on: entry.measured_on }),
  ...((dirtyFields.weight || dirtyFields.ounces) && { weight_kg: entry.weight_kg }),
  ...(dirtyFields.height && { height_cm: entry.height_cm }),
});
