import { getMonthOf } from './dates';

export const GRID_COLUMN_COUNT = 3;
export const GRID_GAP = 2;

export const getTileSize = (gridWidth) =>
  (gridWidth - GRID_GAP * (GRID_COLUMN_COUNT - 1)) / GRID_COLUMN_COUNT;

const groupByMonth = (tiles) => {
  const tilesByMonth = new Map();
  for (const tile of tiles) {
    const month = getMonthOf(tile.taken_on);
    if (!tilesByMonth.has(month)) tilesByMonth.set(month, []);
    tilesByMonth.get(month).push(tile);
  }
  return [...tilesByMonth];
};

// A row is keyed by its position in the month, so a new memory leaves the other rows' keys intact.
const buildMonthRows = (month, tiles) =>
  Array.from({ length: Math.ceil(tiles.length / GRID_COLUMN_COUNT) }, (_, rowIndex) => ({
    type: rowIndex === 0 && tiles.length >= GRID_COLUMN_COUNT ? 'featured' : 'tiles',
    key: `${month}:${rowIndex}`,
    tiles: tiles.slice(rowIndex * GRID_COLUMN_COUNT, (rowIndex + 1) * GRID_COLUMN_COUNT),
  }));

/**
 * Lays sorted tiles out as list rows: a 'header' for each month, then rows of up to three tiles.
 * In a 'featured' row the first tile spans two columns and two rows.
 */
export const buildGridRows = (tiles, { hasMonthHeaders }) =>
  groupByMonth(tiles).flatMap(([month, monthTiles], monthIndex) => {
    // The list holds its first visible key in place. With a constant key for the first header, a
    // list that is scrolled to the top shows a new month instead of inserting it out of view.
    const header = { type: 'header', key: monthIndex === 0 ? 'first' : month, month, tiles: [] };
    const monthRows = buildMonthRows(month, monthTiles);
    return hasMonthHeaders ? [header, ...monthRows] : monthRows;
  });
