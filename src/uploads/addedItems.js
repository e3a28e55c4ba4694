// Recognizes the items that an album already has, so that overlapping imports skip them.
import { listPublishedMedia } from '../services/mediaService';
import { findSentFingerprints } from './importHistory';

/** @typedef {{ childId: string, fingerprint: string }} AddedItem */

const listQueuedItems = (entries, fingerprints) =>
  entries
    .filter((entry) => !entry.failure)
    .flatMap(({ memory, items }) =>
      items.map(({ fingerprint }) => ({ childId: memory.child_id, fingerprint })),
    )
    .filter(({ fingerprint }) => fingerprints.includes(fingerprint));

const fetchPublishedItems = async (userId, fingerprints) => {
  const fingerprintsByMediaId = await findSentFingerprints(userId, fingerprints);
  if (fingerprintsByMediaId.size === 0) {
    return [];
  }
  const media = await listPublishedMedia([...fingerprintsByMediaId.keys()]);
  return media.map((item) => ({
    childId: item.child_id,
    fingerprint: fingerprintsByMediaId.get(item.id),
  }));
};

/**
 * An item counts as added if its entry has not failed, or if the server confirms that an album holds
 * it. A failed request confirms nothing, because a duplicate is better than a lost item.
 * @returns {Promise<AddedItem[]>}
 */
export const fetchAddedItems = async (queue, fingerprints) => {
  // A sent entry joins the history before it leaves the queue, so this order cannot miss it.
  const queuedItems = listQueuedItems(queue.store.getState().entries, fingerprints);
  const publishedItems = await fetchPublishedItems(queue.userId, fingerprints).catch(() => []);
  return [...queuedItems, ...publishedItems];
};

export const isItemAdded = (addedItems, item, childId) =>
  addedItems.some((added) => added.fingerprint === item.fingerprint && added.childId === childId);

/** Removes each item that its template's child has, and each template that this leaves empty. */
export const omitAddedItems = (templates, addedItems) =>
  templates
    .map((template) => ({
      ...template,
      items: template.items.filter(
        (item) => !isItemAdded(addedItems, item, template.memory.child_id),
      ),
    }))
    .filter(({ items }) => items.length > 0);
