import { act, screen } from '@testing-library/react-native';

import { applyChildRemoval, refreshChildren } from '../../src/hooks/useChildren';
import { navigationRef } from '../../src/navigation/navigationRef';
import { useRemovedChildStore } from '../../src/stores/removedChildStore';
import { useSessionStore } from '../../src/stores/sessionStore';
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

describe('when access to a child ends', () => {
  const REMOVAL_MESSAGE = /^Noah’s album has been deleted/;

  const removeAccess = () => {
    apiMock.onGet('/children').reply(200, { items: [buildChild()] });
    return act(refreshChildren);
  };

  const openChildDetails = () =>
    act(async () => navigationRef.navigate('EditChild', { childId: 'child-2' }));

  beforeEach(async () => {
    await renderApp({ children: [buildChild(), buildChild({ id: 'child-2', name: 'Noah' })] });
    await screen.findAllByRole('tab');
  });

  test('a sheet above the tabs names the child', async () => {
    await removeAccess();

    expect(await screen.findByText(REMOVAL_MESSAGE)).toBeOnTheScreen();
  });

  test('a user who left gets no sheet', async () => {
    await act(async () => applyChildRemoval('child-2'));

    await removeAccess();

    expect(screen.queryByText(REMOVAL_MESSAGE)).toBeNull();
  });

  test('sign-out clears the name of the child', async () => {
    await removeAccess();

    await act(async () => useSessionStore.setState({ status: 'signedOut', user: null }));

    expect(useRemovedChildStore.getState().childName).toBeNull();
  });

  test('an open screen becomes unavailable', async () => {
    await openChildDetails();

    await removeAccess();

    expect(await findHeading('No longer available')).toBeOnTheScreen();
  });

  test('an unavailable screen leads to Home', async () => {
    await openChildDetails();
    await removeAccess();

    await pressButton('Go to Home');

    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });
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
