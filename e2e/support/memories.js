import { getButton } from './controls';

export const getTiles = (page) => getButton(page, /^(Photo|Video|Note), /);

/** The sticky copy of a month header covers the one in the list. */
export const openMonthPicker = (page) =>
  page.getByTestId('sticky-month-header').getByLabel('jump to another month').click();
