import { screen, waitFor } from '@testing-library/react-native';

import SearchResultsScreen from '../../../src/screens/memories/SearchResultsScreen';
import { getRequestParams } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildTile } from '../../support/builders/memories';
import { pressButton } from '../../support/interactions';
import { listTileLabels, mockMemoryList } from '../../support/memoryGrid';
import { getCurrentRouteName, renderScreen } from '../../support/renderScreen';

const FILTERS = {
  child_id: ['child-1'],
  search_text: 'duck',
  from: '2024-01-01',
  to: '2024-06-30',
};

const renderResults = (tiles, filters) => {
  mockMemoryList(tiles, '/memories');
  return renderScreen(SearchResultsScreen, {
    params: { filters },
    children: [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })],
  });
};

test('sends the filters as query parameters', async () => {
  await renderResults([buildTile()], FILTERS);

  await screen.findByLabelText('Photo, 10 May 2024');
  expect(getRequestParams('/memories')).toEqual([FILTERS]);
});

test('summarizes the filters in the header', async () => {
  await renderResults([buildTile()], FILTERS);

  expect(screen.getByText('“duck” · Mia · 1 Jan 2024 – 30 Jun 2024')).toBeOnTheScreen();
});

test('names the child on each tile when several were searched', async () => {
  await renderResults([buildTile({ child_id: 'child-2' })], { child_id: [] });

  await waitFor(() => expect(listTileLabels()).toEqual(['Photo, 10 May 2024, Leo']));
});

test('without results, Change search returns to the form', async () => {
  await renderResults([], { child_id: [] });

  await pressButton('Change search');

  expect(getCurrentRouteName()).toBe('Previous');
});

test.each([
  [{ search_text: 'dukc' }, 'Check the spelling, or try fewer words.'],
  [{ to: '2024-01-01' }, 'Try a wider range of dates.'],
  [{ album_id: 'album-1' }, 'Try another album, or any album.'],
  [{}, 'There are no memories to search yet.'],
])('without results for %j, the hint is %j', async (filters, expectedHint) => {
  await renderResults([], { child_id: [], ...filters });

  expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
});
