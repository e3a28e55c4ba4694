// The steps that fill in each form. The last step of a form sends its request.

import { createPhoneNumber, enterCode, requestPhoneCode } from '../support/accountSteps';
import { createEmail, getSamplePhoto, TEST_PASSWORD } from '../support/api';
import { chooseDate } from '../support/chooseDate';
import { chooseFiles } from '../support/chooseFiles';
import { fillField, getButton } from '../support/controls';

const createFillStep = (label, text) => (page) => fillField(page, label, text);
const createPressFirstStep = (name) => (page) => getButton(page, name).first().click();
const fillEmail = (page) => fillField(page, 'Email', createEmail());
const fillPassword = createFillStep('Password', TEST_PASSWORD);
const fillNewPassword = createFillStep('New password', TEST_PASSWORD);
const fillName = createFillStep('Your name', 'Mummy');
const fillCode = createFillStep('6-digit code', '482915');
const waitForCodeField = (page) => page.getByLabel('6-digit code').waitFor({ state: 'attached' });
const fillChildName = createFillStep('Name or nickname', 'Amelia');
const chooseBirthDate = (page) => chooseDate(page, 'Date of birth', '2024-03-14');
export const choosePhoto = async (page) =>
  chooseFiles(page, [await getSamplePhoto({ captured_at: '2025-03-22T10:00:00' })]);
export const checkFirstUnchecked = (page) =>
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

/** `[screenshot name, ...steps]` */
export const SIGNED_OUT_FORMS = [
  ['sign-in', fillEmail, fillPassword, 'Sign in'],
  ['sign-up', 'Create an account', fillName, fillEmail, fillPassword, 'Create account'],
  [
    'phone-number',
    'Use a phone code',
    createFillStep('Mobile number', '07400 123456'),
    'Text me a code',
  ],
  ['phone-code', requestCodeForNewNumber, waitForCodeField, fillCode],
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
export const DEMO_FORMS = {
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
export const POPULATED_FAMILY_FORMS = [
  ['recently-deleted-restore', 'recently-deleted', 'Restore'],
  ['recently-deleted-erase', 'recently-deleted', 'Erase', 'Erase for good'],
  ['family-revoke-invite', 'family', 'Family · until', 'Revoke invite', /^Revoke$/],
  ['confirm-email', 'settings', 'Confirm email', 'Email me a code'],
  [
    'confirm-email-code',
    'settings',
    'Confirm email',
    'Email me a code',
    waitForCodeField,
    fillCode,
  ],
];

/** `[screenshot name, ...steps]` */
export const INVITE_FORMS = [
  ['accept-invite', 'Accept'],
  ['accept-invite-decline', 'Decline', 'Decline invite'],
];

const ADD_EMAIL_STEPS = ['Settings', 'Add an email', fillEmail, fillPassword, 'Text me a code'];

/** `[screenshot name, ...steps]` */
export const PHONE_ACCOUNT_FORMS = [
  ['add-email', ...ADD_EMAIL_STEPS],
  ['add-email-code', ...ADD_EMAIL_STEPS, waitForCodeField, fillCode],
];
