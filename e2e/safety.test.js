import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./harness.js";
import { addProduct } from "./products.js";

const DISCLAIMER = /Matches may be incomplete/;

const recall = (recall_number, product_description, reason_for_recall, report_date) => ({
  recall_number,
  product_description,
  reason_for_recall,
  report_date,
  recalling_firm: "Solaire Brands Inc.",
});

const RECALLS = JSON.stringify({
  results: [
    recall(
      "D-0101-2025",
      "Solaire Aqua Veil body mist sunscreen BROAD SPECTRUM SPF 50, Avobenzone (3%), NET WT. 5 OZ aerosol can",
      "Chemical contamination: benzene was found in some lots.",
      "20250312"
    ),
    recall("D-0102-2024", "Clarifying foam cleanser, UPC 0 12345 67890 5", "The can may leak.", "20241002"),
  ],
});

test("a product added today meets an old recall, and the match stays readable offline", async (t) => {
  const asked = [];
  const app = await openApp(t, {
    path: "/safety",
    now: new Date(2026, 5, 15, 10),
    before: async ({ server, context }) => {
      await server.load("notices", RECALLS);
      context.on(
        "request",
        (request) => request.url().includes("/notices") && asked.push(new URL(request.url()).search)
      );
    },
  });
  await app.see("No matches");
  await app.inspect("safety-none");
  await addProduct(app, { Name: "Aqua Veil Body Mist SPF 50", Brand: "Solaire" });
  await addProduct(app, { Name: "Face wash", Barcode: "012345678905" });
  await app.press("Back", "Menu", /^Safety notices.*2 new/);
  await app.see("2 possible matches");
  await app.inspect("safety");
  await app.press(/^Aqua Veil.*benzene/);
  await app.see("Recalled by Solaire Brands Inc.");
  await app.inspect("safety-product");
  assert.deepEqual(asked, ["?since="]);

  await app.context.clock.setSystemTime(new Date(2026, 5, 20, 10));
  await app.context.setOffline(true);
  await app.press("Back", "Back");
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.press("Menu", "Safety notices");
  await app.see(/Couldn't reach the server/);
  await app.see(/^Last checked Jun 15, 2026/);
  await app.see(DISCLAIMER);
  await app.button(/^Face wash.*Same barcode/).waitFor();
  await app.inspect("safety-offline");
});

test("a server with no notices is Not checked", async (t) => {
  const app = await openApp(t, { path: "/safety" });
  await app.see("Not checked");
  await app.see(DISCLAIMER);
  assert.equal(await app.text("No matches").count(), 0);
  await app.inspect("safety-unchecked");
  await app.server.load("notices", RECALLS);
  await app.press("Try again");
  await app.see(/^Last checked/);
});
