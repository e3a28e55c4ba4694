/** A PushService with no server: `send` records the event and calls the listeners directly. */
export const createFakePushService = () => {
  const listeners = new Set();
  const sentEvents = [];
  let registeredUserId = null;

  return {
    sentEvents,
    register: ({ userId }) => {
      registeredUserId = userId;
      return {
        reconnect: () => {},
        unregister: () => {
          registeredUserId = null;
        },
      };
    },
    onReceive: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    send: async (userId, payload) => {
      sentEvents.push({ userId, payload });
      if (userId === registeredUserId) {
        await Promise.all([...listeners].map((listener) => listener(payload)));
      }
    },
  };
};
