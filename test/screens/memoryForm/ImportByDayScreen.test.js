import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import ImportByDayScreen from '../../../src/screens/memoryForm/ImportByDayScreen';
import { getToday } from '../../../src/utils/dates';
import { buildChild } from '../../support/builders/accounts';
import { createFakeDevice } from '../../support/fakes';
import { buildPickedPhoto } from '../../support/fakes/media';
import { chooseDate, pickFromLibrary, pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { enqueueMemory, listEntries, openQueue } from '../../support/uploadQueue';

const SAVE_LABEL = 'Save and share with Family';
const MAY_PHOTO = buildPickedPhoto({ exifDate: '2024:05:10 23:04:00' });
const JUNE_PHOTO = buildPickedPhoto({ exifDate: '2024:06:01 09:00:00' });
const TWINS = [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })];

const chooseBothTwins = async () => {
  await pressButton('Save to Mia');
  await pressControl('checkbox', 'Leo');
};

/** Returns the date and the item count of each queued memory. */
const saveImport = async ({ device, onNavigate }) => {
  await pressButton(SAVE_LABEL);
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Main', { screen: 'Home' }));
  return listEntries(await openQueue(device)).map(({ memory, items }) => [
    memory.taken_on,
    items.length,
  ]);
};

test('asks the picker for up to 200 photos and videos', async () => {
  const { device } = await renderScreen(ImportByDayScreen);

  await pickFromLibrary(device, []);

  expect(device.mediaPicker.pickFromLibrary).toHaveBeenCalledWith({
    kinds: ['image', 'video'],
    selectionLimit: 200,
  });
});

test('queues one memory for each day, with at most 20 items', async () => {
  const view = await renderScreen(ImportByDayScreen);

  await pickFromLibrary(view.device, [...Array(21).fill(MAY_PHOTO), JUNE_PHOTO]);

  expect(await saveImport(view)).toEqual([
    ['2024-06-01', 1],
    ['2024-05-10', 20],
    ['2024-05-10', 1],
  ]);
});

test('does not save while an item has no date', async () => {
  const { device } = await renderScreen(ImportByDayScreen);
  await pickFromLibrary(device, [MAY_PHOTO, buildPickedPhoto()]);

  await pressButton(SAVE_LABEL);

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date for the ones that have none.');
});

test('scrolls to the items that have no date on saving', async () => {
  const { device } = await renderScreen(ImportByDayScreen);
  await pickFromLibrary(device, [MAY_PHOTO, buildPickedPhoto()]);
  ScrollView.prototype.scrollTo.mockClear();

  await pressButton(SAVE_LABEL);

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalled());
});

describe('for twins', () => {
  let view;

  beforeEach(async () => {
    view = await renderScreen(ImportByDayScreen, { children: TWINS });
    await pickFromLibrary(view.device, [MAY_PHOTO, JUNE_PHOTO]);
    await chooseBothTwins();
  });

  test('the review names both', () => {
    expect(screen.getByText(/2 photos for Mia and Leo/, { hidden: true })).toBeOnTheScreen();
  });

  test('the confirmation names both', async () => {
    await saveImport(view);

    expect(screen.getByText('Memories for Mia and Leo saved')).toBeOnTheScreen();
  });
});

test('gives the chosen date to every item that had none', async () => {
  const view = await renderScreen(ImportByDayScreen);
  await pickFromLibrary(view.device, [buildPickedPhoto(), MAY_PHOTO, buildPickedPhoto()]);

  await chooseDate('Missing date', '2024-04-02');

  expect(await saveImport(view)).toEqual([
    ['2024-05-10', 1],
    ['2024-04-02', 2],
  ]);
});

test('moves one item to another day', async () => {
  const view = await renderScreen(ImportByDayScreen);
  await pickFromLibrary(view.device, [MAY_PHOTO, MAY_PHOTO]);

  await pressButton('Change the date of photo 2');
  await fireEventAsync(screen.getByTestId('date-picker'), 'confirm', '2024-04-02');

  expect(await saveImport(view)).toEqual([
    ['2024-05-10', 1],
    ['2024-04-02', 1],
  ]);
});

test('opens the date picker at today for an item that has no date', async () => {
  const { device } = await renderScreen(ImportByDayScreen);
  await pickFromLibrary(device, [buildPickedPhoto()]);

  await pressButton('Change the date of photo 1');

  expect(screen.getByTestId('date-picker')).toHaveProp('value', getToday());
});

describe('with a photo that was added before', () => {
  const ADDED_PHOTO = { ...MAY_PHOTO, fingerprint: 'may' };

  const renderOverlappingImport = async (assets) => {
    const device = createFakeDevice();
    const queue = await openQueue(device);
    await queue.completeEntry(await enqueueMemory(queue, { assets: [ADDED_PHOTO] }));
    const view = await renderScreen(ImportByDayScreen, { device, children: TWINS });
    await pickFromLibrary(device, assets);
    return view;
  };

  test('skips it', async () => {
    const view = await renderOverlappingImport([ADDED_PHOTO, JUNE_PHOTO]);

    expect(await saveImport(view)).toEqual([['2024-06-01', 1]]);
  });

  test('asks for no date for it', async () => {
    const view = await renderOverlappingImport([{ ...ADDED_PHOTO, exifDate: null }, JUNE_PHOTO]);

    expect(await saveImport(view)).toEqual([['2024-06-01', 1]]);
  });

  test('adds it again on request', async () => {
    const view = await renderOverlappingImport([ADDED_PHOTO]);

    await pressControl('switch', 'Skip duplicates');

    expect(await saveImport(view)).toEqual([['2024-05-10', 1]]);
  });

  test('adds it only for the child who lacks it', async () => {
    const view = await renderOverlappingImport([ADDED_PHOTO]);
    await chooseBothTwins();

    await saveImport(view);

    expect(listEntries(await openQueue(view.device))).toMatchObject([{ childName: 'Leo' }]);
  });

  test('has no save button when nothing is new', async () => {
    await renderOverlappingImport([ADDED_PHOTO]);

    expect(screen.getByText('Nothing new')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: SAVE_LABEL })).toBeNull();
  });
});
