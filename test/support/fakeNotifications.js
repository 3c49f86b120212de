/**
 * The operating system's notifications in memory, on the test's clock. It outlasts a restart of the app.
 * `promptAnswer` is the permission that the user chooses when asked.
 */
export const createFakeNotifications = ({ permission = 'granted', promptAnswer = 'granted' } = {}) => {
  const pendingRequests = new Map();
  const deliveredRequests = [];
  const pressListeners = new Set();
  let hasUnhandledPress = false;

  const deliverDueRequests = () => {
    for (const request of pendingRequests.values()) {
      if (request.time + notifications.deliveryDelayMs > Date.now()) continue;
      pendingRequests.delete(request.id);
      deliveredRequests.push(request);
    }
  };
  const listPending = () => {
    deliverDueRequests();
    return [...pendingRequests.values()];
  };

  const notifications = {
    permission,
    /** How long after its time the system shows a notification, as with Android's inexact alarms. */
    deliveryDelayMs: 0,
    listPending,
    listDelivered: () => {
      deliverDueRequests();
      return [...deliveredRequests];
    },
    press: () => {
      hasUnhandledPress = pressListeners.size === 0;
      pressListeners.forEach((listener) => listener());
    },

    setChannelName: jest.fn(async () => {}),
    getPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => {
      notifications.permission = promptAnswer;
    }),
    openSettings: jest.fn(async () => {}),
    schedule: jest.fn(async (request) => {
      if (request.time === null) deliveredRequests.push(request);
      else if (request.time > Date.now()) pendingRequests.set(request.id, request);
      else throw new RangeError(`Trigger time ${request.time} is not in the future`);
    }),
    listPendingIds: async () => listPending().map(({ id }) => id),
    cancel: async (id) => void pendingRequests.delete(id),
    clear: async () => {
      pendingRequests.clear();
      deliveredRequests.length = 0;
    },
    addPressListener: (listener) => {
      if (hasUnhandledPress) listener();
      hasUnhandledPress = false;
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
  return notifications;
};
