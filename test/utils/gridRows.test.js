import { buildGridRows } from '../../src/utils/gridRows';
import { buildDailyTiles, buildTile } from '../support/builders/memories';

const describeRows = (tiles, options = { hasMonthHeaders: true }) =>
  buildGridRows(tiles, options).map((row) => row.month ?? `${row.type} ${row.tiles.length}`);

test('a month with three or more memories starts with a featured row', () => {
  expect(describeRows(buildDailyTiles(7))).toEqual(['2025-03', 'featured 3', 'tiles 3', 'tiles 1']);
});

test('a month with two memories has no featured row', () => {
  expect(describeRows(buildDailyTiles(2))).toEqual(['2025-03', 'tiles 2']);
});

test('the same month of two years gets two headers', () => {
  const tiles = [buildTile({ taken_on: '2025-05-01' }), buildTile({ taken_on: '2024-05-31' })];

  expect(describeRows(tiles)).toEqual(['2025-05', 'tiles 1', '2024-05', 'tiles 1']);
});

test('without month headers, a row continues across months', () => {
  const tiles = ['2025-05-01', '2025-04-01', '2025-03-01'].map((date) =>
    buildTile({ taken_on: date }),
  );

  expect(describeRows(tiles, { hasMonthHeaders: false })).toEqual(['featured 3']);
});

test('without month headers, two tiles share the whole width', () => {
  expect(describeRows(buildDailyTiles(2), { hasMonthHeaders: false })).toEqual(['wide 2']);
});
