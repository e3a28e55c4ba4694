import { screen, waitFor } from '@testing-library/react-native';

import SignUpScreen from '../../../src/screens/auth/SignUpScreen';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildSession } from '../../support/builders/auth';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const submitSignUp = async () => {
  await renderScreen(SignUpScreen, { user: null });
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
