import { createGrowthEntrySchema } from '../../src/schemas/growthEntrySchema';

const parseForm = (unitSystem, values) =>
  createGrowthEntrySchema({ unitSystem, birthDate: '2024-02-29', today: '2025-03-28' }).safeParse({
    measured_on: '2025-03-28',
    weight: '',
    ounces: '',
    height: '',
    ...values,
  });

const getFieldMessages = ({ error }) =>
  Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));

test.each(['8.2', '8,2', ' 8.2 ', '8.20', '08.2', '8.2kg', '8,2\u00a0KG', '８．２', '٨٫٢', '۸٫۲'])(
  'weight %p is 8.2 kg',
  (weight) => {
    expect(parseForm('metric', { weight }).data).toEqual({
      measured_on: '2025-03-28',
      weight_kg: 8.2,
      height_cm: null,
    });
  },
);

test.each(['eight', '8.2.1', '8 2', '-8', '1e1', '18 lb', '.'])(
  'weight %p is refused',
  (weight) => {
    expect(getFieldMessages(parseForm('metric', { weight }))).toEqual({
      weight: 'Enter a number, such as 8.2.',
    });
  },
);

test.each([
  { weight: '0.5' },
  { weight: '120' },
  { height: '30' },
  { height: '200' },
  { weight: '3', measured_on: '2024-02-29' },
])('the bound %p is accepted', (values) => {
  expect(parseForm('metric', values).success).toBe(true);
});

test.each([
  [{ weight: '0.49' }, { weight: 'Weight must be between 0.5 and 120 kg.' }],
  [{ weight: '150' }, { weight: 'Weight must be between 0.5 and 120 kg.' }],
  [{ height: '0' }, { height: 'Height must be between 30 and 200 cm.' }],
  [{ height: '200.1' }, { height: 'Height must be between 30 and 200 cm.' }],
  [{ weight: '  ' }, { weight: 'Enter a weight, a height or both.' }],
  [{ weight: '8', measured_on: '2025-03-29' }, { measured_on: 'The date can’t be in the future.' }],
  [
    { weight: '8', measured_on: '2024-02-28' },
    { measured_on: 'The date can’t be before the birth, 29 February 2024.' },
  ],
])('metric %p is refused with %p', (values, expectedMessages) => {
  expect(getFieldMessages(parseForm('metric', values))).toEqual(expectedMessages);
});

test.each([{ weight: '7', ounces: '8' }, { weight: '7,5' }, { ounces: '120' }])(
  'imperial %p is 3.402 kg',
  (values) => {
    expect(parseForm('imperial', values).data.weight_kg).toBe(3.402);
  },
);

test.each([
  [{ weight: '7', ounces: '16' }, { ounces: 'Ounces must be less than 16.' }],
  [{ weight: '7.5', ounces: '8' }, { weight: 'Use whole pounds when you add ounces.' }],
  [{ weight: 'seven', ounces: '8' }, { weight: 'Enter a number, such as 7.' }],
  [{ weight: '1', ounces: '1' }, { weight: 'Weight must be between 1 lb 2 oz and 264 lb 8 oz.' }],
  [{ height: '80' }, { height: 'Height must be between 11.9 and 78.7 in.' }],
])('imperial %p is refused with %p', (values, expectedMessages) => {
  expect(getFieldMessages(parseForm('imperial', values))).toEqual(expectedMessages);
});
