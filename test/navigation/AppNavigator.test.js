import { act, screen } from '@testing-library/react-native';

import { applyChildRemoval } from '../../src/hooks/useChildren';
import { navigationRef } from '../../src/navigation/navigationRef';
import { apiMock } from '../support/apiMock';
import { buildChild, buildUser } from '../support/builders/accounts';
import { buildSession } from '../support/builders/auth';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const findHeading = (name) => screen.findByRole('heading', { name });

test('without a session the app opens Sign in', async () => {
  await renderApp({ user: null });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an account without a name is asked for one', async () => {
  await renderApp({ user: buildUser({ needs_display_name: true }), children: [] });

  expect(await findHeading('What should we call you?')).toBeOnTheScreen();
});

test('a user without children lands on Add Child', async () => {
  await renderApp({ children: [] });

  expect(await findHeading('Who is this album for?')).toBeOnTheScreen();
});

test.each([
  ['parent', ['Home', 'Albums', 'Baby book', 'Family', 'Settings']],
  ['family', ['Home', 'Albums', 'Following', 'Settings']],
  ['friend', ['Home', 'Albums', 'Following', 'Settings']],
])('the %s role has the tabs %j', async (role, expectedLabels) => {
  await renderApp({ children: [buildChild({ role })] });

  const tabs = await screen.findAllByRole('tab');

  expect(tabs.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});

test('an open screen becomes unavailable when access to its child ends', async () => {
  await renderApp({ children: [buildChild(), buildChild({ id: 'child-2', name: 'Noah' })] });
  await screen.findAllByRole('tab');
  await act(async () => navigationRef.navigate('EditChild', { childId: 'child-2' }));

  await act(async () => applyChildRemoval('child-2'));

  expect(await findHeading('No longer available')).toBeOnTheScreen();
});

test('a failed list of children offers a retry, not Add Child', async () => {
  await renderApp({ user: null });
  apiMock.onPost('/auth/login').reply(200, buildSession());
  apiMock.onGet('/children').networkError();
  await fillField('Email', 'mum@example.com');
  await fillField('Password', 'correct horse');

  await pressButton('Sign in');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
