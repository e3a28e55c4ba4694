// Recognizes the items that this phone has added before, so that overlapping imports skip them.

// Keeps a history near 150 KB of Android's 6 MB of AsyncStorage.
export const MAX_FINGERPRINT_COUNT = 5000;

const listFingerprints = (entry) => entry.items.flatMap((item) => item.fingerprint ?? []);

/** Returns the history of the entry's child, with the entry's items appended. */
export const extendHistory = (histories, entry) => {
  const childId = entry.memory.child_id;
  const oldFingerprints = histories.find(({ id }) => id === childId)?.fingerprints ?? [];
  const fingerprints = new Set([...oldFingerprints, ...listFingerprints(entry)]);
  return { id: childId, fingerprints: [...fingerprints].slice(-MAX_FINGERPRINT_COUNT) };
};

/** Returns `isAdded(item, childId)`, which is true for an item that was sent or is queued. */
export const createAddedItemPredicate = ({ histories, entries }) => {
  const getKey = (childId, fingerprint) => `${childId}:${fingerprint}`;
  const addedKeys = new Set(
    [
      ...histories,
      ...entries.map((entry) => ({
        id: entry.memory.child_id,
        fingerprints: listFingerprints(entry),
      })),
    ].flatMap(({ id, fingerprints }) => fingerprints.map((fingerprint) => getKey(id, fingerprint))),
  );
  return (item, childId) => addedKeys.has(getKey(childId, item.fingerprint));
};

/** Removes each item that its template's child has, and each template that this leaves empty. */
export const omitAddedItems = (templates, isAdded) =>
  templates
    .map((template) => ({
      ...template,
      items: template.items.filter((item) => !isAdded(item, template.memory.child_id)),
    }))
    .filter(({ items }) => items.length > 0);
