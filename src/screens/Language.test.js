import { act, screen } from "@testing-library/react-native";
import { createPhone, press, pressRole, showApp } from "../../test/phone";
import { applyLocale, localeFor } from "../components/app/language";
import { selectSettings } from "../store/slices/settings.slice";

const POLAND = { languageTag: "pl-PL", languageCode: "pl", regionCode: "PL", currencyCode: "PLN" };
const MEXICO = { languageCode: "es", regionCode: "MX" };
const GERMANY = { languageCode: "de", regionCode: "DE" };

/** Shows a screen in the language that a launch would pick. */
const launch = async (world, ...route) => {
  await showApp(world, ...route);
  await act(() => applyLocale(localeFor(world.select(selectSettings).language, world.device.getLocales())));
};

test.each([
  [null, [POLAND], "pl-PL"],
  [null, [GERMANY, MEXICO, POLAND], "es-MX"],
  [null, [GERMANY], "en"],
  ["es", [POLAND, MEXICO], "es-MX"],
  ["es", [POLAND], "es"],
])("the choice %s on a phone set to %j is %s", (chosen, phoneLocales, locale) => {
  expect(localeFor(chosen, phoneLocales)).toBe(locale);
});

test("the language follows the phone until Settings names another, which a relaunch keeps", async () => {
  const world = await createPhone({ locale: POLAND });
  await launch(world, "Settings");
  expect(await screen.findByText("Ustawienia")).toBeOnTheScreen();
  await pressRole("radio", "Español");
  expect(await screen.findByText("Ajustes")).toBeOnTheScreen();

  screen.unmount();
  await world.relaunch();
  await launch(world, "Settings");
  expect(await screen.findByText("Ajustes")).toBeOnTheScreen();
  await pressRole("radio", "El del teléfono");
  expect(await screen.findByText("Ustawienia")).toBeOnTheScreen();
});

test.each([
  [1, "1 miesiąc", "29 lut 2024"],
  [2, "2 miesiące", "31 mar 2024"],
  [5, "5 miesięcy", "30 cze 2024"],
  [22, "22 miesiące", "30 lis 2025"],
])("a period of %i reads as %s in Polish, with its date and money", async (paoMonths, period, useBy) => {
  const world = await createPhone({ locale: POLAND });
  const [{ id }] = await world.addProducts([
    { status: "opened", openedAt: "2024-01-31", paoMonths, priceMinor: 2450, currency: "PLN" },
  ]);
  await launch(world, "Product", { id });
  await press("Zapisz użycie");
  expect(await screen.findByText(period)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Zużyj do: ${useBy}`)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Koszt użycia: 24,50\szł$/)).toBeOnTheScreen();
});
