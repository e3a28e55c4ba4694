import { addEventListener } from 'expo-linking';

import { links } from '../../src/device/links';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn() }));

test('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  addEventListener.mockImplementation((_type, handleEvent) =>
    handleEvent({ url: 'dandle://invite/A' }),
  );

  links.subscribe(listener);

  expect(listener).toHaveBeenCalledWith('dandle://invite/A');
});

test('removes the native subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  addEventListener.mockReturnValue(subscription);
  const unsubscribe = links.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
