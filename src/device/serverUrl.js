import Constants from "expo-constants";
import { TurboModuleRegistry } from "react-native";

// Expo Go is told the host. A debug build knows only where its script came from.
const developmentHost = () => {
  const script = TurboModuleRegistry.get("SourceCode")?.getConstants().scriptURL;
  return (Constants.expoConfig?.hostUri ?? script?.match(/^https?:\/\/([^/]+)/)?.[1])?.replace(/(:\d+)?(\/.*)?$/, "");
};

/** The address built into the app, or in development the computer that serves it. Otherwise there is none. */
export const findServerUrl = () => {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  const port = process.env.EXPO_PUBLIC_SERVER_PORT;
  const host = port && developmentHost();
  return host ? `http://${host}:${port}` : null;
};
