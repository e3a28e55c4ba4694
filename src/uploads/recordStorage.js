// Each record is one AsyncStorage value, so none nears Android's 2 MB limit. A draft or a queue entry
// is keyed by its own random id, so no write can replace one that could not be read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const FORMAT_VERSION = 1;

const itemSchema = z.object({
  id: z.string(),
  kind: z.enum(['image', 'video']),
  fingerprint: z.string().nullable(),
  capturedOn: z.string().nullable(),
  durationS: z.number().nullable(),
  originalPath: z.string(),
  posterPath: z.string().nullable(),
  compressedPath: z.string().nullable(),
  isAcknowledged: z.boolean(),
  isFromCamera: z.boolean().optional(),
});

// The other fields of a draft belong to the form that `formKey` names.
const draftSchema = z.looseObject({
  id: z.string(),
  formKey: z.string(),
  items: z.array(itemSchema),
});

const memorySchema = z.object({
  id: z.string(),
  child_id: z.string(),
  type: z.string(),
  story: z.string(),
  taken_on: z.string(),
  album_id: z.string().nullable(),
  visibility: z.string(),
});

const entrySchema = z.object({
  id: z.string(),
  queuedAt: z.string(),
  // 'create' makes the memory. 'append' adds items to a memory that is already ready.
  action: z.enum(['create', 'append']),
  memory: memorySchema,
  // The fields of an edit that the server's row, if there is one, may lack. null without an edit.
  unsentChanges: memorySchema.partial().nullable(),
  // The stories that `unsentChanges` may overwrite. Any other story in the row is someone else's.
  replacedStories: z.array(z.string()),
  // Set before the first request that can make the memory ready, because its response can be lost.
  mayBePublished: z.boolean(),
  childName: z.string(),
  items: z.array(itemSchema),
  // A memory without a story keeps its last item, so the removal waits until a new item is stored.
  replacedMediaId: z.string().nullable(),
  failure: z.object({ code: z.string(), itemId: z.string().nullable() }).nullable(),
});

const recordSchema = z.union([
  z.object({ version: z.literal(FORMAT_VERSION), draft: draftSchema }),
  z.object({ version: z.literal(FORMAT_VERSION), entry: entrySchema }),
]);

const getKeyPrefix = (userId) => `dandle.uploads.${userId}.`;

const listKeys = async (userId) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));

/** @returns {object | null} null for damaged JSON or for another format version */
const parseRecord = (json) => {
  try {
    return recordSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
};

export const readRecords = async (userId) => {
  const pairs = await AsyncStorage.multiGet(await listKeys(userId));
  const records = pairs.map(([, json]) => parseRecord(json)).filter(Boolean);
  return {
    drafts: records.flatMap((record) => record.draft ?? []),
    entries: records
      .flatMap((record) => record.entry ?? [])
      .sort((first, second) => first.queuedAt.localeCompare(second.queuedAt)),
    unreadableRecordCount: pairs.length - records.length,
  };
};

/** @param {({ draft } | { entry })[]} records written in one transaction */
export const writeRecords = (userId, records) =>
  AsyncStorage.multiSet(
    records.map((record) => [
      getKeyPrefix(userId) + (record.draft ?? record.entry).id,
      JSON.stringify({ version: FORMAT_VERSION, ...record }),
    ]),
  );

export const removeRecord = (userId, id) => AsyncStorage.removeItem(getKeyPrefix(userId) + id);

export const removeAllRecords = async (userId) => AsyncStorage.multiRemove(await listKeys(userId));
