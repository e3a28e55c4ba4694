import { act, screen } from '@testing-library/react-native';

import ImportByDayScreen from '../../../src/screens/memoryForm/ImportByDayScreen';
import { splitIntoChunks } from '../../../src/utils/arrays';
import { createFakeDevice } from '../../support/fakes';
import { startFakeMemoryServer } from '../../support/fakes/memoryServer';
import {
  chooseBothTwins,
  JUNE_PHOTO,
  MAY_PHOTO,
  SAVE_LABEL,
  saveImport,
  TWINS,
} from '../../support/importScreen';
import { pickFromLibrary, pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { enqueueMemory, listEntries, openQueue, runProcessor } from '../../support/uploadQueue';

const waitForDuplicateCheck = () => act(() => jest.advanceTimersByTimeAsync(100));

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
