import assert from "node:assert/strict";
import { existsSync, mkdirSync } from "node:fs";
import { delimiter, join, resolve } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { chromium } from "playwright-core";
import { ROOT } from "../scripts/run.js";
import { webSite } from "../server/site.js";
import { scratchFolder } from "../test/scratch.js";
import { startTestServer } from "../test/server.js";

const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const QUIET_FLAGS = [
  "--disable-gpu",
  "--disable-quic",
  "--disable-background-networking",
  "--disable-component-update",
];
const ELSEWHERE = /^(https?|wss?):\/\/(?!(127\.0\.0\.1|localhost)[:/])/;
const PATIENCE_MS = 30_000;

export const WEB_DIR = resolve(ROOT, process.env.WEB_DIR ?? "dist");

export const findChromium = () => {
  const candidates = process.env.PATH.split(delimiter).flatMap((folder) =>
    BROWSER_NAMES.map((name) => join(folder, name))
  );
  const found = process.env.CHROMIUM ?? candidates.find(existsSync);
  assert.ok(found, "Install Chromium, or set CHROMIUM to its path.");
  return found;
};

/** A phone-sized Chromium on a profile folder, which can find no host but this machine. `options` are Playwright's. */
export const launchPhone = (profile, { args = [], ...options } = {}) =>
  chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    args: [...QUIET_FLAGS, "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost", ...args],
    ...options,
  });

// Runs in the page: what a returning user's browser would already hold.
const presetStorage = (entries) => {
  if (!location.protocol.startsWith("http") || localStorage.getItem("preset")) return;
  for (const [key, value] of Object.entries(entries)) localStorage.setItem(`collection/${key}`, JSON.stringify(value));
  localStorage.setItem("preset", "done");
};

// Runs in the page. The Collection shows before its records are read, with a blank in place of their count.
const hasLaunched = () =>
  !!document.querySelector("h1") && document.querySelector("h1 + [aria-live]")?.textContent.trim() !== "";

const presets = ({ onboarded, paid, settings }) => {
  const bought = { kind: "lifetime", expiresAt: null };
  return {
    settings: { onboarded, ...settings },
    ...(paid && {
      "billing.purchase": bought,
      entitlement: { entitlement: { tier: "paid", ...bought }, hasBeenPaid: true },
    }),
  };
};

/**
 * Opens the web build on the real server for one test, and closes both after it. The test fails on a page error or
 * a request that would leave this machine. `before(app)` runs before the first page loads.
 */
export const openApp = async (t, options = {}) => {
  const { path = "/", onboarded = true, paid, settings, server: given, now, before, ...browser } = options;
  const server = given ?? (await startTestServer({ site: webSite(WEB_DIR) }));
  const profile = scratchFolder();
  const faults = [];

  const start = async () => {
    app.context = await launchPhone(profile, browser);
    app.context.setDefaultTimeout(PATIENCE_MS);
    app.context.on("weberror", (fault) => faults.push(fault.error().stack));
    app.context.on("request", (request) => ELSEWHERE.test(request.url()) && faults.push(`Request to ${request.url()}`));
    await app.context.addInitScript(presetStorage, presets({ onboarded, paid, settings }));
    if (now) await app.context.clock.setSystemTime(now);
    app.page = app.context.pages()[0];
  };

  const app = {
    server,
    goto: async (to) => {
      await app.page.goto(server.url + to);
      if (to === "/") await app.page.waitForFunction(hasLaunched);
    },
    role: (role, name) => app.page.getByRole(role, { name, exact: typeof name === "string" }),
    button: (name) => app.role("button", name),
    field: (name) => app.page.getByLabel(name, { exact: true }).filter({ visible: true }),
    text: (text) => app.page.getByText(text, { exact: typeof text === "string" }).filter({ visible: true }),
    /** Presses buttons by name, one after another. An open sheet covers the screen, so its button comes last. */
    press: async (...names) => {
      for (const name of names) await app.button(name).last().click();
    },
    see: (text) => app.text(text).first().waitFor(),
    gone: (text) => app.text(text).first().waitFor({ state: "detached" }),
    /** Closes the browser and opens it again on the same profile. */
    restart: async (to = "/") => {
      await app.context.close();
      await start();
      await app.goto(to);
    },
    /** Fails on a serious axe finding. With SCREENSHOTS set to a folder, saves a picture there too. */
    inspect: async (name) => {
      if (process.env.SCREENSHOTS) {
        mkdirSync(process.env.SCREENSHOTS, { recursive: true });
        await app.page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
      }
      const { violations } = await new AxeBuilder({ page: app.page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
      assert.deepEqual(
        serious.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`),
        []
      );
    },
  };

  t.after(async () => {
    await app.context?.close();
    if (!given) await server.close();
    assert.deepEqual(faults, []);
  });
  await start();
  await before?.(app);
  await app.goto(path);
  return app;
};
