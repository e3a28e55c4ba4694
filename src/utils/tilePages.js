// A cached memory list is an array of pages, { items, next_cursor, isStale }, in which each page
// starts at the next_cursor of the page before it. Cursors are keyset positions that stay valid
// when rows are added or removed, so any one page can be fetched again without the others.
import { compareTiles } from './tiles';

const filterItems = (pages, predicate) =>
  pages.map((page) => ({ ...page, items: page.items.filter(predicate) }));

// Returns pages.length when no loaded tile is older than `tile`.
const findPageIndex = (pages, tile) => {
  const pageIndex = pages.findIndex(
    ({ items }) => items.length > 0 && compareTiles(tile, items.at(-1)) < 0,
  );
  return pageIndex === -1 ? pages.length : pageIndex;
};

// fetchedPage replaces every cached tile in its range. Tiles that it no longer reaches are kept.
const replacePage = (pages, pageIndex, fetchedPage) => {
  const fetchedIds = new Set(fetchedPage.items.map((tile) => tile.id));
  const otherPages = filterItems(pages, (tile) => !fetchedIds.has(tile.id));
  const isAfterFetchedPage = (tile) =>
    fetchedPage.next_cursor !== null && compareTiles(tile, fetchedPage.items.at(-1)) > 0;
  const olderPages = filterItems(otherPages.slice(pageIndex), isAfterFetchedPage);
  return [
    ...otherPages.slice(0, pageIndex),
    fetchedPage,
    ...olderPages.filter((page) => page.items.length > 0),
  ];
};

/** Stores a refetched first page. The later pages stay in the list, marked as stale. */
export const storeFirstPage = (pages, fetchedPage) => {
  const stalePages = pages.map((page) => ({ ...page, isStale: true }));
  return replacePage(stalePages, 0, fetchedPage);
};

/** Stores the page fetched at `cursor`, unless the list no longer has a page that ends there. */
export const storePageAtCursor = (pages, cursor, fetchedPage) => {
  const previousIndex = pages.findIndex((page) => page.next_cursor === cursor);
  return previousIndex === -1 ? pages : replacePage(pages, previousIndex + 1, fetchedPage);
};

/** Returns the cursor of the first stale or missing page between two tiles, or null. */
export const findCursorToFetch = (pages, newestTile, oldestTile) => {
  const firstIndex = Math.max(findPageIndex(pages, newestTile), 1);
  const lastIndex = findPageIndex(pages, oldestTile);
  for (let pageIndex = firstIndex; pageIndex <= lastIndex; pageIndex += 1) {
    if (pageIndex === pages.length || pages[pageIndex].isStale) {
      return pages[pageIndex - 1].next_cursor;
    }
  }
  return null;
};

export const listTiles = (pages) => pages.flatMap((page) => page.items);

export const removeTile = (pages, tileId) => filterItems(pages, (tile) => tile.id !== tileId);

/** Updates a tile or inserts it in order. A tile beyond the loaded pages arrives with its page. */
export const upsertTile = (pages, tile) => {
  const hasSamePosition = (item) => item.id === tile.id && item.taken_on === tile.taken_on;
  if (listTiles(pages).some(hasSamePosition)) {
    return pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === tile.id ? tile : item)),
    }));
  }

  const otherPages = removeTile(pages, tile.id);
  const maxIndex = pages.at(-1).next_cursor === null ? pages.length - 1 : pages.length;
  const targetIndex = Math.min(findPageIndex(otherPages, tile), maxIndex);
  return otherPages.map((page, pageIndex) =>
    pageIndex === targetIndex ? { ...page, items: [...page.items, tile].sort(compareTiles) } : page,
  );
};
