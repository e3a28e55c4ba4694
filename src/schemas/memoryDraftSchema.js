import { z } from 'zod';

import { ERROR_MESSAGES } from '../constants/errorMessages';
import { MAX_STORY_LENGTH } from '../constants/media';
import { createOptionalTextSchema } from '../utils/validation';

const memoryDraftSchema = z
  .object({
    type: z.enum(['photo', 'video', 'note']),
    story: createOptionalTextSchema({ maxLength: MAX_STORY_LENGTH }),
    items: z.array(z.object({ capturedOn: z.string().nullish() })),
    isSplitByDay: z.boolean().optional(),
  })
  .refine(({ type, story }) => type !== 'note' || story !== '', {
    path: ['story'],
    error: 'Write a few words for this note.',
  })
  .refine(({ type, items }) => type === 'note' || items.length > 0, {
    path: ['items'],
    error: ERROR_MESSAGES.last_media_item,
  })
  .refine(({ isSplitByDay, items }) => !isSplitByDay || items.every((item) => item.capturedOn), {
    path: ['items'],
    error: 'Choose a date for the ones that have none.',
  });

/** @returns {{ story?: string, items?: string }} a message for each invalid field */
export const getDraftErrors = (draft) =>
  Object.fromEntries(
    (memoryDraftSchema.safeParse(draft).error?.issues ?? []).map(({ path, message }) => [
      path[0],
      message,
    ]),
  );
