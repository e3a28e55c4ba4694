import { act, screen } from '@testing-library/react-native';

import { applyChildRemoval } from '../../../src/hooks/useChildren';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildAlbum } from '../../support/builders/memories';
import { buildFollower } from '../../support/builders/sharing';
import {
  addPhoto,
  listWriteRequests,
  MEMORY_PATH,
  renderEditScreen,
} from '../../support/editMemory';
import { pressButton, pressControl } from '../../support/interactions';
import { waitUntilClosed } from '../../support/renderScreen';
import { listEntries, openQueue } from '../../support/uploadQueue';

const MIA = buildChild();
const LEO = buildChild({ id: 'child-2', name: 'Leo' });
const MOVE_LABEL = 'Move and share with Leo’s Family';

const chooseChild = async (name) => {
  await pressButton(/^Save to /);
  await pressControl('radio', name);
};

const renderAndChooseLeo = async () => {
  const rendered = await renderEditScreen({ children: [MIA, LEO], album_id: 'album-1' });
  await chooseChild('Leo');
  return rendered;
};

beforeEach(() => {
  apiMock.onGet('/children/child-1/albums').reply(200, { items: [buildAlbum()] });
  apiMock
    .onGet('/children/child-2/albums')
    .reply(200, { items: [buildAlbum({ id: 'album-2', child_id: LEO.id, title: 'Firsts' })] });
  apiMock
    .onGet('/children/child-2/memberships')
    .reply(200, { items: [buildFollower({ child_id: LEO.id, display_name: 'Godmother' })] });
});

test('moves the memory out of its album and to the chosen child', async () => {
  await renderAndChooseLeo();

  await pressButton(MOVE_LABEL);

  await waitUntilClosed();
  expect(getRequestBodies('patch', MEMORY_PATH)).toEqual([{ child_id: LEO.id, album_id: null }]);
});

test('moves the memory into an album of the chosen child', async () => {
  await renderAndChooseLeo();
  await pressButton('Album, No album');
  await pressControl('radio', /^Firsts/);

  await pressButton(MOVE_LABEL);

  await waitUntilClosed();
  expect(getRequestBodies('patch', MEMORY_PATH)).toEqual([
    { child_id: LEO.id, album_id: 'album-2' },
  ]);
});

test('the audience row names the members of the chosen child', async () => {
  await renderAndChooseLeo();

  expect(await screen.findByText('Godmother')).toBeOnTheScreen();
});

test('the save button follows the visibility', async () => {
  await renderAndChooseLeo();

  await pressButton('Who can see it, Family');
  await pressControl('radio', 'Parents only');

  expect(screen.getByRole('button', { name: 'Move to Leo, for parents only' })).toBeOnTheScreen();
});

test('choosing the first child again restores the album', async () => {
  await renderAndChooseLeo();

  await chooseChild('Mia');

  expect(await screen.findByRole('button', { name: 'Album, Days out' })).toBeOnTheScreen();
});

test('queues an added item for the chosen child', async () => {
  const { device } = await renderAndChooseLeo();
  await addPhoto(device);

  await pressButton(MOVE_LABEL);

  await waitUntilClosed();
  expect(listEntries(await openQueue(device))).toMatchObject([
    { action: 'append', childName: 'Leo', memory: { child_id: LEO.id } },
  ]);
});

test('refuses the move while a removed item would still be shown', async () => {
  const { device } = await renderAndChooseLeo();
  await addPhoto(device);

  await pressButton('Remove photo 1');

  expect(screen.getByRole('alert')).toHaveTextContent(/Save the new photos first/);
});

test('asks for another choice when access to the chosen child ends', async () => {
  await renderAndChooseLeo();
  await act(async () => applyChildRemoval(LEO.id));
  await screen.findByText(/Choose again/);

  await pressButton('Save changes');

  expect(listWriteRequests()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Save to Mia' })).toBeOnTheScreen();
});

test.each([
  ['a parent of one child', [MIA]],
  ['a parent who only follows the other child', [MIA, { ...LEO, role: 'family' }]],
  ['a follower with a child of their own', [{ ...MIA, role: 'family' }, LEO]],
])('%s has no choice of child', async (_description, children) => {
  await renderEditScreen({ children });

  await screen.findByLabelText('Story');

  expect(screen.queryByLabelText('Save to Mia')).toBeNull();
});
