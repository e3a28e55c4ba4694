import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import ImportByDayScreen from '../../../src/screens/memoryForm/ImportByDayScreen';
import { splitIntoChunks } from '../../../src/utils/arrays';
import { getToday } from '../../../src/utils/dates';
import { buildChild } from '../../support/builders/accounts';
import { createFakeDevice } from '../../support/fakes';
import { buildPickedPhoto } from '../../support/fakes/media';
import { startFakeMemoryServer } from '../../support/fakes/memoryServer';
import { chooseDate, pickFromLibrary, pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { enqueueMemory, listEntries, openQueue, runProcessor } from '../../support/uploadQueue';

const SAVE_LABEL = 'Save and share with Family';
const MAY_PHOTO = buildPickedPhoto({ exifDate: '2024:05:10 23:04:00' });
const JUNE_PHOTO = buildPickedPhoto({ exifDate: '2024:06:01 09:00:00' });
const TWINS = [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })];

const waitForDuplicateCheck = () => act(() => jest.advanceTimersByTimeAsync(100));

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
  const ALL_DAYS = [
    ['2024-06-01', 1],
    ['2024-05-10', 1],
  ];

  let device;
  let server;

  const buildDistinctPhotos = (length) =>
    Array.from({ length }, (_, index) => ({ ...MAY_PHOTO, fingerprint: `photo-${index}` }));

  const sendAssets = async (allAssets) => {
    const queue = await openQueue(device);
    for (const assets of splitIntoChunks(allAssets, 20)) {
      await enqueueMemory(queue, { assets });
    }
    await runProcessor(device, queue);
  };

  const renderOverlappingImport = async (assets) => {
    const view = await renderScreen(ImportByDayScreen, { device, children: TWINS });
    await pickFromLibrary(device, assets);
    await waitForDuplicateCheck();
    return view;
  };

  const delayLookups = () => {
    server.intercept = (_request, respond) =>
      new Promise((resolve) => setTimeout(() => resolve(respond()), 1000));
  };

  beforeEach(async () => {
    jest.clearAllTimers();
    device = createFakeDevice();
    server = startFakeMemoryServer(device);
    await sendAssets([ADDED_PHOTO]);
  });

  test('skips it', async () => {
    const view = await renderOverlappingImport([ADDED_PHOTO, JUNE_PHOTO]);

    expect(await saveImport(view)).toEqual([['2024-06-01', 1]]);
  });

  describe.each([
    ['the album no longer has it', () => server.memories.clear()],
    [
      'its memory has moved',
      () => server.memories.forEach((memory) => Object.assign(memory, { child_id: 'child-2' })),
    ],
    ['the server cannot confirm it', () => Object.assign(server, { intercept: async () => [503] })],
  ])('when %s', (_description, changeServer) => {
    test('the review does not skip it', async () => {
      changeServer();

      await renderOverlappingImport([ADDED_PHOTO]);

      expect(screen.getByText('1 memory')).toBeOnTheScreen();
    });

    test('saving adds it, although the review had skipped it', async () => {
      const view = await renderOverlappingImport([ADDED_PHOTO, JUNE_PHOTO]);

      changeServer();

      expect(await saveImport(view)).toEqual(ALL_DAYS);
    });
  });

  test('asks for its date if it stops being a duplicate on saving', async () => {
    await renderOverlappingImport([{ ...ADDED_PHOTO, exifDate: null }, JUNE_PHOTO]);
    server.memories.clear();

    await pressButton(SAVE_LABEL);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Choose a date/);
  });

  test('saving waits for a pending check', async () => {
    delayLookups();
    const view = await renderOverlappingImport([ADDED_PHOTO, JUNE_PHOTO]);

    expect(await saveImport(view)).toEqual([['2024-06-01', 1]]);
  });

  test('stays open if a check that was pending on saving finds nothing new', async () => {
    delayLookups();
    const { onNavigate } = await renderOverlappingImport([ADDED_PHOTO]);

    await pressButton(SAVE_LABEL);

    await screen.findByText('Nothing new');
    expect(onNavigate).not.toHaveBeenCalled();
  });

  test('skipped items do not count towards the limit', async () => {
    const assets = buildDistinctPhotos(200);
    await sendAssets(assets);
    const view = await renderOverlappingImport(assets);
    device.mediaPicker.pickFromLibrary.mockResolvedValueOnce([JUNE_PHOTO]);

    await pressButton('Add more');

    expect(await saveImport(view)).toEqual([['2024-06-01', 1]]);
  });

  test('the confirmation does not count skipped items', async () => {
    const view = await renderOverlappingImport([ADDED_PHOTO, ...buildDistinctPhotos(20)]);

    await saveImport(view);

    expect(screen.getByText('Memory saved to May 2024')).toBeOnTheScreen();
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

test.each([
  [null, 'Nothing new'],
  [{ code: 'forbidden', itemId: null }, '1 memory'],
])('a photo in a queue entry with failure=%j gives "%s"', async (failure, heading) => {
  const assets = [{ ...MAY_PHOTO, fingerprint: 'may' }];
  const device = createFakeDevice();
  const queue = await openQueue(device);
  const entry = await enqueueMemory(queue, { assets });
  await queue.updateEntry(entry.id, () => ({ failure }));
  await renderScreen(ImportByDayScreen, { device });

  await pickFromLibrary(device, assets);
  await waitForDuplicateCheck();

  expect(screen.getByText(heading)).toBeOnTheScreen();
});

describe('the heading and "Add more"', () => {
  const defaultWindow = Dimensions.get('window');

  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  const renderSummary = async (fontScale) => {
    Dimensions.set({ window: { ...defaultWindow, width: 390, fontScale } });
    const { device } = await renderScreen(ImportByDayScreen);
    await pickFromLibrary(device, [MAY_PHOTO]);
    return screen.getByTestId('import-summary');
  };

  test('share a row', async () => {
    expect(await renderSummary(1)).toHaveStyle({ flexDirection: 'row' });
  });

  test('stack with large text', async () => {
    expect(await renderSummary(2)).not.toHaveStyle({ flexDirection: 'row' });
  });
});
