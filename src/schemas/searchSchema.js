import { z } from 'zod';

import { addCalendarYears } from '../utils/dates';
import { createOptionalTextSchema } from '../utils/validation';

const MAX_RANGE_YEARS = 20;
const MAX_SEARCH_TEXT_LENGTH = 200;

const getDateBounds = ({ dateMode, date, startDate, endDate }) =>
  ({
    any: {},
    day: { from: date, to: date },
    range: { from: startDate ?? undefined, to: endDate ?? undefined },
  })[dateMode];

// A range without a start has nothing to compare.
const createRangeCheck = (isValidRange) => (values) => {
  const { from, to = values.today } = getDateBounds(values);
  return !from || isValidRange(from, to);
};

/** Parses the search form into the query parameters of GET /memories. */
export const searchSchema = z
  .object({
    text: createOptionalTextSchema({ maxLength: MAX_SEARCH_TEXT_LENGTH }),
    childIds: z.array(z.string()),
    albumId: z.string().nullable(),
    dateMode: z.enum(['any', 'day', 'range']),
    today: z.iso.date(),
    date: z.iso.date(),
    startDate: z.iso.date().nullable(),
    endDate: z.iso.date().nullable(),
  })
  .refine(
    createRangeCheck((from, to) => from <= to),
    { path: ['endDate'], error: 'The start date is after the end date.' },
  )
  .refine(
    createRangeCheck((from, to) => to <= addCalendarYears(from, MAX_RANGE_YEARS)),
    { path: ['endDate'], error: `Choose a range of ${MAX_RANGE_YEARS} years or less.` },
  )
  .transform((values) => ({
    child_id: values.childIds,
    album_id: values.albumId ?? undefined,
    search_text: values.text || undefined,
    ...getDateBounds(values),
  }));
