import { z } from 'zod';

import { formatCount } from './counts';

/** Counts as the server does. `String.length` counts UTF-16 units, so an emoji would count twice. */
export const countCodePoints = (text) => [...text].length;

/** A zod schema for trimmed text of at most `maxLength` code points. Whitespace alone parses to ''. */
export const createOptionalTextSchema = ({ maxLength }) =>
  z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Use ${formatCount(maxLength, 'character')} or fewer.`,
    );

/** As `createOptionalTextSchema`, but empty text fails with `emptyMessage`. */
export const createRequiredTextSchema = ({ maxLength, emptyMessage }) =>
  createOptionalTextSchema({ maxLength }).refine((text) => text !== '', emptyMessage);
