import { screen } from '@testing-library/react-native';

import AboutScreen from '../../../src/screens/settings/AboutScreen';
import ChangeEmailScreen from '../../../src/screens/settings/ChangeEmailScreen';
import ChangePasswordScreen from '../../../src/screens/settings/ChangePasswordScreen';
import ConfirmEmailScreen from '../../../src/screens/settings/ConfirmEmailScreen';
import ProfileScreen from '../../../src/screens/settings/ProfileScreen';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { apiMock, getRequestBodies, TEST_API_URL } from '../../support/apiMock';
import { buildUser } from '../../support/builders/accounts';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen, waitUntilClosed } from '../../support/renderScreen';

const submitPasswordChange = async () => {
  await renderScreen(ChangePasswordScreen);
  await fillField('Current password', 'old passphrase');
  await fillField('New password', 'new passphrase');
  await pressButton('Save');
};

test('the profile saves a new display name', async () => {
  const changes = { display_name: 'Mamá' };
  apiMock.onPatch('/me', changes).reply(200, buildUser(changes));
  await renderScreen(ProfileScreen);

  await fillField('Your name', 'Mamá');
  await pressButton('Save');

  await waitUntilClosed();
  expect(useSessionStore.getState().user).toMatchObject(changes);
});

test('a password change sends both passwords', async () => {
  apiMock.onPut('/me/password').reply(204);

  await submitPasswordChange();

  await waitUntilClosed();
  expect(getRequestBodies('put', '/me/password')).toEqual([
    { current_password: 'old passphrase', new_password: 'new passphrase' },
  ]);
});

test('a wrong current password is reported', async () => {
  apiMock.onPut('/me/password').reply(403, { code: 'wrong_password' });

  await submitPasswordChange();

  expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your current password.');
});

test('an email change stores the unconfirmed address', async () => {
  const changedUser = buildUser({ email: 'mama@example.com', email_confirmed: false });
  apiMock
    .onPut('/me/email', { email: changedUser.email, password: 'passphrase' })
    .reply(200, changedUser);
  await renderScreen(ChangeEmailScreen);

  await fillField('Email', changedUser.email);
  await fillField('Password', 'passphrase');
  await pressButton('Save');

  await waitUntilClosed();
  expect(useSessionStore.getState().user).toEqual(changedUser);
});

test('an emailed code confirms the address', async () => {
  apiMock.onPost('/me/email-confirmation/request').reply(204);
  apiMock.onPost('/me/email-confirmation/verify', { code: '482915' }).reply(200, buildUser());
  await renderScreen(ConfirmEmailScreen, { user: buildUser({ email_confirmed: false }) });

  await pressButton('Email me a code');
  await fillField('6-digit code', '482915');

  await waitUntilClosed();
  expect(useSessionStore.getState().user.email_confirmed).toBe(true);
});

test('About names the server that stores the albums', async () => {
  await renderScreen(AboutScreen);

  expect(screen.getByText(TEST_API_URL)).toBeOnTheScreen();
});
