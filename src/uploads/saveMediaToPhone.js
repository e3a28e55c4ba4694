import { resolveMediaUrl } from '../api/client';
import { DEFAULT_EXTENSIONS } from './itemFiles';

/** Adds a queued item (with `originalPath`) or a server item (with `url`) to the photo library. */
export const saveMediaToPhone = async ({ files, mediaLibrary }, item) => {
  if (item.originalPath) {
    await mediaLibrary.saveFile(files.getDocumentUri(item.originalPath));
    return;
  }
  const fileName = `dandle-${item.id}.${DEFAULT_EXTENSIONS[item.kind]}`;
  const uri = await files.downloadToCache(resolveMediaUrl(item.url), fileName);
  try {
    await mediaLibrary.saveFile(uri);
  } finally {
    await files.deleteFile(uri);
  }
};
