/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToday } from '../../src/hooks/useToday';

const HOUR_MS = 60 * 60 * 1000;

const returnToForeground = () => act(() => AppState.addEventListener.mock.lastCall[1]('active'));

beforeEach(() => {
  globalThis.setTimeZone('America/Los_Angeles');
  jest.useFakeTimers({ now: new Date(2024, 4, 10, 23, 0) });
});

afterEach(() => jest.useRealTimers());

test('today is the local date when UTC has reached tomorrow', () => {
  const { result } = renderHook(useToday);

  expect(result.current).toBe('2024-05-10');
});

test.each([
  [1, '2024-05-11'],
  [25, '2024-05-12'],
])('%i hours after 23:00, today has changed to %s', (hourCount, expectedDate) => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(hourCount * HOUR_MS));

  expect(result.current).toBe(expectedDate);
});

test('today follows a time zone change on return to the foreground', () => {
  const { result } = renderHook(useToday);

  globalThis.setTimeZone('Pacific/Auckland');
  returnToForeground();

  expect(result.current).toBe('2024-05-11');
});
