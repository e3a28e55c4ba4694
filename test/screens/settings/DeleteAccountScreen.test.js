import { screen } from '@testing-library/react-native';

import { useUnsentMemoryCount } from '../../../src/hooks/useUploadQueue';
import DeleteAccountScreen from '../../../src/screens/settings/DeleteAccountScreen';
import { eraseAnswerDrafts } from '../../../src/stores/answerDraftStore';
import { useSessionStore } from '../../../src/stores/sessionStore';
import { eraseUploads } from '../../../src/uploads/userQueues';
import { apiMock } from '../../support/apiMock';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/hooks/useUploadQueue', () => ({ useUnsentMemoryCount: jest.fn() }));
jest.mock('../../../src/stores/answerDraftStore', () => ({ eraseAnswerDrafts: jest.fn() }));
jest.mock('../../../src/uploads/userQueues', () => ({ eraseUploads: jest.fn() }));

const SignedInScreen = () => useSessionStore((state) => state.user) && <DeleteAccountScreen />;

const mockMemberRoles = (...roles) =>
  apiMock
    .onGet('/children/child-1/memberships')
    .reply(200, { items: roles.map((role) => ({ role })) });

const confirmDeletion = async () => {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
};

beforeEach(() => {
  useUnsentMemoryCount.mockReturnValue(0);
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
  useUnsentMemoryCount.mockReturnValue(2);

  await renderScreen(SignedInScreen);

  expect(
    await screen.findByText('2 unsent memories on this phone will be lost.'),
  ).toBeOnTheScreen();
});

test('deletion ends the session and erases the user’s data on the phone', async () => {
  apiMock.onDelete('/me').reply(204);
  const { device } = await renderScreen(SignedInScreen);

  await confirmDeletion();

  await screen.findByText('Your account is deleted.');
  expect(useSessionStore.getState().status).toBe('signedOut');
  expect(eraseUploads).toHaveBeenCalledWith(device, 'user-1');
  expect(eraseAnswerDrafts).toHaveBeenCalledWith(device, 'user-1');
});

test('a failed deletion erases nothing', async () => {
  apiMock.onDelete('/me').networkError();
  await renderScreen(SignedInScreen);

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Dandle/);
  expect(eraseUploads).not.toHaveBeenCalled();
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
