import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./harness.js";
import { fillForm, seeTile } from "./products.js";

const pageLanguage = (app) => app.page.getAttribute("html", "lang");

test("the app follows the phone's language", async (t) => {
  const app = await openApp(t, { locale: "es-MX" });
  await app.see("Añade tu primer producto");
  assert.equal(await pageLanguage(app), "es-MX");
});

test("a phone in a language that the app lacks gets English", async (t) => {
  const app = await openApp(t, { locale: "de-DE" });
  await app.see("Add your first product");
  assert.equal(await pageLanguage(app), "en");
});

test("a language loads when it is chosen, survives a reload and can be handed back to the phone", async (t) => {
  const fetched = [];
  const before = ({ context }) => context.on("request", (request) => fetched.push(request.url()));
  const fetchedLanguages = () => fetched.flatMap((url) => url.match(/\/(es|pl)-\w+\.js$/)?.[1] ?? []);
  const app = await openApp(t, { path: "/settings", before });
  await app.role("heading", "Settings").waitFor();
  assert.deepEqual(fetchedLanguages(), []);

  await app.role("radio", "Polski").click();
  await app.role("radio", "Polski").and(app.page.locator("[aria-checked=true]")).waitFor();
  await app.role("heading", "Ustawienia").waitFor();
  assert.equal(await pageLanguage(app), "pl");
  assert.deepEqual(fetchedLanguages(), ["pl"]);

  await app.page.reload();
  await app.role("heading", "Ustawienia").waitFor();
  assert.equal(await pageLanguage(app), "pl");

  await app.role("radio", "Jak w telefonie").click();
  await app.role("heading", "Settings").waitFor();
  assert.equal(await pageLanguage(app), "en-US");
});

test("Polish has its own plurals, dates and money", async (t) => {
  const app = await openApp(t, { locale: "pl-PL", path: "/product/new" });
  await fillForm(app, { Nazwa: "Róż", Cena: "24,50", Waluta: "PLN" });
  await app.role("radio", "Otwarty").click();
  await app.field("PAO w miesiącach").fill("1");
  await app.field("Data otwarcia").fill("2024-01-31");
  await app.press("Zapisz", "Zapisz użycie");
  await seeTile(app, /^Koszt użycia: 24,50\szł$/);
  await seeTile(app, "Zużyj do: 29 lut 2024");
  await app.see("1 miesiąc");

  for (const months of ["2 miesiące", "5 miesięcy", "22 miesiące"]) {
    await app.press("Więcej", "Edytuj");
    await app.field("PAO w miesiącach").fill(months.split(" ")[0]);
    await app.press("Zapisz");
    await app.see(months);
  }
});
