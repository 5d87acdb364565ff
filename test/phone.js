import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { applyLocale } from "../src/components/app/language";
import { connect } from "../src/db/connect";
import { Shell } from "../src/navigation/Shell";
import { loadDeferred } from "../src/navigation/useDeferred";
import { saveSettings } from "../src/store/slices/settings.slice";
import { createWorld } from "./world";

/** A world whose database goes through expo-sqlite, for a user who has passed onboarding. */
export const createPhone = async ({ onboarded = true, ...options } = {}) => {
  const world = await createWorld({ connection: await connect("test"), ...options });
  await world.dispatch(saveSettings({ onboarded }));
  return world;
};

/** Renders the whole app, opened on a route over the Collection. */
export const showApp = async (world, name, params) => {
  await Promise.all([applyLocale("en-US"), loadDeferred()]);
  const routes = [{ name: "Collection" }, ...(name ? [{ name, params }] : [])];
  render(<Shell store={world.store} device={world.device} initialState={{ routes }} />);
  await settle(world);
};

/** Waits for the writes that are under way, and for the screen to show them. */
export const settle = (world) => act(() => world.db.read(() => new Promise((resolve) => setTimeout(resolve))));

export const pressRole = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
};

/** Presses buttons by name, one after another. */
export const press = async (...names) => {
  for (const name of names) await pressRole("button", name);
};

export const fill = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
};
