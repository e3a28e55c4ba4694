import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { DeviceContext } from '../../src/context/DeviceContext';
import { useToday } from '../../src/hooks/useToday';

const MINUTE_MS = 60 * 1000;

const device = { locale: { getTimeZone: jest.fn() } };
const wrapper = ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>;

const renderToday = (timeZone) => {
  device.locale.getTimeZone.mockReturnValue(timeZone);
  return renderHook(useToday, { wrapper }).result;
};

beforeEach(() => jest.setSystemTime(new Date('2024-05-10T18:08:00Z')));

test.each([
  ['America/Los_Angeles', '2024-05-10'],
  ['Pacific/Auckland', '2024-05-11'],
])('at 18:08 UTC on 10 May, today in %s is %s', (timeZone, expectedDate) => {
  expect(renderToday(timeZone).current).toBe(expectedDate);
});

test.each([
  [6, '2024-05-10'],
  [7, '2024-05-11'],
  [7 + 24 * 60, '2024-05-12'],
])('%i minutes after 23:53 in Kathmandu, today is %s', (minuteCount, expectedDate) => {
  const today = renderToday('Asia/Kathmandu');

  act(() => jest.advanceTimersByTime(minuteCount * MINUTE_MS));

  expect(today.current).toBe(expectedDate);
});

test('today follows a time zone change on return to the foreground', () => {
  const today = renderToday('America/Los_Angeles');
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  device.locale.getTimeZone.mockReturnValue('Pacific/Auckland');
  act(() => handleAppStateChange('active'));

  expect(today.current).toBe('2024-05-11');
});
