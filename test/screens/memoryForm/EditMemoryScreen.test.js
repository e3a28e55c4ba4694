import { act, screen } from '@testing-library/react-native';

import { storeMemory } from '../../../src/hooks/memoryCache';
import { apiMock, createPendingResponse, getRequestBodies } from '../../support/apiMock';
import { buildChild } from '../../support/builders/accounts';
import { buildMemory } from '../../support/builders/memories';
import {
  addPhoto,
  listWriteRequests,
  MEMORY_PATH,
  renderEditScreen,
} from '../../support/editMemory';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { getCurrentRouteName, waitUntilClosed } from '../../support/renderScreen';
import { listEntries, openQueue } from '../../support/uploadQueue';

test('sends only the changed fields', async () => {
  await renderEditScreen({ story: 'A leaf' });

  await fillField('Story', 'Two leaves');
  await pressButton('Save changes');

  await waitUntilClosed();
  expect(getRequestBodies('patch', MEMORY_PATH)).toEqual([
    { story: 'Two leaves', expected_story: 'A leaf' },
  ]);
});

test('queues an added item without a request', async () => {
  const { device } = await renderEditScreen();

  await addPhoto(device);
  await pressButton('Save changes');

  await waitUntilClosed();
  expect(listEntries(await openQueue(device))).toMatchObject([
    { action: 'append', memory: { id: 'memory-1' } },
  ]);
  expect(apiMock.history.patch).toEqual([]);
});

test('limits the pick to the items that still fit', async () => {
  const { device } = await renderEditScreen({ itemCount: 18 });

  await addPhoto(device);

  expect(device.mediaPicker.pickFromLibrary.mock.calls[0][0].selectionLimit).toBe(2);
});

test('removes an item before it widens the audience', async () => {
  await renderEditScreen({ itemCount: 2 });
  await pressButton('Remove photo 2');
  await pressButton('Who can see it, Family');
  await pressControl('radio', 'Friends');

  await pressButton('Save and share with Friends');
  await pressButton('Remove and save');

  await waitUntilClosed();
  expect(listWriteRequests()).toMatchObject([
    { method: 'delete', url: `${MEMORY_PATH}/media/media-2` },
    { method: 'patch' },
  ]);
});

test('without a story, leaves the removal of the last item to the queue', async () => {
  const { device } = await renderEditScreen();
  await addPhoto(device);
  await pressButton('Remove photo 1');

  await pressButton('Save changes');
  await pressButton('Remove and save');

  await waitUntilClosed();
  expect(listEntries(await openQueue(device))).toMatchObject([{ replacedMediaId: 'media-1' }]);
  expect(apiMock.history.delete).toEqual([]);
});

test('refuses a wider audience while a removed item would still be shown', async () => {
  const { device } = await renderEditScreen();
  await addPhoto(device);
  await pressButton('Remove photo 1');

  await pressButton('Who can see it, Family');
  await pressControl('radio', 'Friends');

  expect(screen.getByText(/Save the new photos first/)).toBeOnTheScreen();
});

test('keeps the text when the save fails', async () => {
  await renderEditScreen();
  apiMock.onPatch(MEMORY_PATH).networkError();

  await fillField('Story', 'Two leaves');
  await pressButton('Save changes');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Dandle/);
  expect(screen.getByLabelText('Story')).toHaveDisplayValue('Two leaves');
});

describe('when another parent changes the story during the edit', () => {
  const editConcurrently = async () => {
    await renderEditScreen({ story: 'A leaf' });
    await fillField('Story', 'Two leaves');
    const memory = buildMemory({ id: 'memory-1', can_edit: true, story: 'Her first autumn' });
    await act(async () => storeMemory(memory));
    await screen.findByText('“Her first autumn”');
  };

  test('saving does not overwrite their words', async () => {
    await editConcurrently();

    await pressButton('Save changes');

    expect(apiMock.history.patch).toEqual([]);
  });

  test('Keep both saves both texts', async () => {
    await editConcurrently();

    await pressButton('Keep both');
    await pressButton('Save changes');

    await waitUntilClosed();
    expect(getRequestBodies('patch', MEMORY_PATH)).toEqual([
      { story: 'Her first autumn\n\nTwo leaves', expected_story: 'Her first autumn' },
    ]);
  });
});

describe('when the server refuses a stale story', () => {
  beforeEach(async () => {
    await renderEditScreen({ story: 'A leaf' });
    apiMock.onPatch(MEMORY_PATH).reply(409, {
      code: 'story_changed',
      current_memory: buildMemory({ id: 'memory-1', can_edit: true, story: 'Her first autumn' }),
    });
    await fillField('Story', 'Two leaves');
    await pressButton('Save changes');
  });

  test('both texts are shown', async () => {
    expect(await screen.findByText('“Her first autumn”')).toBeOnTheScreen();
    expect(screen.getByLabelText('Story')).toHaveDisplayValue('Two leaves');
  });

  test('Keep both clears the error', async () => {
    await screen.findByRole('button', { name: 'Save changes', busy: false });

    await pressButton('Keep both');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('closing during a save does not offer to discard what is being sent', async () => {
  await renderEditScreen();
  apiMock.onPatch(MEMORY_PATH).reply(createPendingResponse);
  await fillField('Story', 'Two leaves');
  await pressButton('Save changes');
  await screen.findByRole('button', { name: 'Save changes', busy: true });

  await pressButton('Close');

  expect(getCurrentRouteName()).toBe('Previous');
});

test('a follower without can_add cannot add items', async () => {
  await renderEditScreen({ children: [buildChild({ role: 'family', can_add: false })] });

  await screen.findByLabelText('Story');

  expect(screen.queryByLabelText('Add more')).toBeNull();
});

test('shows no form for a memory that the user may not edit', async () => {
  await renderEditScreen({ can_edit: false });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
