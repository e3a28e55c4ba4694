import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import FamilyScreen from '../../../src/screens/family/FamilyScreen';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import {
  buildCoParent,
  buildFollower,
  buildInvite,
  buildMembership,
} from '../../support/builders/sharing';
import { pressButton, pressControl } from '../../support/interactions';
import { mockMemberships } from '../../support/mockRoutes';
import { renderScreen } from '../../support/renderScreen';

const CAN_ADD_LABEL = 'Grandma can add memories';

const renderFamily = ({
  memberships = [buildMembership(), buildCoParent(), buildFollower()],
  invites = [],
  ...options
} = {}) => {
  mockMemberships(memberships);
  apiMock.onGet('/children/child-1/invites').reply(200, { items: invites });
  return renderScreen(FamilyScreen, options);
};

test('Invite opens the invite screen of the selected child', async () => {
  const { onNavigate } = await renderFamily();

  await pressButton('Invite');

  expect(onNavigate).toHaveBeenCalledWith('Invite', { childId: 'child-1' });
});

test('an only parent can start a co-parent invite from the list of parents', async () => {
  const { onNavigate } = await renderFamily({ memberships: [buildMembership()] });

  await pressButton(/Add a co-parent/);

  expect(onNavigate).toHaveBeenCalledWith('Invite', { childId: 'child-1', role: 'parent' });
});

test('the switch lets a follower add memories', async () => {
  apiMock.onPatch('/memberships/membership-3').reply(200, buildFollower({ can_add: true }));
  await renderFamily();

  await pressControl('switch', CAN_ADD_LABEL);

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/memberships/membership-3')).toEqual([{ can_add: true }]);
});

test('a failed change restores the switch and gives the cause', async () => {
  apiMock.onPatch('/memberships/membership-3').networkError();
  await renderFamily();

  await pressControl('switch', CAN_ADD_LABEL);

  expect(await screen.findByText(/can’t reach Dandle/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

test('a follower can be changed from family to friend', async () => {
  apiMock.onPatch('/memberships/membership-3').reply(200, buildFollower({ role: 'friend' }));
  await renderFamily();

  await pressButton('Grandma, Family, change role');
  await pressControl('radio', 'Friend');

  expect(await screen.findByLabelText('Grandma, Friend, change role')).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/memberships/membership-3')).toEqual([{ role: 'friend' }]);
});

test('the role picker says how a follower becomes a co-parent', async () => {
  await renderFamily();

  await pressButton('Grandma, Family, change role');

  expect(await screen.findByText(/send a new co-parent invite/)).toBeOnTheScreen();
});

test('a confirmed removal takes the follower off the list', async () => {
  apiMock.onDelete('/memberships/membership-3').reply(204);
  await renderFamily();

  await pressButton('Remove Grandma');
  await pressButton('Remove from album');

  expect(await screen.findByText('No followers yet')).toBeOnTheScreen();
});

test('a co-parent can be removed through their options', async () => {
  apiMock.onDelete('/memberships/membership-2').reply(204);
  await renderFamily();

  await pressButton('Options for Dad');
  await pressButton('Remove Dad');
  await pressButton('Remove from album');

  await waitFor(() => expect(screen.queryByText('Dad')).toBeNull());
});

test('the creator cannot be removed by a co-parent', async () => {
  await renderFamily({ children: [buildChild({ created_by: 'user-2' })] });

  expect(await screen.findByText('Parent · started the album')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Options for Dad')).toBeNull();
});

test('a parent with a co-parent can leave', async () => {
  apiMock.onDelete('/memberships/membership-1').reply(204);
  await renderFamily({ children: [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })] });

  await pressButton('Leave this album');
  await pressButton('Leave');

  expect(await screen.findByLabelText('Leo, switch child')).toBeOnTheScreen();
});

test('the last parent is offered a co-parent invite instead of leaving', async () => {
  const { onNavigate } = await renderFamily({ memberships: [buildMembership()] });

  await pressButton('Leave this album');
  await pressButton('Invite a co-parent');

  expect(onNavigate).toHaveBeenCalledWith('Invite', { childId: 'child-1', role: 'parent' });
});

test('an open invite can be revoked', async () => {
  apiMock.onDelete('/invites/K7M29QX0').reply(204);
  await renderFamily({ invites: [buildInvite()] });

  await pressButton(/K7M2-9QX0/);
  await pressButton('Revoke invite');
  await pressButton('Revoke');

  expect(await screen.findByText('Invite revoked')).toBeOnTheScreen();
});

test('the offline banner replaces the notice about invites that did not load', async () => {
  mockMemberships([buildMembership()]);
  apiMock.onGet('/children/child-1/invites').networkError();
  await renderScreen(FamilyScreen);
  await screen.findByText(/can’t reach Dandle/);

  await act(async () => onlineManager.setOnline(false));

  expect(screen.queryByText(/can’t reach Dandle/)).not.toBeOnTheScreen();
});
