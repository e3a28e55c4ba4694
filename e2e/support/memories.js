export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const getTiles = (page) => getButton(page, /^(Photo|Video|Note), /);

export const getSheetButton = (page, name) => getButton(page.getByRole('dialog'), name);

/** The sticky copy of a month header covers the one in the list. */
export const openMonthPicker = (page) =>
  page.getByTestId('sticky-month-header').getByLabel('jump to another month').click();

export const openAlbumsTab = (page) => page.getByRole('tab', { name: 'Albums' }).click();

export const openRecentlyDeleted = async (page) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Recently deleted/).click();
};

export const chooseMenuOption = async (page, menuName, optionName) => {
  await getButton(page, menuName).click();
  await getSheetButton(page, optionName).click();
};
