import { setStringAsync } from 'expo-clipboard';

import { clipboard } from '../../src/device/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text unchanged', async () => {
  await clipboard.copyText('K7M2-9QXD');

  expect(setStringAsync).toHaveBeenCalledWith('K7M2-9QXD');
});
