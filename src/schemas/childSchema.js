import { z } from 'zod';

import { createRequiredTextSchema } from '../utils/validation';

export const childSchema = z
  .object({
    name: createRequiredTextSchema({ maxLength: 40, emptyMessage: 'Enter a name or a nickname.' }),
    isBorn: z.boolean(),
    birthDate: z.string().nullable(),
    dueDate: z.string().nullable(),
    sex: z.enum(['girl', 'boy', 'unspecified']),
  })
  .refine(({ isBorn, birthDate }) => !isBorn || birthDate !== null, {
    path: ['birthDate'],
    error: 'Choose the date of birth.',
  })
  .refine(({ isBorn, dueDate }) => isBorn || dueDate !== null, {
    path: ['dueDate'],
    error: 'Choose the due date.',
  })
  .transform(({ name, isBorn, birthDate, dueDate, sex }) => ({
    name,
    birth_date: isBorn ? birthDate : null,
    due_date: dueDate,
    sex,
  }));

export const NEW_CHILD_VALUES = {
  name: '',
  isBorn: true,
  birthDate: null,
  dueDate: null,
  sex: 'unspecified',
};

export const getChildFormValues = (child) => ({
  name: child.name,
  isBorn: child.birth_date !== null,
  birthDate: child.birth_date,
  dueDate: child.due_date,
  sex: child.sex,
});
