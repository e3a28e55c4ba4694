import { screen, waitFor } from '@testing-library/react-native';

import ForgotPasswordScreen from '../../../src/screens/auth/ForgotPasswordScreen';
import ResetPasswordScreen from '../../../src/screens/auth/ResetPasswordScreen';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildSession } from '../../support/builders/auth';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const email = 'mum@example.com';
const RENDER_OPTIONS = { user: null, params: { email } };

test('requesting a code opens the reset form', async () => {
  apiMock.onPost('/auth/password-reset/request', { email }).reply(204);
  const { onNavigate } = await renderScreen(ForgotPasswordScreen, RENDER_OPTIONS);

  await pressButton('Email me a code');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ResetPassword', { email }));
});

test('a rate-limited request says to wait', async () => {
  apiMock.onPost('/auth/password-reset/request').reply(429, { code: 'rate_limited' });
  await renderScreen(ForgotPasswordScreen, RENDER_OPTIONS);

  await pressButton('Email me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wait/);
});

test('the code and a new password start a session', async () => {
  apiMock.onPost('/auth/password-reset/verify').reply(200, buildSession());
  await renderScreen(ResetPasswordScreen, RENDER_OPTIONS);

  await fillField('6-digit code', '482915');
  await fillField('New password', 'a new passphrase');
  await pressButton('Save and sign in');

  await waitFor(() => expect(useSessionStore.getState().status).toBe('signedIn'));
  expect(getRequestBodies('post', '/auth/password-reset/verify')).toEqual([
    { email, code: '482915', new_password: 'a new passphrase' },
  ]);
});
