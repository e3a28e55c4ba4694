import { parsePhotoCaptureDate, parseVideoCaptureDate } from './captureDate';

export const DEFAULT_EXTENSIONS = { image: 'jpg', video: 'mp4' };

export const getExtension = (uri, kind) =>
  /\.(\w+)$/.exec(uri)?.[1].toLowerCase() ?? DEFAULT_EXTENSIONS[kind];

const listPaths = (items) =>
  items
    .flatMap((item) => [item.originalPath, item.posterPath, item.compressedPath])
    .filter(Boolean);

/** Keeps the files of one user's draft and queued items in the document directory. */
export const createItemFiles = ({ crypto, files, locale, mediaCompressor }, userId) => {
  const directoryPath = `uploads/${userId}`;

  const createPath = (uri, kind) =>
    `${directoryPath}/${crypto.createUuid()}.${getExtension(uri, kind)}`;

  const storeFile = async (uri, kind) => {
    const relativePath = createPath(uri, kind);
    await files.moveToDocuments(uri, relativePath);
    return relativePath;
  };

  const copyFile = async (sourcePath, kind) => {
    const relativePath = createPath(sourcePath, kind);
    await files.copyToDocuments(files.getDocumentUri(sourcePath), relativePath);
    return relativePath;
  };

  // deleteOrphans removes, at the next start, a file whose deletion fails here.
  const deletePaths = (paths) =>
    Promise.allSettled(paths.map((path) => files.deleteFile(files.getDocumentUri(path))));

  const deleteItems = (items) => deletePaths(listPaths(items));

  const copyItem = async (item) => ({
    ...item,
    id: crypto.createUuid(),
    originalPath: await copyFile(item.originalPath, item.kind),
    posterPath: item.posterPath && (await copyFile(item.posterPath, 'image')),
  });

  /** Returns `itemLists` with a copy in place of each item that an earlier list also has. */
  const copyRepeatedItems = async (itemLists) => {
    const usedItemIds = new Set();
    const uniqueLists = itemLists.map(() => []);
    try {
      for (const [index, items] of itemLists.entries()) {
        for (const item of items) {
          uniqueLists[index].push(usedItemIds.has(item.id) ? await copyItem(item) : item);
          usedItemIds.add(item.id);
        }
      }
    } catch (error) {
      // The copies would otherwise keep the disk full until the next start.
      await deleteItems(uniqueLists.flat().filter(({ id }) => !usedItemIds.has(id)));
      throw error;
    }
    return uniqueLists;
  };

  // The date and the poster are optional: the server decides whether a video is usable.
  const readVideoDetails = async (uri) => {
    const timestamp = await mediaCompressor.readVideoTimestamp(uri).catch(() => null);
    const posterUri = await mediaCompressor.createVideoPoster(uri).catch(() => null);
    return {
      capturedOn: parseVideoCaptureDate(timestamp, locale.getTimeZone()),
      posterPath: posterUri && (await storeFile(posterUri, 'image')),
    };
  };

  return {
    storeFile,
    copyRepeatedItems,
    deleteItems,

    /** Moves a picked asset out of the cache directory, which the system may purge. */
    storeAsset: async (asset) => {
      const details =
        asset.kind === 'video'
          ? await readVideoDetails(asset.uri)
          : {
              capturedOn: parsePhotoCaptureDate(asset.exifDate, locale.getTimeZone()),
              posterPath: null,
            };
      return {
        id: crypto.createUuid(),
        kind: asset.kind,
        fingerprint: asset.fingerprint,
        durationS: asset.durationMs && Math.round(asset.durationMs / 1000),
        originalPath: await storeFile(asset.uri, asset.kind),
        compressedPath: null,
        isAcknowledged: false,
        ...details,
      };
    },

    /** Deletes the picker's copy of a refused asset. The system purges one that is left behind. */
    deleteAsset: (asset) => files.deleteFile(asset.uri).catch(() => {}),

    listStoredPaths: () => files.listDocuments(directoryPath),

    deleteOrphans: (storedPaths, referencedItems) => {
      const referencedPaths = new Set(listPaths(referencedItems));
      return deletePaths(storedPaths.filter((path) => !referencedPaths.has(path)));
    },
  };
};

/** @returns {string | null} the uri of a still image of `item`; null for a video with no poster */
export const getPreviewUri = (files, item) => {
  const path = item.kind === 'video' ? item.posterPath : item.originalPath;
  return path && files.getDocumentUri(path);
};
