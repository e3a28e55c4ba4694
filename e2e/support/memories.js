import { getButton } from './controls';

export const getTiles = (page) => getButton(page, /^(Photo|Video|Note), /);

/** The sticky copy of a month header covers the one in the list. */
export const openMonthPicker = (page) =>
  page.getByTestId('sticky-month-header').getByLabel('jump to another month').click();

/** Matches a day of the calendar, or a month of the month picker, that has memories. */
export const NONEMPTY_PERIOD_NAME = /, [1-9]\d* memor/;

export const openFirstPhoto = (page) =>
  getButton(page, /^Photo, /)
    .first()
    .click();

export const openFirstVideo = (page) =>
  getButton(page, /^Video, /)
    .first()
    .click();
