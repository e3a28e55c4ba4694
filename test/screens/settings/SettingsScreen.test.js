import { screen, waitFor } from '@testing-library/react-native';

import SettingsScreen from '../../../src/screens/settings/SettingsScreen';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { apiMock, createPendingResponse, getRequestBodies } from '../../support/apiMock';
import { buildChild, buildUser } from '../../support/builders/accounts';
import { buildAuthMethods } from '../../support/builders/auth';
import { writeCommentDraft } from '../../support/drafts';
import { createFakeDevice } from '../../support/fakes';
import { createNotificationFakes } from '../../support/fakes/notifications';
import { pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const PARENT_LINKS = [
  [/Mia’s details/, 'EditChild'],
  [/Import from camera roll/, 'ImportByDay'],
  [/Recently deleted/, 'RecentlyDeleted'],
  [/Export everything/, 'ExportChild'],
];

test.each(PARENT_LINKS)('%s opens %s for the selected child', async (buttonName, routeName) => {
  const { onNavigate } = await renderScreen(SettingsScreen);

  await pressButton(buttonName);

  expect(onNavigate).toHaveBeenCalledWith(routeName, { childId: 'child-1' });
});

test.each(PARENT_LINKS)('a follower does not see %s', async (name) => {
  await renderScreen(SettingsScreen, {
    children: [buildChild({ role: 'family', can_add: false })],
  });

  expect(screen.queryByRole('button', { name })).toBeNull();
});

test.each([
  ['New memories', 'notify_new_memory'],
  ['Comments and likes', 'notify_social'],
  ['Vaccination reminders', 'notify_vaccine'],
])('the %j switch turns %s off before the server answers', async (name, fieldName) => {
  apiMock.onPatch('/me').reply(createPendingResponse);
  await renderScreen(SettingsScreen);

  await pressControl('switch', name);

  expect(await screen.findByRole('switch', { name, checked: false })).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/me')).toEqual([{ [fieldName]: false }]);
});

test.each(['Vaccination reminders', 'Units'])(
  'a user who only follows has no %j setting',
  async (text) => {
    await renderScreen(SettingsScreen, { children: [buildChild({ role: 'family' })] });

    expect(screen.queryByText(text)).toBeNull();
  },
);

test('a switch reverts when the save fails', async () => {
  apiMock.onPatch('/me').networkError();
  await renderScreen(SettingsScreen);

  await pressControl('switch', 'New memories');

  await screen.findByText(/can’t reach Dandle/);
  expect(
    await screen.findByRole('switch', { name: 'New memories', checked: true }),
  ).toBeOnTheScreen();
});

test('choosing pounds and inches stores the imperial unit system', async () => {
  const changes = { unit_system: 'imperial' };
  apiMock.onPatch('/me', changes).reply(200, buildUser(changes));
  await renderScreen(SettingsScreen);

  await pressControl('radio', 'lb, oz and in');

  await waitFor(() => expect(useSessionStore.getState().user).toMatchObject(changes));
});

test('a denied notification permission leads to the system settings', async () => {
  const device = createFakeDevice(createNotificationFakes({ permissionStatus: 'denied' }));
  await renderScreen(SettingsScreen, { device });

  await pressButton('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalled();
});

test('an unconfirmed email prompts for confirmation', async () => {
  apiMock.onGet('/auth/methods').reply(200, buildAuthMethods());
  const { onNavigate } = await renderScreen(SettingsScreen, {
    user: buildUser({ email_confirmed: false }),
  });

  await pressButton('Confirm email');

  expect(onNavigate).toHaveBeenCalledWith('ConfirmEmail', undefined);
});

describe('a phone account', () => {
  const user = buildUser({ email: null, phone: '+447700900123', has_password: false });

  test('has no password to change', async () => {
    await renderScreen(SettingsScreen, { user, children: [] });

    expect(screen.queryByRole('button', { name: 'Change password' })).toBeNull();
  });

  test('can add an email', async () => {
    const { onNavigate } = await renderScreen(SettingsScreen, { user });

    await pressButton(/Add an email/);

    expect(onNavigate).toHaveBeenCalledWith('AddEmail', undefined);
  });
});

test('a draft for an inaccessible child adds a link to it', async () => {
  await writeCommentDraft({ childId: 'child-2' });
  const { onNavigate } = await renderScreen(SettingsScreen);

  await pressButton(/Unsent drafts/);

  expect(onNavigate).toHaveBeenCalledWith('OrphanedDrafts', undefined);
});

test('confirming sign-out ends the session', async () => {
  const SignedInSettings = (props) =>
    useSessionStore((state) => state.user) && <SettingsScreen {...props} />;
  await renderScreen(SignedInSettings);
  await pressButton('Sign out');

  await pressButton('Sign out of Dandle');

  expect(useSessionStore.getState().status).toBe('signedOut');
});
