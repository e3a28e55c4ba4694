import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import AddMemoryScreen from '../../../src/screens/memoryForm/AddMemoryScreen';
import { FORM_KEYS } from '../../../src/uploads/drafts';
import { buildChild } from '../../support/builders/accounts';
import { createFakeDevice } from '../../support/fakes';
import { buildPickedPhoto, buildPickedVideo } from '../../support/fakes/media';
import { fillField, pickFromLibrary, pressButton, pressControl } from '../../support/interactions';
import { mockMemberships } from '../../support/mockRoutes';
import { getCurrentRouteName, renderScreen, waitUntilClosed } from '../../support/renderScreen';
import { createDraft, listEntries, openQueue } from '../../support/uploadQueue';

const SAVE_LABEL = 'Save and share with Family';
const MAY_PHOTO = buildPickedPhoto({ exifDate: '2024:05:10 23:04:00' });
const JUNE_PHOTO = buildPickedPhoto({ exifDate: '2024:06:01 09:00:00' });

/** Returns the memories that a restart would find in the queue. */
const saveMemory = async (device, label = SAVE_LABEL) => {
  await pressButton(label);
  await waitUntilClosed();
  return listEntries(await openQueue(device)).map((entry) => entry.memory);
};

test('saves a photo with its capture date for Family', async () => {
  const { device } = await renderScreen(AddMemoryScreen);

  await pickFromLibrary(device, [MAY_PHOTO]);
  await fillField('Story', '  One leaf ');

  expect(await saveMemory(device)).toMatchObject([
    {
      child_id: 'child-1',
      type: 'photo',
      story: 'One leaf',
      taken_on: '2024-05-10',
      visibility: 'family',
    },
  ]);
});

test.each([
  ['Date from the photo', MAY_PHOTO],
  ['No date in the file, so we used today', buildPickedPhoto({ exifDate: '0000:00:00 00:00:00' })],
])('says where the date came from: %s', async (expectedHint, asset) => {
  const { device } = await renderScreen(AddMemoryScreen);

  await pickFromLibrary(device, [asset]);

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('starts with the album and the date that it was opened from', async () => {
  const params = { albumId: 'album-1', takenOn: '2024-07-01' };
  const { device } = await renderScreen(AddMemoryScreen, { params });

  await pickFromLibrary(device, [buildPickedPhoto()]);

  expect(await saveMemory(device)).toMatchObject([{ album_id: 'album-1', taken_on: '2024-07-01' }]);
});

describe('the toast after saving', () => {
  const saveMayPhoto = async (params) => {
    const view = await renderScreen(AddMemoryScreen, { params });
    await pickFromLibrary(view.device, [MAY_PHOTO]);
    await saveMemory(view.device);
    return view;
  };

  test('names an earlier month', async () => {
    await saveMayPhoto();

    expect(screen.getByText('Memory saved to May 2024')).toBeOnTheScreen();
  });

  test('opens the date of a memory in an earlier month', async () => {
    const { onNavigate } = await saveMayPhoto();

    await pressButton('View');

    expect(onNavigate).toHaveBeenCalledWith('DateView', { childId: 'child-1', date: '2024-05-10' });
  });

  test('has no action when the form returns to that date', async () => {
    await saveMayPhoto({ takenOn: '2024-05-10' });

    expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
  });

  test('names no month for a memory from today', async () => {
    const { device } = await renderScreen(AddMemoryScreen);
    await pickFromLibrary(device, [buildPickedPhoto()]);

    await saveMemory(device);

    expect(screen.getByText('Memory saved')).toBeOnTheScreen();
  });
});

test('refuses a clip over 3 minutes when it is picked', async () => {
  const { device } = await renderScreen(AddMemoryScreen);

  await pickFromLibrary(device, [buildPickedVideo({ durationMs: 200_000 })]);

  expect(screen.getByRole('alert')).toHaveTextContent(/1 video was left out.*3 minutes/);
});

describe('a recording over 3 minutes', () => {
  const LONG_VIDEO = buildPickedVideo({ durationMs: 200_000 });

  const recordLongVideo = async (device = createFakeDevice()) => {
    device.mediaPicker.captureWithCamera.mockResolvedValue([LONG_VIDEO]);
    await renderScreen(AddMemoryScreen, { device });
    await pressControl('radio', 'Video');
    await pressButton('Record a video');
    return device;
  };

  const listDraftItems = async (device) => (await openQueue(device)).findDraft(FORM_KEYS.add).items;

  test('moves to the photo library', async () => {
    const device = await recordLongVideo();

    expect(await screen.findByText(/we saved that one to your phone/)).toBeOnTheScreen();
    expect(device.mediaLibrary.saveFile.mock.calls).toEqual([[expect.stringMatching(/\.mov$/)]]);
    expect(await listDraftItems(device)).toEqual([]);
  });

  test.each([
    ['the permission is denied', 'requestSavePermission', async () => false, /your permission/],
    ['saving fails', 'saveFile', () => Promise.reject(new Error('disk full')), /didn’t save/],
  ])('stays in the draft when %s', async (_description, methodName, method, expectedMessage) => {
    const device = createFakeDevice();
    device.mediaLibrary[methodName].mockImplementation(method);

    await recordLongVideo(device);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await listDraftItems(device)).toMatchObject([{ durationS: 200 }]);
  });

  test('must move to the photo library before its draft can be saved', async () => {
    const device = createFakeDevice();
    device.mediaLibrary.requestSavePermission.mockResolvedValueOnce(false);
    await recordLongVideo(device);
    await screen.findByRole('button', { name: 'Save video to phone', busy: false });
    expect(screen.queryByRole('button', { name: SAVE_LABEL })).toBeNull();

    await pressButton('Save video to phone');

    expect(await screen.findByRole('button', { name: SAVE_LABEL })).toBeOnTheScreen();
  });
});

test.each([
  ['Photo', 'A memory needs at least one photo or video.'],
  ['Note', 'Write a few words for this note.'],
])('does not save an empty %s', async (typeLabel, expectedMessage) => {
  await renderScreen(AddMemoryScreen);
  await pressControl('radio', typeLabel);
  await fillField('Story', '  \n ');

  await pressButton(SAVE_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test.each([
  ['Take a photo', 'requestCameraPermission'],
  ['Choose from library', 'requestLibraryPermission'],
])(
  'offers the system settings when the permission for “%s” is denied',
  async (label, methodName) => {
    const { device } = await renderScreen(AddMemoryScreen);
    device.mediaPicker[methodName].mockResolvedValue(false);

    await pressButton(label);
    await pressButton('Open Settings');

    expect(device.links.openSettings).toHaveBeenCalled();
  },
);

test('names the other members who will see the memory', async () => {
  mockMemberships([
    { user_id: 'user-1', display_name: 'Mum', role: 'parent' },
    { user_id: 'user-2', display_name: 'Dad', role: 'parent' },
    { user_id: 'user-3', display_name: 'Alex', role: 'friend' },
    { user_id: 'user-4', display_name: 'Grandma', role: 'family' },
  ]);

  await renderScreen(AddMemoryScreen);

  expect(await screen.findByText('Dad and Grandma')).toBeOnTheScreen();
});

test('the save button names the chosen audience', async () => {
  const { device } = await renderScreen(AddMemoryScreen);
  await pickFromLibrary(device, [MAY_PHOTO]);

  await pressButton('Who can see it, Family');
  await pressControl('radio', 'Parents only');

  expect(await saveMemory(device, 'Save for parents only')).toMatchObject([
    { visibility: 'parents' },
  ]);
});

test('a follower shares with Family and Friends', async () => {
  const { device } = await renderScreen(AddMemoryScreen, {
    children: [buildChild({ role: 'friend' })],
  });

  await pickFromLibrary(device, [MAY_PHOTO]);

  expect(await saveMemory(device, `${SAVE_LABEL} and Friends`)).toMatchObject([
    { visibility: 'all' },
  ]);
});

test('a follower without can_add gets no form', async () => {
  await renderScreen(AddMemoryScreen, {
    children: [buildChild({ role: 'friend', can_add: false })],
  });

  expect(screen.getByText('Ask a parent first')).toBeOnTheScreen();
});

test.each([
  ['parent', ['child-1', 'child-2']],
  ['family', ['child-2']],
])('choosing a second child with role=%s saves to %j', async (role, expectedChildIds) => {
  const children = [buildChild(), buildChild({ id: 'child-2', name: 'Leo', role })];
  const { device } = await renderScreen(AddMemoryScreen, { children });
  await pickFromLibrary(device, [MAY_PHOTO]);

  await pressButton('Save to Mia');
  await pressControl('checkbox', 'Leo');

  expect((await saveMemory(device, /^Save and share/)).map((memory) => memory.child_id)).toEqual(
    expectedChildIds,
  );
});

test('splits items from several days on request', async () => {
  const { device } = await renderScreen(AddMemoryScreen);
  await pickFromLibrary(device, [MAY_PHOTO, JUNE_PHOTO]);

  await pressControl('switch', 'Split by day');

  expect(await saveMemory(device)).toMatchObject([
    { taken_on: '2024-06-01' },
    { taken_on: '2024-05-10' },
  ]);
});

test('asks before a switch to Note removes the items', async () => {
  const { device } = await renderScreen(AddMemoryScreen);
  await pickFromLibrary(device, [MAY_PHOTO]);

  await pressControl('radio', 'Note');

  expect(await screen.findByText(/takes out 1 photo/)).toBeOnTheScreen();
  expect(device.files.documents.size).toBe(1);
});

test.each([
  ['Keep it', 1],
  ['Delete it', 0],
])('removing a camera photo and choosing “%s” leaves %d stored', async (label, expectedCount) => {
  const { device } = await renderScreen(AddMemoryScreen);
  await pressButton('Take a photo');

  await pressButton('Remove photo 1');
  await pressButton(label);

  expect(device.files.documents.size).toBe(expectedCount);
});

test('removes a library photo without a question', async () => {
  const { device } = await renderScreen(AddMemoryScreen);
  await pickFromLibrary(device, [MAY_PHOTO]);

  await pressButton('Remove photo 1');

  expect(device.files.documents.size).toBe(0);
});

test('an empty form leads to the import for the same child', async () => {
  const { onNavigate } = await renderScreen(AddMemoryScreen, { params: { childId: 'child-1' } });

  await pressButton('Lots to add? Import them by day');

  expect(onNavigate).toHaveBeenCalledWith('ImportByDay', { childId: 'child-1' });
});

test('stays open and says so when the phone cannot store the memory', async () => {
  const { device } = await renderScreen(AddMemoryScreen);
  await pickFromLibrary(device, [MAY_PHOTO]);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));

  await pressButton(SAVE_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Free up some space/);
  expect(getCurrentRouteName()).toBe('Current');
});

test.each([
  ['Keep as a draft', 'Half a thought'],
  ['Discard', undefined],
])('closing with “%s” leaves the stored story %p', async (label, expectedStory) => {
  const { device } = await renderScreen(AddMemoryScreen);
  await fillField('Story', 'Half a thought');

  await pressButton('Close');
  await pressButton(label);

  expect(getCurrentRouteName()).toBe('Previous');
  expect((await openQueue(device)).findDraft(FORM_KEYS.add)?.story).toBe(expectedStory);
});

test('a draft for a child who is no longer accessible is not saved to another child', async () => {
  const device = createFakeDevice();
  await createDraft(await openQueue(device), { childIds: ['removed-child'], assets: [MAY_PHOTO] });
  await renderScreen(AddMemoryScreen, { device });

  await pressButton(SAVE_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent('Choose whose album this goes in.');
});

test('an empty draft from an interrupted pick does not choose the child', async () => {
  const device = createFakeDevice();
  const children = [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })];
  await createDraft(await openQueue(device), { childIds: ['child-1'] });

  await renderScreen(AddMemoryScreen, { device, children, params: { childId: 'child-2' } });

  expect(await screen.findByRole('button', { name: 'Save to Leo' })).toBeOnTheScreen();
});
