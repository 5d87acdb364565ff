export const createLocalPreferences = (values = new Map()) => ({
  get: async (key) => JSON.parse(values.get(key) ?? "null"),
  set: async (key, value) => void values.set(key, JSON.stringify(value)),
  remove: async (key) => void values.delete(key),
});
