import { createPhoneNumber, enterCode, requestPhoneCode } from '../support/accountSteps';
import {
  createAccount,
  createEmail,
  createInvite,
  getSamplePhoto,
  TEST_PASSWORD,
} from '../support/api';
import { captureScreenshot, captureWithText } from '../support/captureScreenshot';
import { chooseDate } from '../support/chooseDate';
import { chooseFiles } from '../support/chooseFiles';
import { fillField, getButton, openScreen, pressButton, runSteps } from '../support/controls';
import { test } from '../support/fixtures';
import { failStorageCalls, holdStorageCalls, holdWriteRequests } from '../support/states';
import { createEmptyFamily, createPopulatedFamily, openDemo } from './accounts';
import { getScreenSteps } from './screens';

const createFillStep = (label, text) => (page) => fillField(page, label, text);
const createPressFirstStep = (name) => (page) => getButton(page, name).first().click();
const fillEmail = (page) => fillField(page, 'Email', createEmail());
const fillPassword = createFillStep('Password', TEST_PASSWORD);
const fillNewPassword = createFillStep('New password', TEST_PASSWORD);
const fillName = createFillStep('Your name', 'Mummy');
const fillCode = createFillStep('6-digit code', '482915');
const fillChildName = createFillStep('Name or nickname', 'Amelia');
const chooseBirthDate = (page) => chooseDate(page, 'Date of birth', '2024-03-14');
const choosePhoto = async (page) =>
  chooseFiles(page, [await getSamplePhoto({ captured_at: '2025-03-22T10:00:00' })]);
const checkFirstUnchecked = (page) =>
  page.getByRole('checkbox', { checked: false }).first().click();
const toggleFirstSwitch = (page) => page.getByRole('switch').first().click();
const openFirstMeasurement = createPressFirstStep(/ kg/);
const openFirstDose = createPressFirstStep(/\. Due\. /);
const requestCodeForNewNumber = (page) => requestPhoneCode(page, createPhoneNumber());

const signUpWithPhone = async (page) => {
  const phone = createPhoneNumber();
  await requestPhoneCode(page, phone);
  await enterCode(page, phone);
};

// The last step of each form sends its request, which never reaches the server.

/** `[screenshot name, ...steps]` */
const SIGNED_OUT_FORMS = [
  ['sign-in', fillEmail, fillPassword, 'Sign in'],
  ['sign-up', 'Create an account', fillName, fillEmail, fillPassword, 'Create account'],
  [
    'phone-number',
    'Use a phone code',
    createFillStep('Mobile number', '07400 123456'),
    'Text me a code',
  ],
  ['phone-code', requestCodeForNewNumber, createFillStep('6-digit code', '4'), fillCode],
  ['phone-display-name', signUpWithPhone, fillName, 'Continue'],
  ['password-forgotten', 'Forgot password?', fillEmail, 'Email me a code'],
  [
    'password-reset',
    'Forgot password?',
    fillEmail,
    'Email me a code',
    fillCode,
    fillNewPassword,
    'Save and sign in',
  ],
];

/** `[screenshot name, screen name, ...steps]`, by the demo member's role. */
const DEMO_FORMS = {
  parent: [
    ['memory-like', 'memory', /^(Unl|L)ike, /],
    [
      'memory-comment',
      'memory',
      createFillStep('Add a comment', 'One for the wall.'),
      'Send comment',
    ],
    ['memory-comment-delete', 'memory', 'Delete comment by Grandma', /^Delete comment$/],
    ['memory-delete', 'memory', 'More options', 'Delete memory', /^Delete$/],
    ['edit-memory', 'edit-memory', createFillStep('Story', 'Six steps, in fact.'), 'Save changes'],
    ['album-new', 'albums', 'New album', createFillStep('Album name', 'Bath time'), 'Create album'],
    [
      'album-rename',
      'album',
      'Album options',
      'Rename',
      createFillStep('Album name', 'Outings'),
      'Save',
    ],
    ['album-delete', 'album', 'Album options', 'Delete album', /^Delete$/],
    ['album-cover', 'album-cover', checkFirstUnchecked, 'Use as cover'],
    ['album-memories', 'album-memories', checkFirstUnchecked, 'Save album'],
    [
      'record-answer',
      'record-answer',
      createFillStep('Your answer', 'Quiet, and very warm.'),
      'Save answer',
    ],
    ['record-answer-delete', 'record-answer', 'More options', 'Delete answer', /^Delete$/],
    ['growth-form', 'growth', 'Add a measurement', createFillStep('Weight', '10.2'), 'Save'],
    ['growth-delete', 'growth', openFirstMeasurement, 'Delete measurement', /^Delete$/],
    [
      'vaccinations-form',
      'vaccinations',
      'Add a dose',
      createFillStep('Vaccine', 'Flu'),
      (page) => chooseDate(page, 'Due on', '2030-10-01'),
      'Save',
    ],
    ['vaccinations-mark-given', 'vaccinations', 'Mark as given', 'Save'],
    ['vaccinations-delete', 'vaccinations', openFirstDose, 'Delete', 'Delete dose'],
    ['vaccine-schedule', 'vaccine-schedule', /^Add \d+ dose/],
    ['family-can-add', 'family', toggleFirstSwitch],
    ['family-remove', 'family', 'Remove Grandma', 'Remove from album'],
    ['family-leave', 'family', 'Leave this album', /^Leave$/],
    ['invite', 'invite', 'Create and share invite'],
    [
      'child-add',
      'child-add',
      fillChildName,
      'Continue',
      chooseBirthDate,
      'Continue',
      (page) => page.getByRole('radio', { name: 'Girl' }).click(),
      'Continue',
      'Start the album',
    ],
    ['child-edit', 'child-edit', fillChildName, 'Save'],
    ['child-edit-photo', 'child-edit', 'Change photo', choosePhoto],
    [
      'child-delete',
      'child-delete',
      createFillStep('Type “Mia” to confirm', 'Mia'),
      'Delete for good',
    ],
    ['export', 'export', 'Download album'],
    ['export-link', 'export', 'Download on a computer instead', 'Copy link'],
    ['settings', 'settings', toggleFirstSwitch],
    ['profile', 'profile', fillName, 'Save'],
    ['change-email', 'change-email', fillEmail, fillPassword, 'Save'],
    [
      'change-password',
      'change-password',
      createFillStep('Current password', 'dandelion'),
      fillNewPassword,
      'Save',
    ],
    ['delete-account', 'delete-account', 'Delete my account', 'Delete for good'],
  ],
  follower: [
    [
      'memory-follower-comment',
      'memory',
      createFillStep('Add a comment', 'May I have a copy?'),
      'Send comment',
    ],
    [
      'edit-memory-follower',
      'edit-memory',
      createFillStep('Story', 'Six steps, in fact.'),
      'Save changes',
    ],
    ['following-unfollow', 'following', 'Unfollow Mia', 'Stop following'],
  ],
};

/** `[screenshot name, screen name, ...steps]`, for records that the demo family does not have. */
const POPULATED_FAMILY_FORMS = [
  ['recently-deleted-restore', 'recently-deleted', 'Restore'],
  ['recently-deleted-erase', 'recently-deleted', 'Erase', 'Erase for good'],
  ['family-revoke-invite', 'family', 'Family · until', 'Revoke invite', /^Revoke$/],
  ['confirm-email', 'settings', 'Confirm email', 'Email me a code'],
  [
    'confirm-email-code',
    'settings',
    'Confirm email',
    'Email me a code',
    createFillStep('6-digit code', '4'),
    fillCode,
  ],
];

/** `[screenshot name, ...steps]` */
const INVITE_FORMS = [
  ['accept-invite', 'Accept'],
  ['accept-invite-decline', 'Decline', 'Decline invite'],
];

const captureSaveStates = async (page, name, steps) => {
  await runSteps(page, steps.slice(0, -1));
  const { waitForRequest, failRequests } = await holdWriteRequests(page);
  await runSteps(page, steps.slice(-1));
  await waitForRequest();
  await captureScreenshot(page, `${name}-saving`);

  await failRequests();
  await captureWithText(page, 'server is having trouble', `${name}-saving-error`);
};

SIGNED_OUT_FORMS.forEach(([name, ...steps]) => {
  test(`${name} while saving, then after a failure`, async ({ openApp }) => {
    await captureSaveStates(await openApp(), name, steps);
  });
});

Object.entries(DEMO_FORMS).forEach(([role, forms]) => {
  forms.forEach(([name, screenName, ...steps]) => {
    test(`${name} while saving, then after a failure`, async ({ openApp }) => {
      const page = await openDemo(openApp, role);
      await openScreen(page, ...getScreenSteps(screenName));
      await captureSaveStates(page, name, steps);
    });
  });
});

POPULATED_FAMILY_FORMS.forEach(([name, screenName, ...steps]) => {
  test(`${name} while saving, then after a failure`, async ({ openApp }) => {
    const { parent } = await createPopulatedFamily();
    const page = await openApp(parent);
    await openScreen(page, ...getScreenSteps(screenName));
    await captureSaveStates(page, name, steps);
  });
});

INVITE_FORMS.forEach(([name, ...steps]) => {
  test(`${name} while saving, then after a failure`, async ({ openApp }) => {
    const { parent, child } = await createEmptyFamily();
    const { code } = await createInvite(parent, child);
    const page = await openApp(await createAccount('Alex'), { path: `/invite/${code}` });
    await captureSaveStates(page, name, steps);
  });
});

// A new memory is saved on the phone. Saving it for a second child copies its files.
['add-memory', 'import'].forEach((name) => {
  test(`${name} while its files are prepared`, async ({ openApp }) => {
    const page = await openDemo(openApp, 'parent');
    await openScreen(page, ...getScreenSteps(name));
    await page.evaluate(holdStorageCalls, ['Cache', 'put']);
    await choosePhoto(page);
    await captureWithText(page, 'Getting them ready', `${name}-preparing`);
  });

  test(`${name} while saving, then after a failure`, async ({ openApp }) => {
    const page = await openDemo(openApp, 'parent');
    await holdWriteRequests(page);
    await openScreen(
      page,
      ...getScreenSteps(name),
      choosePhoto,
      /^Save to /,
      checkFirstUnchecked,
      'Done',
    );
    await page.evaluate(holdStorageCalls, ['Cache', 'put']);
    await pressButton(page, 'Save and share');
    await captureScreenshot(page, `${name}-saving`);

    await failStorageCalls(page);
    await captureWithText(page, 'couldn’t be saved on your phone', `${name}-saving-error`);
  });
});
