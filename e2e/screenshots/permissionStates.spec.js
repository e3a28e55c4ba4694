import { captureScreenshot } from '../support/captureScreenshot';
import { getButton, openScreen } from '../support/controls';
import { test } from '../support/fixtures';
import { presetPermission } from '../support/states';
import { openDemo } from './accounts';
import { getScreenSteps } from './screens';

/** `[permission name, role, screen name, ...further steps]` */
const DENIALS = [
  ['camera', 'parent', 'add-memory', 'Take a photo'],
  ['camera', 'follower', 'add-memory', 'Take a photo'],
  ['camera', 'parent', 'edit-memory', 'Add more', 'Take a photo'],
  ['camera', 'parent', 'child-edit', 'Change photo', 'Take a photo'],
  ['library', 'parent', 'add-memory', 'Choose from library'],
  ['library', 'parent', 'import', 'Choose from library'],
  ['library', 'follower', 'import', 'Choose from library'],
  ['library', 'parent', 'record-answer', 'Change photo', 'Choose from library'],
  ['save', 'parent', 'memory-viewer', 'Save to phone'],
  ['save', 'follower', 'memory', 'More options', /^Save/],
  ['notifications', 'parent', 'inbox'],
  ['notifications', 'follower', 'inbox'],
  ['notifications', 'parent', 'settings'],
  ['notifications', 'follower', 'settings'],
  ['notifications', 'parent', 'vaccinations'],
];

DENIALS.forEach(([permissionName, role, screenName, ...steps]) => {
  test(`${screenName} as a ${role} with the ${permissionName} permission denied`, async ({
    openApp,
  }) => {
    const page = await openDemo(openApp, role, {
      beforeLoad: presetPermission(permissionName, 'denied'),
    });
    await openScreen(page, ...getScreenSteps(screenName), ...steps);
    await getButton(page, 'Open Settings').scrollIntoViewIfNeeded();
    await captureScreenshot(page, `${screenName}-${role}-${permissionName}-denied`);
  });
});
