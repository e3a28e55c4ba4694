import { useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createNetworkError, createResponseError } from '../../src/api/errors';
import { queryClient } from '../../src/api/queryClient';
import OfflineBanner from '../../src/components/OfflineBanner';
import { renderScreen } from '../support/renderScreen';

const fetchTitle = jest.fn(async () => 'Fetched');

const CachedScreen = () => {
  useQuery({ queryKey: ['title'], queryFn: fetchTitle, initialData: 'Cached' });
  return <OfflineBanner />;
};

const failRefetch = (error) => {
  fetchTitle.mockRejectedValueOnce(error);
  return act(() => queryClient.refetchQueries({ queryKey: ['title'] }));
};

test.each([
  ['does not answer', createNetworkError('Connection refused')],
  ['is down behind its proxy', createResponseError(502, 'Bad Gateway')],
])('says that the data is saved data when the server %s', async (_description, error) => {
  await renderScreen(CachedScreen);

  await failRefetch(error);

  expect(screen.getByRole('status')).toHaveTextContent(/Reconnecting to Dandle/);
});

test('shows nothing after a refusal', async () => {
  await renderScreen(CachedScreen);

  await failRefetch(createResponseError(403, { code: 'forbidden' }));

  expect(screen.queryByRole('status')).toBeNull();
});

test('disappears without a user action once the server answers again', async () => {
  await renderScreen(CachedScreen);
  await failRefetch(createNetworkError('Connection refused'));

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  await waitFor(() => expect(queryClient.getQueryData(['title'])).toBe('Fetched'));
  expect(screen.queryByRole('status')).toBeNull();
});
