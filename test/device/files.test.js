import { File, Paths } from 'expo-file-system';

import { files } from '../../src/device/files';

// jest-expo replaces the native module with an in-memory file system.
const createCachedFile = (fileName, text = 'content') => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  return file;
};

const readDocument = (relativePath) => new File(files.getDocumentUri(relativePath)).text();

test('moves a file into a directory that does not exist yet', async () => {
  const { uri } = createCachedFile('moved.jpg');

  await files.moveToDocuments(uri, 'moved/user/a.jpg');

  expect(await readDocument('moved/user/a.jpg')).toBe('content');
  expect(new File(uri).exists).toBe(false);
});

test('copies a file and keeps its source', async () => {
  const source = createCachedFile('copied.jpg');

  await files.copyToDocuments(source.uri, 'copied/a.jpg');

  expect(await readDocument('copied/a.jpg')).toBe('content');
  expect(source.exists).toBe(true);
});

test('lists documents by relative path', async () => {
  await files.moveToDocuments(createCachedFile('listed.jpg').uri, 'listed/a.jpg');

  expect(await files.listDocuments('listed')).toEqual(['listed/a.jpg']);
});

test('lists no documents in a missing directory', async () => {
  expect(await files.listDocuments('missing')).toEqual([]);
});

test('deletes a file, also when asked twice', async () => {
  const file = createCachedFile('deleted.jpg');

  await files.deleteFile(file.uri);
  await files.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

test('reads the size of a file', async () => {
  expect(await files.getFileSize(createCachedFile('sized.jpg', 'abc').uri)).toBe(3);
});

test('reads a file as base64', async () => {
  expect(await files.readBase64(createCachedFile('encoded.jpg', 'abc').uri)).toBe('YWJj');
});

test('renames a cached file over an earlier one', async () => {
  createCachedFile('Book.pdf', 'earlier');

  const uri = await files.renameCachedFile(createCachedFile('print.pdf', 'later').uri, 'Book.pdf');

  expect(await new File(uri).text()).toBe('later');
});

test('downloads over an earlier file of the same name', async () => {
  const { uri } = createCachedFile('downloaded.jpg');

  expect(await files.downloadToCache('https://dandle.test/a', 'downloaded.jpg')).toBe(uri);
});

test('deletes only the cached files that have the extension', async () => {
  const cachedFiles = [createCachedFile('Scrapbook.pdf'), createCachedFile('font.ttf')];

  await files.deleteCachedFiles('.pdf');

  expect(cachedFiles.map(({ exists }) => exists)).toEqual([false, true]);
});
