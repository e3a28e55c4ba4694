import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const prepareDocumentFile = (relativePath) => {
  const file = new File(Paths.document, relativePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
};

// iOS changes the container path on update, so documents are addressed by relativePath, not by uri.
export const files = {
  getDocumentUri: (relativePath) => new File(Paths.document, relativePath).uri,

  moveToDocuments: async (uri, relativePath) =>
    new File(uri).move(prepareDocumentFile(relativePath), { overwrite: true }),

  copyToDocuments: async (uri, relativePath) =>
    new File(uri).copy(prepareDocumentFile(relativePath), { overwrite: true }),

  /** @returns {Promise<string[]>} the relative path of each file in the directory */
  listDocuments: async (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },

  deleteFile: async (uri) => {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },

  /** @param {string} extension includes the dot */
  deleteCachedFiles: async (extension) =>
    Paths.cache
      .list()
      .filter(({ name }) => name.endsWith(extension))
      .forEach((file) => file.delete()),

  getFileSize: async (uri) => new File(uri).size,

  readBase64: async (uri) => new File(uri).base64(),

  copyToImageCache: (uri, cacheKey) => Image.writeToCacheAsync(uri, cacheKey),

  /** Rejects on a non-2xx status. @returns {Promise<string>} the file's uri */
  downloadToCache: async (url, fileName) =>
    (await File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true })).uri,

  /** @returns {Promise<string>} the file's new uri */
  renameCachedFile: async (uri, fileName) => {
    const destination = new File(Paths.cache, fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
};
