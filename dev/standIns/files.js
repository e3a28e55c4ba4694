// Documents live in the browser's Cache Storage, so that they survive a reload. A uri is a blob URL.
const documentUris = new Map();

const openDocuments = () => caches.open('dandle-documents');

export const readBlob = async (uri) => {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`Reading a file failed with status=${response.status}`);
  }
  return response.blob();
};

const loadDocuments = async () => {
  const documents = await openDocuments();
  for (const request of await documents.keys()) {
    const blob = await (await documents.match(request)).blob();
    documentUris.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
  }
};

const documentsLoaded = loadDocuments();

const writeDocument = async (uri, relativePath) => {
  const blob = await readBlob(uri);
  await (await openDocuments()).put(`/${relativePath}`, new Response(blob));
  documentUris.set(relativePath, URL.createObjectURL(blob));
};

export const files = {
  getDocumentUri: (relativePath) => documentUris.get(relativePath) ?? `blob:${relativePath}`,

  moveToDocuments: writeDocument,

  copyToDocuments: writeDocument,

  listDocuments: async (directoryPath) => {
    await documentsLoaded;
    return [...documentUris.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  },

  deleteFile: async (uri) => {
    const [relativePath] = [...documentUris].find(([, documentUri]) => documentUri === uri) ?? [];
    if (!relativePath) {
      return;
    }
    documentUris.delete(relativePath);
    await (await openDocuments()).delete(`/${relativePath}`);
  },

  // A cached file is a blob URL, which ends with the page.
  deleteCachedFiles: async () => {},

  getFileSize: async (uri) => (await readBlob(uri)).size,

  readBase64: async (uri) => {
    const blob = await readBlob(uri);
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result.split(',')[1]);
      reader.onerror = () => reject(reader.error);
      reader.readAsDataURL(blob);
    });
  },

  // The browser caches images by URL only.
  copyToImageCache: async () => {},

  downloadToCache: async (url) => URL.createObjectURL(await readBlob(url)),

  // A blob URL has no name to change.
  renameCachedFile: async (uri) => uri,
};
