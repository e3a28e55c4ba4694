import { MAX_ITEMS_PER_MEMORY } from '../constants/media';
import { splitIntoChunks } from '../utils/arrays';

/** @returns {string[]} the distinct capture dates of `items`, newest first */
export const listCaptureDates = (items) =>
  [...new Set(items.map((item) => item.capturedOn).filter(Boolean))].sort().reverse();

/**
 * Groups the items that have a capture date into one memory per day, or several for a day that
 * exceeds MAX_ITEMS_PER_MEMORY.
 * @returns {{ date: string, items: object[] }[]} newest first
 */
export const groupItemsByDay = (items) =>
  listCaptureDates(items).flatMap((date) => {
    const dayItems = items.filter((item) => item.capturedOn === date);
    return splitIntoChunks(dayItems, MAX_ITEMS_PER_MEMORY).map((chunk) => ({ date, items: chunk }));
  });

/** As `groupItemsByDay`, after one group with a null date for the items that have none. */
export const listReviewGroups = (items) => {
  const undatedItems = items.filter((item) => !item.capturedOn);
  const undatedGroups = undatedItems.length > 0 ? [{ date: null, items: undatedItems }] : [];
  return [...undatedGroups, ...groupItemsByDay(items)];
};
