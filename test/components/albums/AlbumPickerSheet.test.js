import { screen, waitFor } from '@testing-library/react-native';

import AlbumPickerSheet from '../../../src/components/albums/AlbumPickerSheet';
import { apiMock } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildAlbum } from '../../support/builders/memories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const ALBUMS_PATH = '/children/child-1/albums';

const onSelect = jest.fn();

const renderPicker = (child = buildChild()) => {
  apiMock.onGet(ALBUMS_PATH).reply(200, { items: [buildAlbum()] });
  const props = { child, onSelect, onDismiss: jest.fn() };
  return renderScreen(() => <AlbumPickerSheet visible value="album-1" {...props} />);
};

test.each([
  ['Days out', 'album-1'],
  ['No album', null],
])('choosing "%s" selects %s', async (label, expectedId) => {
  await renderPicker();

  await pressControl('radio', label);

  expect(onSelect).toHaveBeenCalledWith(expectedId);
});

test('an album that a parent creates in the picker is selected', async () => {
  apiMock.onPost(ALBUMS_PATH).reply(201, buildAlbum({ id: 'album-2' }));
  await renderPicker();

  await pressButton('New album');
  await fillField('Album name', 'Bath time');
  await pressButton('Create album');

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith('album-2'));
});

test('a follower is not offered a new album', async () => {
  await renderPicker(buildChild({ role: 'family' }));

  await screen.findByText('Days out');
  expect(screen.queryByRole('button', { name: 'New album' })).toBeNull();
});
