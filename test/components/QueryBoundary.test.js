import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createNetworkError, createResponseError } from '../../src/api/errors';
import QueryBoundary from '../../src/components/QueryBoundary';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

const renderBoundary = (query) =>
  renderScreen(() => <QueryBoundary query={query}>{(data) => <Text>{data}</Text>}</QueryBoundary>);

test('a pending query shows a skeleton', async () => {
  await renderBoundary({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed query can be retried', async () => {
  const refetch = jest.fn();
  await renderBoundary({ isError: true, error: createNetworkError(), refetch });

  await pressButton('Try again');

  expect(refetch).toHaveBeenCalledWith();
});

test('cached data stays after a network error', async () => {
  await renderBoundary({ data: 'Cached story', isError: true, error: createNetworkError() });

  expect(screen.getByText('Cached story')).toBeOnTheScreen();
});

test('cached data is hidden after a 403', async () => {
  await renderBoundary({ data: 'Cached story', isError: true, error: createResponseError(403) });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Cached story')).toBeNull();
});
