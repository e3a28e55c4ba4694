import { act, screen } from '@testing-library/react-native';

import EditMemoryScreen from '../../../src/screens/memoryForm/EditMemoryScreen';
import { listSendableEntries } from '../../../src/uploads/entryEdit';
import { apiMock } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildMemory } from '../../support/builders/memories';
import { createFakeDevice } from '../../support/fakes';
import { buildPickedPhoto, buildPickedVideo } from '../../support/fakes/media';
import {
  chooseDate,
  fillField,
  pickFromLibrary,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { getCurrentRouteName, renderScreen, waitUntilClosed } from '../../support/renderScreen';
import { enqueueMemory, listEntries, openQueue, openSharedQueue } from '../../support/uploadQueue';

const SAVE_LABEL = 'Save and share with Family';
const PHOTOS = [buildPickedPhoto(), buildPickedPhoto()];

let device;
let queue;

const renderQueuedMemory = async ({ assets, entryValues, itemValues, children } = {}) => {
  device = createFakeDevice();
  queue = await openSharedQueue(device);
  const entry = await enqueueMemory(queue, { story: 'Dcuk', assets });
  await queue.updateEntry(entry.id, ({ items }) => ({
    ...entryValues,
    items: items.map((item) => ({ ...item, ...itemValues })),
  }));
  await renderScreen(EditMemoryScreen, { device, children, params: { memoryId: entry.memory.id } });
  return entry;
};

/** Returns the entries that a restart would find. */
const saveChanges = async (label = SAVE_LABEL) => {
  await pressButton(label);
  await waitUntilClosed();
  return listEntries(await openQueue(device));
};

test('changes the story, the date and the audience', async () => {
  await renderQueuedMemory();

  await fillField('Story', 'Duck ');
  await chooseDate('Date', '2025-03-20');
  await pressButton('Who can see it, Family');
  await pressControl('radio', 'Parents only');

  expect(await saveChanges('Save for parents only')).toMatchObject([
    { memory: { story: 'Duck', taken_on: '2025-03-20', visibility: 'parents' } },
  ]);
});

test('holds the entry back until the screen closes', async () => {
  await renderQueuedMemory();
  expect(listSendableEntries(queue.store.getState())).toEqual([]);

  await pressButton('Close');

  expect(listSendableEntries(queue.store.getState())).toHaveLength(1);
});

test.each([
  [false, /Not uploaded yet/],
  [true, /may already be uploaded and shared/],
])('with mayBePublished=%s, says %s', async (mayBePublished, message) => {
  await renderQueuedMemory({ entryValues: { mayBePublished } });

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('says on leaving that a draft holds the upload', async () => {
  await renderQueuedMemory();
  await fillField('Story', 'Duck');

  await pressButton('Close');

  expect(screen.getByText(/upload on hold/)).toBeOnTheScreen();
});

test('closes without a question after a change is undone', async () => {
  await renderQueuedMemory();
  await fillField('Story', 'Duck');
  await fillField('Story', 'Dcuk');

  await pressButton('Close');

  expect(getCurrentRouteName()).toBe('Previous');
});

test('does not save an empty note', async () => {
  await renderQueuedMemory();
  await fillField('Story', ' ');

  await pressButton(SAVE_LABEL);

  expect(listEntries(queue)[0].memory.story).toBe('Dcuk');
});

test('removes and adds items', async () => {
  const { items } = await renderQueuedMemory({ assets: PHOTOS });

  await pressButton('Remove photo 1');
  await pressButton('Add more');
  await pickFromLibrary(device, [buildPickedVideo()]);

  expect(await saveChanges()).toMatchObject([{ items: [{ id: items[1].id }, { kind: 'video' }] }]);
});

test('moves the entry to another child', async () => {
  await renderQueuedMemory({
    children: [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })],
  });

  await pressButton('Save to Mia');
  await pressControl('radio', 'Leo');

  expect(await saveChanges('Move and share with Leo’s Family')).toMatchObject([
    { childName: 'Leo', memory: { child_id: 'child-2' } },
  ]);
});

test('adding a photo to a note makes it a photo memory', async () => {
  await renderQueuedMemory();

  await pressButton('Add photos or videos');
  await pickFromLibrary(device, [buildPickedPhoto()]);

  expect(await saveChanges()).toMatchObject([
    { memory: { type: 'photo' }, items: [{ kind: 'image' }] },
  ]);
});

test('removing the last item makes it a note', async () => {
  await renderQueuedMemory({ assets: [buildPickedPhoto()] });

  await pressButton('Remove photo 1');

  expect(await saveChanges()).toMatchObject([{ memory: { type: 'note' }, items: [] }]);
});

test('keeps an item that may have reached the server', async () => {
  await renderQueuedMemory({ assets: PHOTOS, itemValues: { compressedPath: 'sent.jpg' } });

  await pressButton('Remove photo 1');

  expect(screen.getByText(/already on its way/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 20')).toBeOnTheScreen();
});

test('keeps the file of a removed camera photo until the changes are saved', async () => {
  await renderQueuedMemory({ assets: PHOTOS, itemValues: { isFromCamera: true } });

  await pressButton('Remove photo 1');
  await pressButton('Delete it');

  expect(await screen.findByText('1 of 20')).toBeOnTheScreen();
  expect(device.files.documents.size).toBe(2);
});

test('keeps the typed story when the upload had already ended', async () => {
  const entry = await renderQueuedMemory();
  apiMock
    .onGet(`/memories/${entry.memory.id}`)
    .reply(200, buildMemory({ ...entry.memory, can_edit: true, media: [] }));
  await fillField('Story', 'Duck');

  await act(() => queue.completeEntry(entry));

  await screen.findByRole('button', { name: 'Save changes' });
  expect(screen.getByLabelText('Story')).toHaveDisplayValue('Duck');
});
