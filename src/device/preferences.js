import AsyncStorage from "@react-native-async-storage/async-storage";

/** Small JSON values. `space` keeps the demo's apart from real ones. */
export const createPreferences = (space) => ({
  get: async (key) => JSON.parse(await AsyncStorage.getItem(`${space}/${key}`)),
  set: (key, value) => AsyncStorage.setItem(`${space}/${key}`, JSON.stringify(value)),
  remove: (key) => AsyncStorage.removeItem(`${space}/${key}`),
});
