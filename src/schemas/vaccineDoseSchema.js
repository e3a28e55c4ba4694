import { z } from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from '../utils/validation';

export const MAX_REMIND_DAYS = 14;

const DEFAULT_REMIND_DAYS = 3;

export const createVaccineDoseSchema = (today) =>
  z.object({
    name: createRequiredTextSchema({
      maxLength: 60,
      emptyMessage: 'Enter the name of the vaccine.',
    }),
    due_on: z.string('Choose the date that it’s due.'),
    given_on: z
      .string()
      .refine((date) => date <= today, 'The date can’t be in the future.')
      .nullable(),
    remind_days_before: z.int().min(0).max(MAX_REMIND_DAYS),
    note: createOptionalTextSchema({ maxLength: 500 }),
  });

export const getDoseFormValues = (dose) => ({
  name: dose?.name ?? '',
  due_on: dose?.due_on ?? null,
  given_on: dose?.given_on ?? null,
  remind_days_before: dose?.remind_days_before ?? DEFAULT_REMIND_DAYS,
  note: dose?.note ?? '',
});
