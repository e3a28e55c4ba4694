import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import SignInScreen from '../../../src/screens/auth/SignInScreen';
import { setPendingDestination } from '../../../src/stores/pendingDestinationStore';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { apiMock, createPendingResponse, getRequestBodies } from '../../support/apiMock';
import { buildAuthMethods, buildSession } from '../../support/builders/auth';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const renderSignIn = (methodOverrides) => {
  apiMock.onGet('/auth/methods').reply(200, buildAuthMethods(methodOverrides));
  return renderScreen(SignInScreen, { user: null });
};

const submitCredentials = async (email = 'mum@example.com', password = 'correct horse') => {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
};

test('valid credentials start a session', async () => {
  apiMock.onPost('/auth/login').reply(200, buildSession());
  await renderSignIn();

  await submitCredentials();

  await waitFor(() => expect(useSessionStore.getState().accessToken).toBe('new-token'));
});

test('refused credentials show the reason and keep the email', async () => {
  apiMock.onPost('/auth/login').reply(401, { code: 'invalid_credentials' });
  await renderSignIn();

  await submitCredentials();

  expect(await screen.findByRole('alert')).toHaveTextContent(/email and password don’t match/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mum@example.com');
});

test('an incomplete email is refused without a request', async () => {
  await renderSignIn();

  await submitCredentials('mum@example');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com.');
  expect(getRequestBodies('post', '/auth/login')).toEqual([]);
});

test('the return key does not repeat a pending request', async () => {
  apiMock.onPost('/auth/login').reply(createPendingResponse);
  await renderSignIn();
  await submitCredentials();
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');

  expect(getRequestBodies('post', '/auth/login')).toHaveLength(1);
});

test('a server without SMS offers no phone code', async () => {
  await renderSignIn({ phone_code: false });

  await screen.findByRole('button', { name: 'Forgot password?' });

  expect(screen.queryByRole('button', { name: 'Use a phone code' })).toBeNull();
});

test('a server without mail offers no password reset', async () => {
  await renderSignIn({ password_reset: false });

  await screen.findByRole('button', { name: 'Use a phone code' });

  expect(screen.queryByRole('button', { name: 'Forgot password?' })).toBeNull();
});

test('Forgot password receives the typed email', async () => {
  const { onNavigate } = await renderSignIn();
  await fillField('Email', 'mum@example.com');

  await pressButton('Forgot password?');

  expect(onNavigate).toHaveBeenCalledWith('ForgotPassword', { email: 'mum@example.com' });
});

test('an expired session says that drafts are safe', async () => {
  useSessionStore.setState({ isExpired: true });

  await renderSignIn();

  expect(screen.getByText(/drafts and unsent memories are safe/)).toBeOnTheScreen();
});

test('a pending invite offers sign-up first', async () => {
  setPendingDestination({ name: 'AcceptInvite', params: { code: 'ABCD2345' } });
  const { onNavigate } = await renderSignIn();

  await pressButton('Create an account');

  expect(screen.getByRole('heading', { name: 'You have an invite' })).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('SignUp', { email: '' });
});

test('a typed email is passed on to sign-up', async () => {
  const { onNavigate } = await renderSignIn();
  await fillField('Email', 'nana@example.com');

  await pressButton(/Create an account/);

  expect(onNavigate).toHaveBeenCalledWith('SignUp', { email: 'nana@example.com' });
});
