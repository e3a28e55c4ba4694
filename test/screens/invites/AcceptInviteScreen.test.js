import { screen, waitFor } from '@testing-library/react-native';

import AcceptInviteScreen from '../../../src/screens/invites/AcceptInviteScreen';
import { useSelectedChildStore } from '../../../src/stores/selectedChildStore';
import { apiMock } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildInvitePreview } from '../../support/builders/sharing';
import { createFakeDevice } from '../../support/fakes';
import { createNotificationFakes } from '../../support/fakes/notifications';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen, waitUntilClosed } from '../../support/renderScreen';

const INVITE_PATH = '/invites/K7M29QX0';
const INVITE_TITLE = 'Sam invited you to follow Leo';

const renderInvite = (options) =>
  renderScreen(AcceptInviteScreen, { params: { code: 'K7M29QX0' }, ...options });

beforeEach(() => {
  apiMock.onGet(INVITE_PATH).reply(200, buildInvitePreview());
  apiMock.onPost(`${INVITE_PATH}/accept`).reply(200, buildChild({ id: 'child-2', role: 'family' }));
});

test('a typed code opens its invite', async () => {
  await renderScreen(AcceptInviteScreen);

  await fillField('Invite code', 'k7m2-9qxo');
  await pressButton('Continue');

  expect(await screen.findByText(INVITE_TITLE)).toBeOnTheScreen();
});

test('a short code shows its error under the field', async () => {
  await renderScreen(AcceptInviteScreen);

  await fillField('Invite code', 'K7M2');
  await pressButton('Continue');

  expect(await screen.findByText('An invite code has 8 letters and numbers.')).toBeOnTheScreen();
});

test('a mistyped code stays in the field to be corrected', async () => {
  apiMock.onGet('/invites/K7M29QX8').reply(410, { code: 'invite_invalid' });
  await renderScreen(AcceptInviteScreen);
  await fillField('Invite code', 'k7m29qx8');
  await pressButton('Continue');

  await pressButton('Enter another code');

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M2-9QX8');
});

test('accepting selects the child and opens Home', async () => {
  const { onNavigate } = await renderInvite();

  await pressButton('Accept');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Main', { screen: 'Home' }));
  expect(useSelectedChildStore.getState().childId).toBe('child-2');
});

test('accepting asks for the notification permission', async () => {
  const device = createFakeDevice(createNotificationFakes({ permissionStatus: 'undetermined' }));
  await renderInvite({ device });

  await pressButton('Accept');

  await waitFor(() => expect(device.notifications.getPermissionStatus()).resolves.toBe('granted'));
});

test('a confirmed decline closes the screen', async () => {
  apiMock.onPost(`${INVITE_PATH}/decline`).reply(204);
  await renderInvite();

  await pressButton('Decline');
  await pressButton('Decline invite');

  await waitUntilClosed();
});

test.each([
  [410, 'invite_invalid', 'This invite is no longer valid'],
  [409, 'already_member', 'You’re already a member'],
  [429, 'rate_limited', /That’s a lot of tries/],
])('explains %d %s', async (status, code, expectedText) => {
  apiMock.onGet(INVITE_PATH).reply(status, { code, child_id: 'child-1', child_name: 'Mia' });

  await renderInvite();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says so when someone else used the invite after it was opened', async () => {
  apiMock.onPost(`${INVITE_PATH}/accept`).reply(410, { code: 'invite_invalid' });
  await renderInvite();

  await pressButton('Accept');

  expect(await screen.findByText('This invite is no longer valid')).toBeOnTheScreen();
});

test('a look-up that failed offline can be tried again', async () => {
  apiMock.onGet(INVITE_PATH).networkError();
  await renderInvite();
  await screen.findByText('We couldn’t open your invite');
  apiMock.onGet(INVITE_PATH).reply(200, buildInvitePreview());

  await pressButton('Try again');

  expect(await screen.findByText(INVITE_TITLE)).toBeOnTheScreen();
});
