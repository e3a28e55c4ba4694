import { screen } from '@testing-library/react-native';

import DeleteAccountScreen from '../../../src/screens/settings/DeleteAccountScreen';
import { storeDraftPhoto } from '../../../src/stores/answerDraftStore';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { apiMock } from '../../support/apiMock';
import { listStoredDrafts, writeCommentDraft } from '../../support/drafts';
import { createFakeDevice } from '../../support/fakes';
import { buildPickedPhoto } from '../../support/fakes/media';
import { pressButton } from '../../support/interactions';
import { mockMemberships } from '../../support/mockRoutes';
import { renderScreen } from '../../support/renderScreen';
import { enqueueMemory, openSharedQueue } from '../../support/uploadQueue';

const SignedInScreen = () => useSessionStore((state) => state.user) && <DeleteAccountScreen />;

const mockMemberRoles = (...roles) => mockMemberships(roles.map((role) => ({ role })));

/** Renders the screen on a phone that holds a queued photo and an answer draft's photo. */
const renderWithUnsentPhotos = async () => {
  const device = createFakeDevice();
  await enqueueMemory(await openSharedQueue(device), { assets: [buildPickedPhoto()] });
  await storeDraftPhoto(device, 'user-1', buildPickedPhoto().uri);
  return renderScreen(SignedInScreen, { device });
};

const confirmDeletion = async () => {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
};

beforeEach(() => {
  mockMemberRoles('parent', 'parent');
});

test.each([
  ['Invite a co-parent for Mia', 'Invite', { childId: 'child-1', role: 'parent' }],
  ['Delete Mia’s album', 'DeleteChild', { childId: 'child-1' }],
])('the last parent is offered %j in place of deletion', async (buttonName, routeName, params) => {
  mockMemberRoles('parent', 'family');
  const { onNavigate } = await renderScreen(SignedInScreen);

  await pressButton(buttonName);

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});

test('unsent memories are counted in a warning', async () => {
  await renderWithUnsentPhotos();

  expect(await screen.findByText('1 unsent memory on this phone will be lost.')).toBeOnTheScreen();
});

test('deletion ends the session', async () => {
  apiMock.onDelete('/me').reply(204);
  await renderScreen(SignedInScreen);

  await confirmDeletion();

  await screen.findByText('Your account is deleted.');
  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('deletion erases the user’s files on the phone', async () => {
  apiMock.onDelete('/me').reply(204);
  const { device } = await renderWithUnsentPhotos();

  await confirmDeletion();

  await screen.findByText('Your account is deleted.');
  expect(device.files.documents.size).toBe(0);
});

test('deletion erases the user’s unsent comments', async () => {
  apiMock.onDelete('/me').reply(204);
  await writeCommentDraft();
  await renderScreen(SignedInScreen);

  await confirmDeletion();

  await screen.findByText('Your account is deleted.');
  expect(listStoredDrafts()).toEqual([]);
});

test('a failed deletion erases nothing', async () => {
  apiMock.onDelete('/me').networkError();
  const { device } = await renderWithUnsentPhotos();

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Dandle/);
  expect(device.files.documents.size).toBe(2);
});

test('a refusal after the co-parent has left lists the child', async () => {
  apiMock
    .onDelete('/me')
    .reply(409, { code: 'last_parent', children: [{ id: 'child-1', name: 'Mia' }] });
  await renderScreen(SignedInScreen);
  await screen.findByRole('button', { name: 'Delete my account' });
  mockMemberRoles('parent');

  await confirmDeletion();

  expect(await screen.findByText('You’re the only parent')).toBeOnTheScreen();
});
