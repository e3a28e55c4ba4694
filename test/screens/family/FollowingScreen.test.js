import { screen } from '@testing-library/react-native';

import FollowingScreen from '../../../src/screens/family/FollowingScreen';
import { apiMock } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const renderFollowing = () =>
  renderScreen(FollowingScreen, {
    children: [
      buildChild(),
      buildChild({ id: 'child-2', name: 'Leo', role: 'friend', membership_id: 'membership-2' }),
    ],
  });

test('lists the followed children and not the user’s own', async () => {
  await renderFollowing();

  expect(screen.getByText('Leo')).toBeOnTheScreen();
  expect(screen.queryByText('Mia')).toBeNull();
});

test('a confirmed unfollow removes the child', async () => {
  apiMock.onDelete('/memberships/membership-2').reply(204);
  await renderFollowing();

  await pressButton('Unfollow Leo');
  await pressButton('Stop following');

  expect(await screen.findByText('You’re not following anyone yet')).toBeOnTheScreen();
});

test('a failed unfollow gives the cause', async () => {
  apiMock.onDelete('/memberships/membership-2').networkError();
  await renderFollowing();

  await pressButton('Unfollow Leo');
  await pressButton('Stop following');

  expect(await screen.findByText(/can’t reach Dandle/)).toBeOnTheScreen();
});
