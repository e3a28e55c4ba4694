/** Presses the button that opens the camera or the library, and picks `files` there. */
export const chooseFiles = async (page, files, buttonName = 'Choose from library') => {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooserEvent).setFiles(files);
};

/** @param {'camera' | 'library' | 'save'} name */
export const denyMediaPermission = (page, name) =>
  page.evaluate((key) => localStorage.setItem(key, 'denied'), `dandle.dev.permission.${name}`);
