import { View } from 'react-native';

const DOCUMENT_ROOT = 'file:///documents/';

export const buildPickedPhoto = (overrides) => ({
  uri: 'file:///cache/photo.jpg',
  kind: 'image',
  durationMs: null,
  exifDate: null,
  fingerprint: null,
  ...overrides,
});

export const buildPickedVideo = (overrides) =>
  buildPickedPhoto({
    uri: 'file:///cache/clip.mov',
    kind: 'video',
    durationMs: 42000,
    ...overrides,
  });

/** `documents` maps each stored relative path to the uri that its content first came from. */
const createFakeFiles = () => {
  const documents = new Map();
  const getRelativePath = (uri) => uri.replace(DOCUMENT_ROOT, '');
  const readContent = (uri) => {
    if (!uri.startsWith(DOCUMENT_ROOT)) {
      return uri;
    }
    if (!documents.has(getRelativePath(uri))) {
      throw new Error(`No file at uri=${uri}`);
    }
    return documents.get(getRelativePath(uri));
  };
  const writeDocument = async (uri, relativePath) => {
    documents.set(relativePath, readContent(uri));
  };

  return {
    documents,
    readContent,
    getDocumentUri: (relativePath) => DOCUMENT_ROOT + relativePath,
    moveToDocuments: jest.fn(writeDocument),
    copyToDocuments: jest.fn(writeDocument),
    listDocuments: async (directoryPath) =>
      [...documents.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),
    deleteFile: jest.fn(async (uri) => {
      documents.delete(getRelativePath(uri));
    }),
    deleteCachedFiles: jest.fn(async () => {}),
    getFileSize: jest.fn(async () => 1000),
    readBase64: jest.fn(async () => 'AAAA'),
    copyToImageCache: jest.fn(async () => {}),
    downloadToCache: jest.fn(async (url, fileName) => `file:///cache/${fileName}`),
    renameCachedFile: jest.fn(async (uri, fileName) => `file:///cache/${fileName}`),
  };
};

const createFakeMediaPicker = () => ({
  requestLibraryPermission: jest.fn(async () => true),
  requestCameraPermission: jest.fn(async () => true),
  pickFromLibrary: jest.fn(async () => [buildPickedPhoto()]),
  captureWithCamera: jest.fn(async () => [buildPickedPhoto()]),
  getPendingAssets: jest.fn(async () => []),
});

const createFakeMediaCompressor = () => ({
  resizeImage: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg', width: 800, height: 600 })),
  compressVideo: jest.fn(async () => 'file:///cache/compressed.mp4'),
  createVideoPoster: jest.fn(async () => 'file:///cache/poster.jpg'),
  readVideoTimestamp: jest.fn(async () => null),
});

const FakeVideoPlayer = (props) => <View testID="video-player" {...props} />;

export const createMediaFakes = () => ({
  files: createFakeFiles(),
  mediaPicker: createFakeMediaPicker(),
  mediaCompressor: createFakeMediaCompressor(),
  uploader: { sendFile: jest.fn(async () => ({ status: 201, body: '{}' })) },
  mediaLibrary: { requestSavePermission: jest.fn(async () => true), saveFile: jest.fn() },
  VideoPlayer: FakeVideoPlayer,
});
