import { exportScrapbook } from '../../src/scrapbook/exportScrapbook';
import { buildChild } from '../support/builders/accounts';
import { buildRecordEntry, buildRecordPhoto } from '../support/builders/recordBook';
import { createFakeDevice } from '../support/fakes';

const PHOTO_ENTRY = buildRecordEntry({ photo: buildRecordPhoto() });

const runExport = (device, options) =>
  exportScrapbook(device, {
    child: buildChild(),
    entries: [PHOTO_ENTRY],
    onProgress: () => {},
    signal: new AbortController().signal,
    ...options,
  });

const getPrintedHtml = (device) => device.printer.printToFile.mock.calls[0][0];

test('shares a PDF that is named after the child', async () => {
  const device = createFakeDevice();

  await runExport(device);

  expect(device.sharing.shareFile).toHaveBeenCalledWith('file:///cache/Mia’s scrapbook.pdf', {
    title: 'Mia’s scrapbook',
    mimeType: 'application/pdf',
    uti: 'com.adobe.pdf',
  });
});

test.each(['Bean / Mia', 'Bean [^] Mia'])('the file name omits the symbols of %j', async (name) => {
  const device = createFakeDevice();

  await runExport(device, { child: buildChild({ name }) });

  expect(device.files.renameCachedFile.mock.calls[0][1]).toBe('Bean Mia’s scrapbook.pdf');
});

test('markup in an answer stays text', async () => {
  const device = createFakeDevice();

  await runExport(device, { entries: [buildRecordEntry({ text: '<b>Tom & "Jo"</b>' })] });

  expect(getPrintedHtml(device)).toContain('&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;');
});

test('markup in the name stays text', async () => {
  const device = createFakeDevice();

  await runExport(device, { child: buildChild({ name: '<i>Mia' }) });

  expect(getPrintedHtml(device)).not.toContain('<i>');
});

test('every font and image is inlined', async () => {
  const device = createFakeDevice();

  await runExport(device);

  const references = getPrintedHtml(device).match(/(src="|href="|url\()[^;]*/g);
  expect(new Set(references)).toEqual(new Set(['url(data:font/ttf', 'src="data:image/jpeg']));
});

test('a full book of photos that compress badly stays under 20 MB', async () => {
  const device = createFakeDevice();
  // Each resized photo has one base64 character per pixel, more than a JPEG of noise needs.
  device.mediaCompressor.resizeImage.mockImplementation(async (uri, { maxEdgePx }) => {
    device.files.readBase64.mockResolvedValue('A'.repeat(maxEdgePx * maxEdgePx * 0.75));
    return { uri, width: maxEdgePx, height: maxEdgePx * 0.75 };
  });

  await runExport(device, { entries: Array(52).fill(PHOTO_ENTRY) });

  expect(getPrintedHtml(device).length).toBeLessThan(20_000_000);
});

test('deletes the downloaded photo when resizing fails', async () => {
  const device = createFakeDevice({ crypto: { createUuid: () => 'download' } });
  device.mediaCompressor.resizeImage.mockRejectedValue(new Error('Out of memory'));

  await expect(runExport(device)).rejects.toThrow('Out of memory');

  expect(device.files.deleteFile).toHaveBeenCalledWith('file:///cache/download.jpg');
});

test('cancelling stops after the current photo and shares nothing', async () => {
  const device = createFakeDevice();
  const controller = new AbortController();

  await runExport(device, { signal: controller.signal, onProgress: () => controller.abort() });

  expect(device.files.downloadToCache).toHaveBeenCalledTimes(1);
  expect(device.sharing.shareFile).not.toHaveBeenCalled();
});
