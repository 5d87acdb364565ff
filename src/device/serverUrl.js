import Constants from "expo-constants";

/** The address built into the app, or in development the computer that serves it. Otherwise there is none. */
export const findServerUrl = () => {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  const port = process.env.EXPO_PUBLIC_SERVER_PORT;
  const host = Constants.expoConfig?.hostUri?.replace(/(:\d+)?(\/.*)?$/, "");
  return port && host ? `http://${host}:${port}` : null;
};
