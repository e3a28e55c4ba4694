import { screen, waitFor } from '@testing-library/react-native';

import SignUpScreen from '../../../src/screens/auth/SignUpScreen';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildAuthMethods, buildSession } from '../../support/builders/auth';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const renderSignUp = (email = '') => {
  apiMock.onGet('/auth/methods').reply(200, buildAuthMethods());
  return renderScreen(SignUpScreen, { user: null, params: { email } });
};

const submitSignUp = async () => {
  await renderSignUp();
  await fillField('Your name', ' Mum ');
  await fillField('Email', ' Mum@Example.com ');
  await fillField('Password', ' correct horse ');
  await pressButton('Create account');
};

test('sign-up normalizes the name and email but not the password', async () => {
  apiMock.onPost('/auth/signup').reply(201, buildSession());

  await submitSignUp();

  await waitFor(() => expect(useSessionStore.getState().status).toBe('signedIn'));
  expect(getRequestBodies('post', '/auth/signup')).toEqual([
    { display_name: 'Mum', email: 'mum@example.com', password: ' correct horse ' },
  ]);
});

test('a taken email is reported once', async () => {
  apiMock.onPost('/auth/signup').reply(409, { code: 'email_taken' });

  await submitSignUp();

  expect(await screen.findByRole('alert')).toHaveTextContent(/already an account/);
});

test('starts with the email that the route names', async () => {
  await renderSignUp('nana@example.com');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nana@example.com');
});

test('offers a phone code as another way to sign up', async () => {
  const { onNavigate } = await renderSignUp();

  await pressButton('Use a phone code');

  expect(onNavigate).toHaveBeenCalledWith('PhoneNumber', undefined);
});
