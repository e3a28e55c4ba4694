import { screen } from '@testing-library/react-native';

import SearchScreen from '../../../src/screens/memories/SearchScreen';
import { apiMock } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildAlbum } from '../../support/builders/memories';
import { chooseDate, fillField, pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

let onNavigate;

beforeEach(async () => {
  apiMock.onGet('/children/child-1/albums').reply(200, { items: [buildAlbum()] });
  apiMock.onGet('/children/child-2/albums').reply(200, { items: [] });
  const children = [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })];
  ({ onNavigate } = await renderScreen(SearchScreen, { children }));
});

const submitSearch = async () => {
  await pressButton('Search');
  return onNavigate.mock.lastCall[1].filters;
};

const chooseRange = async (startDate, endDate) => {
  await pressControl('radio', 'Date range');
  await chooseDate('Start date', startDate);
  await chooseDate('End date', endDate);
};

const chooseAlbum = async () => {
  await pressButton('Album, Any album');
  await pressControl('radio', 'Days out');
};

test('combines the selected child, words, a range and an album', async () => {
  await fillField('Words from the story', 'duck');
  await chooseRange('2024-01-01', '2024-06-30');
  await chooseAlbum();

  expect(await submitSearch()).toEqual({
    child_id: ['child-1'],
    search_text: 'duck',
    from: '2024-01-01',
    to: '2024-06-30',
    album_id: 'album-1',
  });
});

test.each([
  ['Leo', ['child-1', 'child-2']],
  ['All children', []],
])('choosing %s searches child_id=%j', async (chipLabel, expectedIds) => {
  await pressControl('checkbox', chipLabel);

  expect(await submitSearch()).toEqual({ child_id: expectedIds });
});

test('the album stays when another child is added to the search', async () => {
  await chooseAlbum();

  await pressControl('checkbox', 'Leo');

  expect(await submitSearch()).toMatchObject({ album_id: 'album-1' });
});

test('an album is dropped when its child is no longer searched', async () => {
  await chooseAlbum();

  await pressControl('checkbox', 'Leo');
  await pressControl('checkbox', 'Mia');

  expect(await submitSearch()).toEqual({ child_id: ['child-2'] });
});

test('a start date after the end date disables Search with a message', async () => {
  await chooseRange('2024-06-30', '2024-01-01');

  expect(screen.getByText('The start date is after the end date.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
});
