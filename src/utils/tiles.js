const compareDescending = (first, second) => Number(first < second) - Number(first > second);

/** Sorts tiles as the API does: by taken_on, created_at and id, newest first. */
export const compareTiles = (first, second) =>
  compareDescending(first.taken_on, second.taken_on) ||
  compareDescending(first.created_at, second.created_at) ||
  compareDescending(first.id, second.id);

/** The API lists only ready memories, so only the upload queue's tiles have upload_state. */
export const isQueuedTile = (tile) => tile.upload_state !== undefined;

/** Evaluates the from, to and album_id query parameters of a child's memory list. */
export const matchesFilters = (tile, filters) =>
  (!filters.from || tile.taken_on >= filters.from) &&
  (!filters.to || tile.taken_on <= filters.to) &&
  (!filters.album_id || tile.album_id === filters.album_id);

/** Reduces a MemoryRead to the fields of a MemoryTile. */
export const toTile = (memory) => ({
  id: memory.id,
  child_id: memory.child_id,
  type: memory.type,
  taken_on: memory.taken_on,
  created_at: memory.created_at,
  visibility: memory.visibility,
  album_id: memory.album_id,
  story_excerpt: memory.story_excerpt,
  media_count: memory.media_count,
  like_count: memory.like_count,
  comment_count: memory.comment_count,
  cover_media: memory.cover_media,
});

/**
 * Adds the upload queue's memories to the API's tiles. A queued tile goes first within its date,
 * which is where the API will sort it, so it does not move when it becomes ready.
 */
export const mergeQueuedTiles = (tiles, queuedTiles) => {
  if (queuedTiles.length === 0) {
    return tiles;
  }
  const readyIds = new Set(tiles.map((tile) => tile.id));
  const unsentTiles = queuedTiles.filter((tile) => !readyIds.has(tile.id)).sort(compareTiles);
  return [...unsentTiles, ...tiles].sort((first, second) =>
    compareDescending(first.taken_on, second.taken_on),
  );
};
