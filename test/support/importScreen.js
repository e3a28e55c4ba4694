import { waitFor } from '@testing-library/react-native';

import { buildChild } from './builders/accounts';
import { buildPickedPhoto } from './fakes/media';
import { pressButton, pressControl } from './interactions';
import { listEntries, openQueue } from './uploadQueue';

export const SAVE_LABEL = 'Save and share with Family';
export const MAY_PHOTO = buildPickedPhoto({ exifDate: '2024:05:10 23:04:00' });
export const JUNE_PHOTO = buildPickedPhoto({ exifDate: '2024:06:01 09:00:00' });
export const TWINS = [buildChild(), buildChild({ id: 'child-2', name: 'Leo' })];

export const chooseBothTwins = async () => {
  await pressButton('Save to Mia');
  await pressControl('checkbox', 'Leo');
};

/** Returns the date and the item count of each queued memory. */
export const saveImport = async ({ device, onNavigate }) => {
  await pressButton(SAVE_LABEL);
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Main', { screen: 'Home' }));
  return listEntries(await openQueue(device)).map(({ memory, items }) => [
    memory.taken_on,
    items.length,
  ]);
};
