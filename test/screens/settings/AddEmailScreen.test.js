import { screen, waitFor } from '@testing-library/react-native';

import { useUserSync } from '../../../src/hooks/useUser';
import AddEmailScreen from '../../../src/screens/settings/AddEmailScreen';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildUser } from '../../support/builders/accounts';
import { buildAuthMethods } from '../../support/builders/auth';
import { fillField, pressButton } from '../../support/interactions';
import { getCurrentRouteName, renderScreen } from '../../support/renderScreen';

const REQUEST_PATH = '/me/credentials/request';
const VERIFY_PATH = '/me/credentials/verify';
const CREDENTIALS = { email: 'nan@example.com', password: 'a new passphrase' };
const PHONE_USER = buildUser({
  email: null,
  email_confirmed: false,
  phone: '+447700900123',
  has_password: false,
});
const UPDATED_USER = { ...PHONE_USER, email: CREDENTIALS.email, has_password: true };

const SyncedAddEmailScreen = (props) => {
  useUserSync();
  return <AddEmailScreen {...props} />;
};

const submitCredentials = async () => {
  const result = await renderScreen(SyncedAddEmailScreen, { user: PHONE_USER });
  await fillField('Email', CREDENTIALS.email);
  await fillField('Password', CREDENTIALS.password);
  await pressButton('Text me a code');
  return result;
};

const enterCode = () => fillField('6-digit code', '482915');

beforeEach(() => {
  apiMock.onGet('/me').reply(200, PHONE_USER);
  apiMock.onGet('/auth/methods').reply(200, buildAuthMethods());
  apiMock.onPost(REQUEST_PATH).reply(204);
  apiMock.onPost(VERIFY_PATH).reply(200, UPDATED_USER);
});

test('the texted code is sent with the email and the password', async () => {
  await submitCredentials();

  await enterCode();

  expect(getRequestBodies('post', VERIFY_PATH)).toEqual([{ ...CREDENTIALS, code: '482915' }]);
});

test('an added address leads to its confirmation', async () => {
  const { onNavigate } = await submitCredentials();

  await enterCode();

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ConfirmEmail', undefined));
});

test('the screen closes when the server cannot confirm addresses', async () => {
  apiMock.onGet('/auth/methods').reply(200, buildAuthMethods({ email_confirmation: false }));
  await submitCredentials();

  await enterCode();

  await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
});

test('a lost response still leads to the confirmation', async () => {
  const { onNavigate } = await submitCredentials();
  apiMock.onPost(VERIFY_PATH).timeout();
  apiMock.onGet('/me').reply(200, UPDATED_USER);

  await enterCode();

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ConfirmEmail', undefined));
});

test('a taken address is reported before a code is asked for', async () => {
  apiMock.onPost(REQUEST_PATH).reply(409, { code: 'email_taken' });

  await submitCredentials();

  expect(await screen.findByText(/already an account with this email/)).toBeOnTheScreen();
});

test('a wrong code is reported', async () => {
  apiMock.onPost(VERIFY_PATH).reply(403, { code: 'code_invalid' });
  await submitCredentials();

  await enterCode();

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
});

test('Back returns from the code to the typed address', async () => {
  await submitCredentials();
  await screen.findByText('Check your texts');

  await pressButton('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email);
});
