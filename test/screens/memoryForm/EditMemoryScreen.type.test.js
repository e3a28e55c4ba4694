import { screen } from '@testing-library/react-native';

import { apiMock } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildMemory } from '../../support/builders/memories';
import {
  addPhoto,
  listWriteRequests,
  MEMORY_PATH,
  renderEditScreen,
} from '../../support/editMemory';
import { buildPickedPhoto } from '../../support/fakes/media';
import { fillField, pickFromLibrary, pressButton, pressControl } from '../../support/interactions';
import { waitUntilClosed } from '../../support/renderScreen';
import { listEntries, openQueue } from '../../support/uploadQueue';

const NOTE = { type: 'note', story: 'She said duck', itemCount: 0 };

const addPhotoToNote = async () => {
  const { device } = await renderEditScreen(NOTE);
  await pressButton('Add photos or videos');
  await pickFromLibrary(device, [buildPickedPhoto()]);
  return device;
};

const confirmRemoval = async (saveLabel = 'Save changes') => {
  await pressButton(saveLabel);
  await pressButton('Remove and save');
};

test('queues a photo that is added to a note', async () => {
  const device = await addPhotoToNote();

  await pressButton('Save changes');

  await waitUntilClosed();
  expect(listEntries(await openQueue(device))).toMatchObject([
    { action: 'append', items: [{ kind: 'image' }], replacedMediaId: null },
  ]);
});

test('a note keeps its story until its first item has uploaded', async () => {
  await addPhotoToNote();
  await fillField('Story', ' ');

  await pressButton('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent(/then take out the words/);
  expect(listWriteRequests()).toEqual([]);
});

test('a follower without can_add cannot add items to a note', async () => {
  await renderEditScreen({ ...NOTE, children: [buildChild({ role: 'family', can_add: false })] });

  await screen.findByLabelText('Story');

  expect(screen.queryByLabelText('Add photos or videos')).toBeNull();
});

test('says that removing the last item makes a note', async () => {
  await renderEditScreen({ story: 'A leaf' });

  await pressButton('Remove photo 1');

  expect(screen.getByText(/this becomes a note/)).toBeOnTheScreen();
});

test('needs an item or a story', async () => {
  await renderEditScreen();

  await pressButton('Remove photo 1');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'A memory needs a photo, a video or a few words.',
  );
});

test('saves a new story, removes the last item, and only then widens the audience', async () => {
  await renderEditScreen();
  await pressButton('Remove photo 1');
  await fillField('Story', 'A leaf');
  await pressButton('Who can see it, Family');
  await pressControl('radio', 'Friends');

  await confirmRemoval('Save and share with Friends');

  await waitUntilClosed();
  const storyChange = { story: 'A leaf', expected_story: '' };
  expect(listWriteRequests()).toEqual([
    { method: 'patch', url: MEMORY_PATH, body: storyChange },
    { method: 'delete', url: `${MEMORY_PATH}/media/media-1` },
    { method: 'patch', url: MEMORY_PATH, body: { ...storyChange, visibility: 'friends' } },
  ]);
});

test('keeps the last item when the server refuses the new story', async () => {
  await renderEditScreen();
  apiMock.onPatch(MEMORY_PATH).reply(409, {
    code: 'story_changed',
    current_memory: buildMemory({ story: 'Her first autumn' }),
  });
  await pressButton('Remove photo 1');
  await fillField('Story', 'A leaf');

  await confirmRemoval();

  await screen.findByText('“Her first autumn”');
  expect(apiMock.history.delete).toEqual([]);
});

test('with a story, removes a replaced item without waiting for the upload', async () => {
  const { device } = await renderEditScreen({ story: 'A leaf' });
  await addPhoto(device);
  await pressButton('Remove photo 1');

  await confirmRemoval();

  await waitUntilClosed();
  expect(apiMock.history.delete).toMatchObject([{ url: `${MEMORY_PATH}/media/media-1` }]);
});
