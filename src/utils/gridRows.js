import { groupByKey, splitIntoChunks } from './arrays';
import { getMonthOf } from './dates';

export const GRID_COLUMN_COUNT = 3;

// A row is keyed by its position in the group, so a new memory leaves the other rows' keys intact.
const buildTileRows = (groupKey, tiles) =>
  splitIntoChunks(tiles, GRID_COLUMN_COUNT).map((rowTiles, rowIndex) => ({
    type: rowIndex === 0 && tiles.length >= GRID_COLUMN_COUNT ? 'featured' : 'tiles',
    key: `${groupKey}:${rowIndex}`,
    tiles: rowTiles,
  }));

const buildMonthRows = (tiles) =>
  groupByKey(tiles, (tile) => getMonthOf(tile.taken_on)).flatMap(([month, monthTiles]) => [
    { type: 'month', key: month, month, tiles: [] },
    ...buildTileRows(month, monthTiles),
  ]);

const buildUngroupedRows = (tiles) =>
  tiles.length < GRID_COLUMN_COUNT
    ? [{ type: 'wide', key: 'all', tiles }]
    : buildTileRows('all', tiles);

/**
 * Lays one or more sorted tiles out as list rows. A row's type is one of:
 * - 'banner' and 'month': headers, which have no tiles;
 * - 'tiles': up to three tiles of one column each;
 * - 'featured': three tiles, of which the first spans two columns and two rows;
 * - 'wide': the only one or two tiles of the grid, which share its width.
 */
export const buildGridRows = (tiles, { hasMonthHeaders, hasBanner }) => {
  const [firstRow, ...otherRows] = [
    ...(hasBanner ? [{ type: 'banner', tiles: [] }] : []),
    ...(hasMonthHeaders ? buildMonthRows(tiles) : buildUngroupedRows(tiles)),
  ];
  // FlashList holds its first visible key in place. With a constant first key, a list that is
  // scrolled to the top shows a new first row instead of inserting it out of view.
  return [{ ...firstRow, key: 'first' }, ...otherRows];
};
