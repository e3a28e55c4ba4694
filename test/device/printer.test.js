import { Asset } from 'expo-asset';
import { printToFileAsync } from 'expo-print';

import { printer } from '../../src/device/printer';
import { A4_PAGE } from '../../src/scrapbook/pageLayout';

jest.mock('expo-asset', () => ({ Asset: { loadAsync: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

test('prints at the page size, whatever the system font size', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 2 });

  const uri = await printer.printToFile('<p>Hello</p>', A4_PAGE);

  expect(uri).toBe('file:///cache/Print/1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Hello</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('returns the local file of a bundled font', async () => {
  Asset.loadAsync.mockResolvedValue([{ uri: 'raw_font', localUri: 'file:///cache/font.ttf' }]);

  await expect(printer.getFontUri(7)).resolves.toBe('file:///cache/font.ttf');
});
