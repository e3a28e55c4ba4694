import {
  findCursorToFetch,
  listTiles,
  storeFirstPage,
  storePageAtCursor,
  upsertTile,
} from '../../src/utils/tilePages';
import { buildTile } from '../support/builders/memories';

// In these tests a tile is identified by its day in May 2024.
const buildDayTile = (day, id = day) => buildTile({ id, taken_on: `2024-05-${day}` });

const buildPage = (days, nextCursor = `after-${days.at(-1)}`) => ({
  items: days.map((day) => buildDayTile(day)),
  next_cursor: nextCursor,
});

const listIds = (pages) => listTiles(pages).map((tile) => tile.id);

const PAGES = [buildPage([28, 26]), buildPage([24, 22]), buildPage([20, 18])];

describe('storeFirstPage', () => {
  test('keeps the tile that a new memory pushes out of the first page', () => {
    expect(listIds(storeFirstPage(PAGES, buildPage([30, 28])))).toEqual([
      30, 28, 26, 24, 22, 20, 18,
    ]);
  });

  test('drops a deleted tile without repeating the one that moves up', () => {
    expect(listIds(storeFirstPage(PAGES, buildPage([26, 24])))).toEqual([26, 24, 22, 20, 18]);
  });

  test('drops the later pages when the list now ends on the first', () => {
    expect(listIds(storeFirstPage(PAGES, buildPage([28], null)))).toEqual([28]);
  });

  test('empties the list when every memory is gone', () => {
    expect(listIds(storeFirstPage(PAGES, buildPage([], null)))).toEqual([]);
  });

  test('lists a memory once after its date moved it to the first page', () => {
    const page = { items: [buildDayTile(30, 20), buildDayTile(28)], next_cursor: 'after-28' };

    expect(listIds(storeFirstPage(PAGES, page))).toEqual([20, 28, 26, 24, 22, 18]);
  });
});

describe('storePageAtCursor', () => {
  test('appends the next page', () => {
    const pages = storePageAtCursor(PAGES, 'after-18', buildPage([16], null));

    expect(listIds(pages)).toEqual([28, 26, 24, 22, 20, 18, 16]);
  });

  test('replaces a page in the middle', () => {
    const pages = storePageAtCursor(PAGES, 'after-26', buildPage([25, 23]));

    expect(listIds(pages)).toEqual([28, 26, 25, 23, 22, 20, 18]);
  });

  test('ignores a page whose cursor has left the list', () => {
    expect(storePageAtCursor(PAGES, 'after-27', buildPage([26]))).toBe(PAGES);
  });
});

describe('findCursorToFetch', () => {
  test('is null while the nearby pages are fresh', () => {
    expect(findCursorToFetch(PAGES, buildDayTile(28), buildDayTile(20))).toBeNull();
  });

  test('is the last cursor when the last loaded tile is near', () => {
    expect(findCursorToFetch(PAGES, buildDayTile(20), buildDayTile(18))).toBe('after-18');
  });

  test('is null at the end of a complete list', () => {
    const pages = [buildPage([28, 26], null)];

    expect(findCursorToFetch(pages, buildDayTile(28), buildDayTile(26))).toBeNull();
  });

  test('skips the stale pages that are not near', () => {
    const pages = storeFirstPage(PAGES, buildPage([28, 26]));

    expect(findCursorToFetch(pages, buildDayTile(20), buildDayTile(20))).toBe('after-22');
  });
});

describe('upsertTile', () => {
  test('inserts a tile by its date', () => {
    expect(listIds(upsertTile(PAGES, buildDayTile(23)))).toEqual([28, 26, 24, 23, 22, 20, 18]);
  });

  test('moves a tile whose date changed', () => {
    expect(listIds(upsertTile(PAGES, buildDayTile(19, 28)))).toEqual([26, 24, 22, 20, 28, 18]);
  });

  test('updates the last loaded tile', () => {
    const likedTile = { ...buildDayTile(18), like_count: 1 };

    expect(listTiles(upsertTile(PAGES, likedTile)).at(-1)).toBe(likedTile);
  });

  test('omits a tile that belongs to a page that is not loaded', () => {
    expect(listIds(upsertTile(PAGES, buildDayTile(10)))).toEqual(listIds(PAGES));
  });

  test('adds the first tile to an empty list', () => {
    expect(listIds(upsertTile([buildPage([], null)], buildDayTile(10)))).toEqual([10]);
  });
});
