export const splitIntoChunks = (items, chunkSize) =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/** Returns `[key, items]` pairs, in the order in which each key first occurs. */
export const groupByKey = (items, getKey) => {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, []);
    }
    itemsByKey.get(key).push(item);
  }
  return [...itemsByKey];
};
