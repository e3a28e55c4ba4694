// A cache of the media id under which this phone sent each library item. It is stored in pages, so
// that a sent memory rewrites only one small value.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

// Together these keep a user's history under about 650 KB of Android's 6 MB of AsyncStorage.
export const MAX_ROWS_PER_PAGE = 100;
export const MAX_PAGE_COUNT = 50;

// Each row is [fingerprint, mediaId].
const pageSchema = z.array(z.tuple([z.string(), z.string()]));

const getKeyPrefix = (userId) => `dandle.importHistory.${userId}.`;

const parseRows = (json) => {
  try {
    return pageSchema.parse(JSON.parse(json));
  } catch {
    return [];
  }
};

/** @returns {Promise<{ key: string, childId: string, pageNumber: number }[]>} newest first */
const listPages = async (userId) =>
  (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(getKeyPrefix(userId)))
    .map((key) => {
      const [childId, pageNumber] = key.split('.').slice(-2);
      return { key, childId, pageNumber: Number(pageNumber) };
    })
    .sort((first, second) => second.pageNumber - first.pageNumber);

const removePages = (pages) => Promise.all(pages.map(({ key }) => AsyncStorage.removeItem(key)));

/** Records the items of a sent entry. Calls for one user must not overlap. */
export const appendToHistory = async (userId, { memory, items }) => {
  const newRows = items
    .filter((item) => item.fingerprint)
    .map((item) => [item.fingerprint, item.id]);
  if (newRows.length === 0) {
    return;
  }

  const pages = await listPages(userId);
  const lastPage = pages.find(({ childId }) => childId === memory.child_id);
  if (lastPage) {
    const rows = [...parseRows(await AsyncStorage.getItem(lastPage.key)), ...newRows];
    if (rows.length <= MAX_ROWS_PER_PAGE) {
      await AsyncStorage.setItem(lastPage.key, JSON.stringify(rows));
      return;
    }
  }

  const pageNumber = (pages[0]?.pageNumber ?? 0) + 1;
  const key = `${getKeyPrefix(userId)}${memory.child_id}.${pageNumber}`;
  await removePages(pages.slice(MAX_PAGE_COUNT - 1));
  await AsyncStorage.setItem(key, JSON.stringify(newRows));
};

/** @returns {Promise<Map<string, string>>} each sent one of `fingerprints`, by its media id */
export const findSentFingerprints = async (userId, fingerprints) => {
  const pages = await listPages(userId);
  const values = await Promise.all(pages.map(({ key }) => AsyncStorage.getItem(key)));
  const requestedFingerprints = new Set(fingerprints);
  return new Map(
    values
      .flatMap(parseRows)
      .filter(([fingerprint]) => requestedFingerprints.has(fingerprint))
      .map(([fingerprint, mediaId]) => [mediaId, fingerprint]),
  );
};

/** Erases the history of every child that is not in `retainedChildren`. */
export const pruneHistory = async (userId, retainedChildren) => {
  const pages = await listPages(userId);
  await removePages(
    pages.filter(({ childId }) => !retainedChildren.some(({ id }) => id === childId)),
  );
};
