import { z } from 'zod';

import { createOptionalTextSchema } from '../utils/validation';

export const MAX_ANSWER_LENGTH = 2000;

export const recordAnswerSchema = z
  .object({
    text: createOptionalTextSchema({ maxLength: MAX_ANSWER_LENGTH }),
    answeredOn: z.string().nullable(),
    photo: z.object({}).nullable(),
  })
  .refine(({ text, answeredOn, photo }) => Boolean(text || answeredOn || photo), {
    path: ['text'],
    error: 'Write a few words, or add a date or a photo.',
  });
