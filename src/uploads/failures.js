const PERMANENT_STATUSES = [403, 409, 413, 415, 422];
const ITEM_REFUSAL_STATUSES = [409, 413, 415];
const OUTAGE_CODES = ['network_error', 'timeout', 'server_error', 'unavailable'];

/** A failure that one item causes, so that removing the item lets the rest of its memory upload. */
export class ItemError extends Error {
  constructor({ itemId, code, status, cause }) {
    super(`Item id=${itemId} failed with code=${code}`, { cause });
    this.itemId = itemId;
    this.code = code;
    this.status = status;
  }
}

/** Attributes an upload's `error` to its item if the server refused that file. */
export const attributeToItem = (error, itemId) =>
  ITEM_REFUSAL_STATUSES.includes(error.status)
    ? new ItemError({ itemId, code: error.code, status: error.status, cause: error })
    : error;

// After story_changed, the next attempt merges the two stories.
export const isPermanentFailure = (error) =>
  PERMANENT_STATUSES.includes(error.status) && error.code !== 'story_changed';

export const hasFailedInOutage = (entry) => OUTAGE_CODES.includes(entry.failure?.code);

/** @returns {{ code: string, itemId: string | null }} the `failure` field of a queue entry */
export const describeFailure = (error) => ({
  code: String(error.code ?? 'unknown'),
  itemId: error.itemId ?? null,
});
