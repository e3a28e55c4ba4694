import { screen, waitFor } from '@testing-library/react-native';

import AlbumCoverScreen from '../../../src/screens/albums/AlbumCoverScreen';
import AlbumDetailScreen from '../../../src/screens/albums/AlbumDetailScreen';
import AlbumMemoriesScreen from '../../../src/screens/albums/AlbumMemoriesScreen';
import { apiMock, getRequestBodies } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildAlbum, buildMemory, buildNoteTile, buildTile } from '../../support/builders/memories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { listTileLabels, mockMemoryList } from '../../support/memoryGrid';
import { renderScreen, waitUntilClosed } from '../../support/renderScreen';

const ALBUM_PATH = '/albums/album-1';
const params = { childId: 'child-1', albumId: 'album-1' };

const mockAlbums = (albums) =>
  apiMock.onGet('/children/child-1/albums').reply(200, { items: albums });

beforeEach(() => {
  mockAlbums([buildAlbum({ memory_count: 2 })]);
  mockMemoryList([
    buildTile({ id: 'memory-3', taken_on: '2024-05-12', album_id: 'album-2' }),
    buildNoteTile('Rain', { id: 'memory-2', taken_on: '2024-05-11', album_id: 'album-1' }),
    buildTile({ album_id: 'album-1' }),
  ]);
});

describe('Album Detail', () => {
  test('shows only the memories of the album', async () => {
    await renderScreen(AlbumDetailScreen, { params });

    await waitFor(() =>
      expect(listTileLabels()).toEqual(['Note, 11 May 2024, Rain', 'Photo, 10 May 2024']),
    );
  });

  test('has no menu for a follower', async () => {
    await renderScreen(AlbumDetailScreen, { params, children: [buildChild({ role: 'family' })] });

    await screen.findByText('2 memories of Mia');
    expect(screen.queryByRole('button', { name: 'Album options' })).toBeNull();
  });

  test('renames the album', async () => {
    const renamedAlbum = buildAlbum({ title: 'Adventures' });
    apiMock.onPatch(ALBUM_PATH, { title: 'Adventures' }).reply(200, renamedAlbum);
    await renderScreen(AlbumDetailScreen, { params });
    await pressButton('Album options');
    mockAlbums([renamedAlbum]);

    await pressButton('Rename');
    await fillField('Album name', 'Adventures');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Adventures' })).toBeOnTheScreen();
  });

  test('closes after the album is deleted', async () => {
    apiMock.onDelete(ALBUM_PATH).reply(204);
    await renderScreen(AlbumDetailScreen, { params });

    await pressButton('Album options');
    await pressButton('Delete album');
    await pressButton('Delete');

    await waitUntilClosed();
    expect(screen.getByText('Album deleted')).toBeOnTheScreen();
  });

  test('is no longer available after a co-parent deleted the album', async () => {
    mockAlbums([]);

    await renderScreen(AlbumDetailScreen, { params });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('choosing a cover', () => {
  test('saves the chosen photo', async () => {
    apiMock.onPatch(ALBUM_PATH).reply(200, buildAlbum());
    await renderScreen(AlbumCoverScreen, { params });

    await pressControl('checkbox', 'Photo, 10 May 2024');
    await pressButton('Use as cover');

    await waitUntilClosed();
    expect(getRequestBodies('patch', ALBUM_PATH)).toEqual([{ cover_memory_id: 'memory-1' }]);
  });

  test('explains that a note cannot be the cover', async () => {
    await renderScreen(AlbumCoverScreen, { params });

    await pressButton(/^Note/);

    expect(screen.getByText('Choose a photo or a video for the cover.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use as cover' })).toBeDisabled();
  });
});

describe('choosing memories', () => {
  test('saves only the memories that were added or removed', async () => {
    apiMock.onPatch(/^\/memories\//).reply(200, buildMemory());
    await renderScreen(AlbumMemoriesScreen, { params });

    await pressControl('checkbox', 'Photo, 12 May 2024');
    await pressControl('checkbox', 'Photo, 10 May 2024');
    await pressButton('Save album');

    await waitUntilClosed();
    expect(apiMock.history.patch.map(({ url, data }) => [url, JSON.parse(data)])).toEqual([
      ['/memories/memory-3', { album_id: 'album-1' }],
      ['/memories/memory-1', { album_id: null }],
    ]);
  });

  test('warns that a memory will leave another album', async () => {
    await renderScreen(AlbumMemoriesScreen, { params });

    await pressControl('checkbox', 'Photo, 12 May 2024');

    expect(screen.getByText('1 memory will move here from another album.')).toBeOnTheScreen();
  });

  test('keeps the selection after a failed save', async () => {
    apiMock.onPatch(/^\/memories\//).networkError();
    await renderScreen(AlbumMemoriesScreen, { params });

    await pressControl('checkbox', 'Photo, 12 May 2024');
    await pressButton('Save album');

    await screen.findByText(/We can’t reach Dandle/);
    expect(screen.getByRole('checkbox', { name: 'Photo, 12 May 2024' })).toBeChecked();
  });
});
