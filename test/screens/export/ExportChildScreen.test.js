import { screen } from '@testing-library/react-native';

import ExportChildScreen from '../../../src/screens/export/ExportChildScreen';
import { apiMock } from '../../support/apiMock';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const EXPORT_PATH = '/children/child-1/export';
const ARCHIVE_URL = 'https://dandle.test/archive?token=abc';

const renderExport = () => renderScreen(ExportChildScreen, { params: { childId: 'child-1' } });

beforeEach(() => {
  const summary = { memory_count: 300, photo_count: 1200, video_count: 1, media_bytes: 2.3e9 };
  apiMock.onGet(EXPORT_PATH).reply(200, summary);
  apiMock.onPost(EXPORT_PATH).reply(200, { url: '/archive?token=abc' });
});

test('shows what the export holds and its size', async () => {
  await renderExport();

  expect(await screen.findByText('1,200 photos and 1 video')).toBeOnTheScreen();
  expect(screen.getByText(/^2\.3 GB/)).toBeOnTheScreen();
});

test('opens a new link in the browser', async () => {
  const { device } = await renderExport();

  await pressButton('Download album');

  expect(await screen.findByText(/Your browser is downloading/)).toBeOnTheScreen();
  expect(device.links.openUrl).toHaveBeenCalledWith(ARCHIVE_URL);
});

test('copies a link for a computer', async () => {
  const { device } = await renderExport();

  await pressButton('Download on a computer instead');
  await pressButton('Copy link');

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
  expect(device.clipboard.copyText).toHaveBeenCalledWith(ARCHIVE_URL);
});

test('gives the cause when the link cannot be created', async () => {
  apiMock.onPost(EXPORT_PATH).networkError();
  await renderExport();

  await pressButton('Download album');

  expect(await screen.findByText(/can’t reach Dandle/)).toBeOnTheScreen();
});
