/** A Notifier that records what is scheduled. `pending`, `setPermission`, `setAnswer` and `tap` play the phone's part. */
export const createLocalNotifier = ({ permission = "askable" } = {}) => {
  const scheduled = new Map();
  const listeners = new Set();
  let answer = "granted";
  let tapWaiting = false;

  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission === "askable") permission = answer;
      return permission;
    },
    openSettings: async () => {},
    schedule: async (id, date, body) => void scheduled.set(id, { id, date, body }),
    cancel: async (id) => void scheduled.delete(id),
    pendingIds: async () => [...scheduled.keys()],
    onOpen: (listener) => {
      listeners.add(listener);
      if (tapWaiting) listener();
      tapWaiting = false;
      return () => listeners.delete(listener);
    },
    pending: () => [...scheduled.values()].sort((a, b) => a.date - b.date),
    setPermission: (value) => (permission = value),
    setAnswer: (value) => (answer = value),
    tap: () => {
      tapWaiting = listeners.size === 0;
      listeners.forEach((listener) => listener());
    },
  };
};
