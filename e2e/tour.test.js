import assert from "node:assert/strict";
import { test } from "node:test";
import { en } from "../src/data/locales/en.js";
import { pl } from "../src/data/locales/pl.js";
import { ROUTES } from "../src/navigation/routes.js";
import { openSeeded } from "./seed.js";

const LOOKS = {
  usual: {},
  narrow: { viewport: { width: 320, height: 640 } },
  "large-text": { args: ["--blink-settings=defaultFontSize=32"] },
  polish: { viewport: { width: 320, height: 640 }, locale: "pl-PL" },
  tablet: { viewport: { width: 1024, height: 768 }, locale: "es-ES" },
};

const TEXTS = { "pl-PL": pl };

// Each sheet's screen, then the locale keys of the controls that open it.
const SHEETS = {
  sort: ["Collection", "catalogue.sortedBy.useBy"],
  more: ["Product", "catalogue.detail.more"],
  move: ["Product", "catalogue.detail.more", "catalogue.move"],
  delete: ["Product", "catalogue.detail.more", "common.delete"],
  repurchase: ["Product", "common.fields.repurchaseNote"],
  goal: ["Product-uses", "uses.goal.title"],
  photo: ["ProductNew", "photos.add"],
  type: ["ProductNew", "common.fields.type"],
  colour: ["ProductNew", "shades.pickColor"],
  currency: ["ProductNew", "catalogue.form.listCodes"],
  day: ["Today", "uses.today.pickDay"],
  temperature: ["Storage", "heat.byHand.open"],
  kit: ["Kits", "planning.kits.new"],
  picker: ["Kit", "planning.kits.add"],
  wish: ["Wishlist", "planning.wishlist.add"],
  heat: ["Settings", "heat.settings.switch"],
  server: ["Settings", "heat.server.address"],
};

const pathsIn = ({ product, travelKit }) => {
  const [{ id }] = product;
  const paths = Object.entries(ROUTES).map(([name, { path }]) => [
    name,
    path.replace(":id", name === "Kit" ? travelKit[0].id : id),
  ]);
  const tabs = ["uses", "safety"].map((tab) => [`Product-${tab}`, `product/${id}?tab=${tab}`]);
  return { ...Object.fromEntries([...paths, ...tabs]), Place: `${ROUTES.Place.path}?name=Car` };
};

// Runs in the page: text that leaves the screen without a sideways scroller, a raw locale key, or a small target.
const findFaults = () => {
  const isShown = (element) => element.checkVisibility({ visibilityProperty: true });
  const scrollsSideways = (element) =>
    !!element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  const faults = [];
  for (const element of [...document.querySelectorAll("[dir=auto]")].filter(isShown)) {
    const { left, right } = element.getBoundingClientRect();
    const text = element.textContent;
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element)) faults.push(`Off screen: ${text}`);
    if (/^[a-z]+(\.[a-zA-Z]+)+$|{{/.test(text)) faults.push(`Untranslated: ${text}`);
  }
  for (const control of [
    ...document.querySelectorAll("[role=button], [role=radio], [role=tab], [role=checkbox]"),
  ].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    // Seven days cannot each be 44 wide on a narrow phone.
    if (height < 43.5 || width < Math.min(43.5, (innerWidth - 80) / 7))
      faults.push(`Small target: ${control.ariaLabel ?? control.textContent}`);
  }
  return faults;
};

const faultsOf = async (app, name) => {
  await app.page.waitForTimeout(300);
  const inaccessible = await app.inspect(name).then(
    () => [],
    ({ actual }) => actual
  );
  return [...inaccessible, ...(await app.page.evaluate(findFaults)).map((fault) => `${name}: ${fault}`)];
};

const pressByKey = (app, texts, key) => {
  const name = key.split(".").reduce((group, part) => group[part], texts);
  const control = app.page.getByRole("button", { name }).or(app.page.getByRole("switch", { name }));
  return control.last().click();
};

for (const [look, options] of Object.entries(LOOKS)) {
  test(`every screen fits and is accessible: ${look}`, async (t) => {
    const app = await openSeeded(t, options);
    const faults = [];
    for (const [name, path] of Object.entries(pathsIn(app.collection))) {
      await app.goto(`/${path}`);
      await app.page.getByRole("heading", { level: 1 }).first().waitFor();
      faults.push(...(await faultsOf(app, `${look}-${name}`)));
    }
    assert.deepEqual(faults, []);
  });
}

for (const look of ["large-text", "polish"]) {
  test(`sheets fit and are accessible: ${look}`, async (t) => {
    const app = await openSeeded(t, LOOKS[look]);
    const faults = [];
    for (const [name, [screen, ...keys]] of Object.entries(SHEETS)) {
      await app.goto(`/${pathsIn(app.collection)[screen]}`);
      for (const key of keys) await pressByKey(app, TEXTS[LOOKS[look].locale] ?? en, key);
      await app.page.getByRole("dialog").waitFor();
      faults.push(...(await faultsOf(app, `${look}-sheet-${name}`)));
    }
    assert.deepEqual(faults, []);
  });
}
