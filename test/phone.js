import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { applyLocale } from "../src/components/app/language";
import { connect } from "../src/db/connect";
import { Shell } from "../src/navigation/Shell";
import { loadDeferred } from "../src/navigation/useDeferred";
import { saveSettings } from "../src/store/slices/settings.slice";
import { dateAt } from "../src/utils/days";
import { createWorld } from "./world";

/** A world whose database goes through expo-sqlite, for a user who has passed onboarding. */
export const createPhone = async ({ onboarded = true, ...options } = {}) => {
  const world = await createWorld({ connection: await connect("test"), ...options });
  await world.dispatch(saveSettings({ onboarded }));
  return world;
};

/** Renders the whole app, opened on a route over the Collection. */
export const renderApp = async (world, name, params) => {
  await Promise.all([applyLocale("en-US"), loadDeferred()]);
  const routes = [{ name: "Collection" }, ...(name ? [{ name, params }] : [])];
  render(<Shell store={world.store} device={world.device} initialState={{ routes }} />);
};

/** The same, once its first reads have ended. */
export const showApp = async (world, name, params) => {
  await renderApp(world, name, params);
  await settle(world);
};

/** Waits for the writes that are under way, and for the screen to show them. */
export const settle = (world) => act(() => world.db.read(() => new Promise((resolve) => setTimeout(resolve))));

export const pressRole = async (role, name) => {
  // An open sheet covers the screen, so its control comes last.
  const control = (await screen.findAllByRole(role, { name })).at(-1);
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

/** Opens a date field and answers the platform's own picker with a day. */
export const pickDay = async (field, day) => {
  if (Platform.OS === "android") {
    mockAndroidDialogDateChange(dateAt(day));
    return press(field);
  }
  await press(field);
  const picker = screen.UNSAFE_getByType("RNDateTimePicker");
  await act(async () => picker.props.onChange({ nativeEvent: { timestamp: dateAt(day).getTime() } }));
  await press("Done");
};
