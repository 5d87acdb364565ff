import assert from "node:assert/strict";
import { test } from "node:test";
import { ROUTES } from "../src/navigation/routes.js";
import { openSeeded } from "./seed.js";

const LOOKS = {
  usual: {},
  narrow: { viewport: { width: 320, height: 640 } },
  "large-text": { args: ["--blink-settings=defaultFontSize=32"] },
  polish: { viewport: { width: 320, height: 640 }, locale: "pl-PL" },
  tablet: { viewport: { width: 1024, height: 768 }, locale: "es-ES" },
};

const pathsIn = ({ product, travelKit }) => {
  const [{ id }] = product;
  const paths = Object.entries(ROUTES).map(([name, { path }]) => [
    name,
    path.replace(":id", name === "Kit" ? travelKit[0].id : id),
  ]);
  const tabs = ["uses", "safety"].map((tab) => [`Product-${tab}`, `product/${id}?tab=${tab}`]);
  return Object.entries({ ...Object.fromEntries([...paths, ...tabs]), Place: `${ROUTES.Place.path}?name=Car` });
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

for (const [look, options] of Object.entries(LOOKS)) {
  test(`every screen fits and is accessible: ${look}`, async (t) => {
    const app = await openSeeded(t, options);
    const faults = [];
    for (const [name, path] of pathsIn(app.collection)) {
      await app.goto(`/${path}`);
      await app.page.getByRole("heading", { level: 1 }).first().waitFor();
      await app.page.waitForTimeout(300);
      await app.inspect(`${look}-${name}`).catch((error) => faults.push(...error.actual));
      faults.push(...(await app.page.evaluate(findFaults)).map((fault) => `${name}: ${fault}`));
    }
    assert.deepEqual(faults, []);
  });
}
