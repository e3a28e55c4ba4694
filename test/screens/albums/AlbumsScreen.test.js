import { screen, waitFor } from '@testing-library/react-native';

import AlbumsScreen from '../../../src/screens/albums/AlbumsScreen';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildAlbum } from '../../support/builders/memories';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const ALBUMS_PATH = '/children/child-1/albums';
const ALBUM_PARAMS = { childId: 'child-1', albumId: 'album-1' };

const renderAlbums = (albums, options) => {
  apiMock.onGet(ALBUMS_PATH).reply(200, { items: albums });
  return renderScreen(AlbumsScreen, options);
};

const submitNewAlbum = async (title) => {
  await pressButton('New album');
  await fillField('Album name', title);
  await pressButton('Create album');
};

test('an album shows its count and opens', async () => {
  const { onNavigate } = await renderAlbums([buildAlbum({ memory_count: 12 })]);

  await pressButton('Days out, 12 memories');

  expect(onNavigate).toHaveBeenCalledWith('AlbumDetail', ALBUM_PARAMS);
});

test('a follower cannot create an album', async () => {
  await renderAlbums([buildAlbum()], { children: [buildChild({ role: 'family' })] });

  await screen.findByText('Days out');
  expect(screen.queryByRole('button', { name: 'New album' })).toBeNull();
});

test('a new album is saved with a trimmed title, then opens', async () => {
  apiMock.onPost(ALBUMS_PATH).reply(201, buildAlbum());
  const { onNavigate } = await renderAlbums([]);

  await submitNewAlbum(' Days out ');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('AlbumDetail', ALBUM_PARAMS));
  expect(getRequestBodies('post', ALBUMS_PATH)).toMatchObject([{ title: 'Days out' }]);
});

test.each([
  ['   ', 'Give the album a name.'],
  ['🦆'.repeat(61), 'Use 60 characters or fewer.'],
])('the title "%s" is refused with "%s"', async (title, message) => {
  await renderAlbums([]);

  await submitNewAlbum(title);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a failed save shows its cause and keeps the title', async () => {
  apiMock.onPost(ALBUMS_PATH).networkError();
  await renderAlbums([]);

  await submitNewAlbum('Days out');

  expect(await screen.findByText(/We can’t reach Dandle/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Album name')).toHaveDisplayValue('Days out');
});

test('the album after an abandoned attempt has a new id', async () => {
  apiMock.onPost(ALBUMS_PATH).timeout();
  await renderAlbums([]);
  await submitNewAlbum('Days out');
  await pressButton('Dismiss');
  await pressButton('Discard');

  await submitNewAlbum('Bath time');

  const [firstBody, secondBody] = getRequestBodies('post', ALBUMS_PATH);
  expect(secondBody.id).not.toBe(firstBody.id);
});
