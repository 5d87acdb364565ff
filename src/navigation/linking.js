import { getStateFromPath } from "@react-navigation/native";
import { cleanLink } from "../rules/links";
import { ROUTES } from "./routes";

export const linking = {
  prefixes: ["makeupinventory://"],
  getStateFromPath: (path, config) => getStateFromPath(cleanLink(path), config),
  config: {
    // A link opens over the Collection, so Back always has somewhere to go.
    initialRouteName: "Collection",
    screens: Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path])),
  },
};
