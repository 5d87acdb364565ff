import { test } from "node:test";
import { openApp } from "./harness.js";

test("a new user passes onboarding once and can upgrade", async (t) => {
  const app = await openApp(t, { onboarded: false });
  await app.see("Know what you own");
  await app.inspect("onboarding");
  await app.press("Next", "Next");
  await app.see(/Use-by dates are estimates/);
  await app.inspect("onboarding-last");
  await app.press("Not now");
  await app.see("Collection");

  await app.restart("/settings");
  await app.press("Upgrade");
  await app.button("Yearly").click({ trial: true });
  await app.see("No money is charged in this version.");
  await app.inspect("upgrade");
  await app.press("Yearly");
  await app.see("Paid plan");
  await app.inspect("settings");
});

test("a second tab explains itself and leaves the first alone", async (t) => {
  const app = await openApp(t, { path: "/menu" });
  await app.see("Planning");
  await app.inspect("menu");
  const second = await app.context.newPage();
  await second.goto(app.server.url);
  await second.getByText("Already open in another tab").waitFor();
  await app.page.close();
  await second.getByRole("button", { name: "Try again" }).click();
  await second.getByRole("heading", { name: "Collection" }).waitFor();
});
