import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { storeMemory } from '../../../src/hooks/memoryCache';
import MediaViewerScreen from '../../../src/screens/memories/MediaViewerScreen';
import { apiMock, TEST_API_URL } from '../../support/apiMock';
import { buildMediaItem, buildMemory } from '../../support/builders/memories';
import { pressButton } from '../../support/interactions';
import { renderScreen, waitUntilClosed } from '../../support/renderScreen';

const PHOTO = buildMediaItem({ id: 'photo-1' });
const VIDEO = buildMediaItem({ id: 'video-1', kind: 'video', duration_s: 42 });

const renderViewer = (mediaIndex) => {
  storeMemory(buildMemory({ media: [PHOTO, VIDEO] }));
  return renderScreen(MediaViewerScreen, { params: { memoryId: 'memory-1', mediaIndex } });
};

test('Next moves from a photo to a playing video', async () => {
  await renderViewer(0);

  await pressButton('Next');

  expect(screen.getByTestId('video-player').props).toMatchObject({
    uri: `${TEST_API_URL}${VIDEO.url}`,
    isActive: true,
  });
});

test('shows that the item is gone when the memory becomes a note', async () => {
  await renderViewer(0);

  await act(async () => storeMemory(buildMemory({ type: 'note', media: [] })));

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('Previous stops the video', async () => {
  await renderViewer(1);

  await pressButton('Previous');

  expect(screen.queryByTestId('video-player')).toBeNull();
});

test('a video with an expired URL plays from a new one', async () => {
  const media = [PHOTO, { ...VIDEO, url: '/media/renewed' }];
  apiMock.onGet('/memories/memory-1').reply(200, buildMemory({ media }));
  await renderViewer(1);

  await fireEventAsync(screen.getByTestId('video-player'), 'error');

  expect(await screen.findByTestId('video-player')).toHaveProp(
    'uri',
    `${TEST_API_URL}/media/renewed`,
  );
});

test('a video that cannot play says so', async () => {
  apiMock.onGet('/memories/memory-1').networkError();
  await renderViewer(1);

  await fireEventAsync(screen.getByTestId('video-player'), 'error');

  expect(screen.getByText(/This video didn’t play/)).toBeOnTheScreen();
});

test('Save to phone saves only the item on screen', async () => {
  const { device } = await renderViewer(1);

  await pressButton('Save to phone');

  await screen.findByText(/saved to your phone/);
  expect(device.files.downloadToCache.mock.calls).toEqual([
    [`${TEST_API_URL}${VIDEO.url}`, expect.any(String)],
  ]);
});

test('Close returns to the memory', async () => {
  await renderViewer(0);

  await pressButton('Close');

  await waitUntilClosed();
});

test.each([
  [403, 'No longer available'],
  [500, 'This didn’t load'],
])('an uncached memory that returns status=%i shows "%s"', async (status, expectedTitle) => {
  apiMock.onGet('/memories/memory-1').reply(status);

  await renderScreen(MediaViewerScreen, { params: { memoryId: 'memory-1', mediaIndex: 0 } });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
