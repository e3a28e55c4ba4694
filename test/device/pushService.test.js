import { pushService } from '../../src/device/pushService';

const ABNORMAL_CLOSE = { code: 1006 };

let registration;
let listener;
let unsubscribe;

const getSocket = () => WebSocket.mock.results.at(-1).value;

beforeEach(() => {
  global.WebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  listener = jest.fn();
  unsubscribe = pushService.onReceive(listener);
  registration = pushService.register({
    socketUrl: 'wss://dandle.test/events',
    accessToken: 'abc',
  });
});

afterEach(() => {
  registration.unregister();
  unsubscribe();
});

test('sends the token in the first message and not in the URL', () => {
  getSocket().onopen();

  expect(WebSocket).toHaveBeenCalledWith('wss://dandle.test/events');
  expect(getSocket().send).toHaveBeenCalledWith('{"access_token":"abc"}');
});

test('passes each event to the listeners', () => {
  getSocket().onmessage({ data: '{"type":"notification"}' });

  expect(listener).toHaveBeenCalledWith({ type: 'notification' });
});

test('reconnects a second after the connection drops', () => {
  getSocket().onclose(ABNORMAL_CLOSE);

  jest.advanceTimersByTime(1000);

  expect(WebSocket).toHaveBeenCalledTimes(2);
});

test('waits longer after a failed reconnection', () => {
  getSocket().onclose(ABNORMAL_CLOSE);
  jest.advanceTimersByTime(1000);

  getSocket().onclose(ABNORMAL_CLOSE);
  jest.advanceTimersByTime(1999);

  expect(WebSocket).toHaveBeenCalledTimes(2);
});

test('resets the delay after a successful reconnection', () => {
  getSocket().onclose(ABNORMAL_CLOSE);
  jest.advanceTimersByTime(1000);
  getSocket().onmessage({ data: '{"type":"resync"}' });

  getSocket().onclose(ABNORMAL_CLOSE);
  jest.advanceTimersByTime(1000);

  expect(WebSocket).toHaveBeenCalledTimes(3);
});

test('reports a refused session and stops reconnecting', () => {
  getSocket().onclose({ code: 4401 });
  jest.runAllTimers();

  expect(listener).toHaveBeenCalledWith({ type: 'session_revocation' });
  expect(WebSocket).toHaveBeenCalledTimes(1);
});

test('unregister cancels a pending reconnection', () => {
  getSocket().onclose(ABNORMAL_CLOSE);

  registration.unregister();
  jest.runAllTimers();

  expect(WebSocket).toHaveBeenCalledTimes(1);
});

test('reconnect replaces the open socket', () => {
  const firstSocket = getSocket();

  registration.reconnect();

  expect(firstSocket.close).toHaveBeenCalled();
  expect(getSocket()).not.toBe(firstSocket);
});
