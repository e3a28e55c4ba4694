import { pressButton } from './controls';

/** Presses the button that opens the camera or the library, and picks `files` there. */
export const chooseFiles = async (page, files, buttonName = 'Choose from library') => {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooserEvent).setFiles(files);
};
