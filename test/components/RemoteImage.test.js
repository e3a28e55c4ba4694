import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import RemoteImage from '../../src/components/RemoteImage';
import { TEST_API_URL } from '../support/apiMock';
import { renderScreen } from '../support/renderScreen';

const ONE_HOUR_MS = 3_600_000;

const fetchPath = jest.fn(async () => '/media/new');

const renderPhoto = ({ pathAgeMs }) => {
  const Photo = () => {
    const { data: path } = useQuery({
      queryKey: ['photo'],
      queryFn: fetchPath,
      initialData: '/media/old',
      initialDataUpdatedAt: () => Date.now() - pathAgeMs,
      staleTime: Infinity,
      refetchOnReconnect: false,
    });
    return <RemoteImage path={path} cacheKey="media-1" label="Photo" />;
  };
  return renderScreen(Photo);
};

const failImageLoad = () =>
  fireEventAsync(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'failed' } });

test('an expired URL is replaced under the same cache key', async () => {
  await renderPhoto({ pathAgeMs: ONE_HOUR_MS });

  await failImageLoad();

  await waitFor(() =>
    expect(screen.getByLabelText('Photo').props.source).toMatchObject([
      { uri: `${TEST_API_URL}/media/new`, cacheKey: 'media-1' },
    ]),
  );
});

test('a failure of a fresh URL refetches nothing', async () => {
  await renderPhoto({ pathAgeMs: 0 });

  await failImageLoad();

  expect(fetchPath).not.toHaveBeenCalled();
});

test('an image that failed offline loads again on reconnect', async () => {
  onlineManager.setOnline(false);
  await renderPhoto({ pathAgeMs: 0 });
  await failImageLoad();

  await act(async () => onlineManager.setOnline(true));

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});
