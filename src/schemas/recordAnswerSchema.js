import { z } from 'zod';

import { optionalText } from '../utils/validation';

export const MAX_ANSWER_LENGTH = 2000;

export const recordAnswerSchema = z
  .object({
    text: optionalText({ max: MAX_ANSWER_LENGTH }),
    answeredOn: z.string().nullable(),
    photo: z.object({}).nullable(),
  })
  .refine(({ text, answeredOn, photo }) => Boolean(text || answeredOn || photo), {
    path: ['text'],
    message: 'Write a few words, or add a date or a photo.',
  });
