import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import ImportByDayScreen from '../../../src/screens/memoryForm/ImportByDayScreen';
import { getToday } from '../../../src/utils/dates';
import { buildPickedPhoto } from '../../support/fakes/media';
import {
  chooseBothTwins,
  JUNE_PHOTO,
  MAY_PHOTO,
  SAVE_LABEL,
  saveImport,
  TWINS,
} from '../../support/importScreen';
import { chooseDate, pickFromLibrary, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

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
