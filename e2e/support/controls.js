/** A string `name` must match the whole accessible name. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getSheetButton = (page, name) => getButton(page.getByRole('dialog'), name);

export const getHeading = (page, name) => page.getByRole('heading', { name });

/** A string `name` may match any part of the accessible name. */
export const pressButton = (page, name) => page.getByRole('button', { name }).click();

export const chooseRadio = (page, name) => page.getByRole('radio', { name }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

// A password input has no role, and the stack keeps the previous screen's inputs in the document.
export const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).last().fill(text);

export const chooseMenuOption = async (page, menuName, optionName) => {
  await getButton(page, menuName).click();
  await getSheetButton(page, optionName).click();
};

/** Each step is the name of a button to press, or a function of the page. */
export const runSteps = async (page, steps) => {
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : pressButton(page, step));
  }
};

export const openScreen = async (page, tabName, ...steps) => {
  await openTab(page, tabName);
  await runSteps(page, steps);
};
