import { screen } from '@testing-library/react-native';

import ChildAccessGuard from '../../../src/navigation/ChildAccessGuard';
import DeleteChildScreen from '../../../src/screens/children/DeleteChildScreen';
import { apiMock } from '../../support/apiMock';
import { buildCoParent, buildFollower, buildMembership } from '../../support/builders/sharing';
import { addAnswerDraftPhoto, listStoredDrafts, writeCommentDraft } from '../../support/drafts';
import { fillField, pressButton } from '../../support/interactions';
import { mockMemberships } from '../../support/mockRoutes';
import { renderScreen } from '../../support/renderScreen';

const NAME_LABEL = 'Type “Mia” to confirm';

const GuardedScreen = (props) => (
  <ChildAccessGuard route={props.route}>
    <DeleteChildScreen {...props} />
  </ChildAccessGuard>
);

const renderDeleteChild = () => {
  const items = [buildMembership(), buildCoParent(), buildFollower()];
  mockMemberships(items);
  return renderScreen(GuardedScreen, { params: { childId: 'child-1' } });
};

test('names the other parents', async () => {
  await renderDeleteChild();

  expect(await screen.findByText('Dad and 1 follower will lose it too.')).toBeOnTheScreen();
});

test('offers the export first', async () => {
  const { onNavigate } = await renderDeleteChild();

  await pressButton(/Export a copy first/);

  expect(onNavigate).toHaveBeenCalledWith('ExportChild', { childId: 'child-1' });
});

test('a different name keeps the button disabled', async () => {
  await renderDeleteChild();

  await fillField(NAME_LABEL, 'Mi');

  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
});

test('the typed name deletes the child', async () => {
  apiMock.onDelete('/children/child-1').reply(204);
  await renderDeleteChild();

  await fillField(NAME_LABEL, 'mia ');
  await pressButton('Delete for good');

  expect(await screen.findByText('Mia’s album was deleted')).toBeOnTheScreen();
  expect(apiMock.history.delete[0].params).toEqual({ confirmation_name: 'Mia' });
});

test('deletion erases the child’s drafts with their photos', async () => {
  apiMock.onDelete('/children/child-1').reply(204);
  const { device } = await renderDeleteChild();
  await addAnswerDraftPhoto(device);
  await writeCommentDraft();

  await fillField(NAME_LABEL, 'Mia');
  await pressButton('Delete for good');

  await screen.findByText('Mia’s album was deleted');
  expect(listStoredDrafts()).toEqual([]);
  expect(device.files.documents.size).toBe(0);
});
