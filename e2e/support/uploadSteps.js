import { callApi } from './api';
import { chooseFiles } from './chooseFiles';
import { fillField, pressButton } from './controls';
import { expect } from './fixtures';

/** A file that the picker accepts and the server refuses with 415. */
export const DAMAGED_VIDEO = {
  name: 'damaged.mp4',
  mimeType: 'video/mp4',
  buffer: Buffer.from('not a video'),
};

/** Opens Add Memory from Home and fills it in. With no `files`, the memory is a note. */
export const fillNewMemory = async (page, { files, story, type = files ? 'Photo' : 'Note' }) => {
  await pressButton(page, 'Add a memory');
  await page.getByRole('radio', { name: type }).click();
  if (files) {
    await chooseFiles(page, files);
  }
  if (story) {
    await fillField(page, 'Story', story);
  }
};

export const pressSave = (page) => pressButton(page, 'Save and share with Family');

export const saveNewMemory = async (page, values) => {
  await fillNewMemory(page, values);
  await pressSave(page);
};

/** Waits until the child's ready memories, newest first, match `expectedMemories`. */
export const expectStoredMemories = (account, child, expectedMemories) =>
  expect
    .poll(async () => {
      const { items } = await callApi(account, 'GET', `/children/${child.id}/memories`);
      return Promise.all(items.map(({ id }) => callApi(account, 'GET', `/memories/${id}`)));
    })
    .toMatchObject(expectedMemories);
