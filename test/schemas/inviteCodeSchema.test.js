import { inviteCodeSchema } from '../../src/schemas/inviteCodeSchema';
import { buildInviteShareContent } from '../../src/utils/invites';
import { buildChild } from '../support/builders/accounts';
import { buildInvite } from '../support/builders/sharing';

test.each([
  ['K7M29QX0', 'K7M29QX0'],
  [' k7m2 9qx0\n', 'K7M29QX0'],
  ['K7M2-9QXO', 'K7M29QX0'],
  ['K7M2–9QXo', 'K7M29QX0'],
  ['IiLl2345', '11112345'],
  ['https://dandle.test/invite/K7M29QX0?utm_source=chat', 'K7M29QX0'],
  ['dandle://invite/k7m2-9qx0', 'K7M29QX0'],
  ['K7M2-9QX0. ', 'K7M29QX0'],
  ['Code: K7M29QX0', 'K7M29QX0'],
  ['Or enter the code K7M2-9QX0 in the app.', 'K7M29QX0'],
  ['Use this code tomorrow: https://dandle.test/invite/K7M29QX0', 'K7M29QX0'],
  [buildInviteShareContent(buildInvite(), buildChild()).message, 'K7M29QX0'],
])('reads %j as %s', (text, expectedCode) => {
  expect(inviteCodeSchema.parse({ code: text })).toEqual({ code: expectedCode });
});

test.each([
  ['  ', 'Enter the code from your invite.'],
  ['K7M29QX', 'An invite code has 8 letters and numbers.'],
  ['K7M29QXU', 'One of these characters is never in a code. Please check them.'],
])('refuses %j and names the cause', (text, expectedMessage) => {
  expect(inviteCodeSchema.safeParse({ code: text }).error.issues[0].message).toBe(expectedMessage);
});
