import { z } from 'zod';

import { formatCount } from './counts';

/** Counts as the server does. `String.length` counts UTF-16 units, so an emoji would count twice. */
export const countCodePoints = (text) => [...text].length;

/** A zod schema for trimmed text of at most `max` code points. Whitespace alone parses to ''. */
export const optionalText = ({ max }) =>
  z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= max,
      `Use ${formatCount(max, 'character')} or fewer.`,
    );

/** As `optionalText`, but empty text fails with `emptyMessage`. */
export const requiredText = ({ max, emptyMessage }) =>
  optionalText({ max }).refine((text) => text !== '', emptyMessage);
