import { screen } from '@testing-library/react-native';

import InviteScreen from '../../../src/screens/invites/InviteScreen';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildInvite } from '../../support/builders/sharing';
import { pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const renderInvite = (params, children) =>
  renderScreen(InviteScreen, { params: { childId: 'child-1', ...params }, children });

beforeEach(() => {
  apiMock.onPost('/invites').reply(201, buildInvite());
});

test('creates an invite for the chosen role and shows its code', async () => {
  await renderInvite();

  await pressControl('radio', 'Friend');
  await pressButton('Create and share invite');

  expect(await screen.findByText('K7M2-9QX0')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/invites')).toMatchObject([
    { child_id: 'child-1', role: 'friend' },
  ]);
});

test('opens the share sheet with the link, the code and the expiry date', async () => {
  const { device } = await renderInvite();

  await pressButton('Create and share invite');

  await screen.findByText('K7M2-9QX0');
  const [{ message }] = device.sharing.shareText.mock.lastCall;
  expect(message).toMatch(/dandle\.test\/invite\/K7M29QX0\n.*K7M2-9QX0.*\n.*29 March/);
});

test('copies the link', async () => {
  const { device } = await renderInvite();
  await pressButton('Create and share invite');

  await pressButton('Copy link');

  expect(device.clipboard.copyText).toHaveBeenCalledWith('https://dandle.test/invite/K7M29QX0');
});

test('preselects the role that the route names', async () => {
  await renderInvite({ role: 'parent' });

  expect(screen.getByRole('radio', { name: 'Co-parent' })).toBeChecked();
});

test('gives the cause when the invite cannot be created', async () => {
  apiMock.onPost('/invites').networkError();
  await renderInvite();

  await pressButton('Create and share invite');

  expect(await screen.findByText(/can’t reach Dandle/)).toBeOnTheScreen();
});

test('a created invite leads to one with the same role for a sibling', async () => {
  const children = [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })];
  const { onNavigate } = await renderInvite({ role: 'friend' }, children);
  await pressButton('Create and share invite');

  await pressButton(/Share Leo’s album too/);

  expect(onNavigate).toHaveBeenCalledWith('Invite', { childId: 'child-2', role: 'friend' });
});

test.each([
  ['parent', 'Family'],
  ['friend', 'Friend'],
])('after an invite with role=%s, the next one starts as %s', async (role, expectedLabel) => {
  await renderInvite({ role });
  await pressButton('Create and share invite');

  await pressButton('Invite someone else');

  expect(await screen.findByRole('radio', { name: expectedLabel })).toBeChecked();
});
