const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const listeners = new Set();

const emitEvent = (event) => listeners.forEach((listener) => listener(event));

/** Calls `listener` with each event from the server. Returns the unsubscribe function. */
const onReceive = (listener) => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

/**
 * Keeps a WebSocket to `socketUrl` open until `unregister` is called or the server refuses
 * `accessToken`. The server starts each connection with a `resync` event.
 */
const register = ({ socketUrl, accessToken }) => {
  let socket;
  let reconnectTimer;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  const handleMessage = ({ data }) => {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    emitEvent(JSON.parse(data));
  };

  const handleClose = ({ code }) => {
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      emitEvent({ type: 'session_revocation' });
      return;
    }
    reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  };

  const openSocket = () => {
    socket = new WebSocket(socketUrl);
    // The token goes in a message because a URL would be written to access logs.
    socket.onopen = () => socket.send(JSON.stringify({ access_token: accessToken }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  };

  const closeSocket = () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };

  openSocket();
  return {
    reconnect: () => {
      closeSocket();
      openSocket();
    },
    unregister: closeSocket,
  };
};

export const pushService = { register, onReceive };
