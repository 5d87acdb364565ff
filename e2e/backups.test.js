import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import Papa from "papaparse";
import { photoPath } from "../src/rules/photos.js";
import { chooseFile, downloadFrom } from "./documents.js";
import { openApp } from "./harness.js";
import { openSeeded } from "./seed.js";

const HOSTILE_NAME = "<b>雪花秀</b> First Care";

const storedSize = ({ page }, path) =>
  page.evaluate(async ([folder, name]) => {
    const space = await (await navigator.storage.getDirectory()).getDirectoryHandle("collection");
    return (await (await (await space.getDirectoryHandle(folder)).getFileHandle(name)).getFile()).size;
  }, path.split("/"));

test("a paid user exports a CSV with a row for each product, and a page to print", async (t) => {
  const prepare = (world, { product }) => world.put("product", [{ id: product[0].id, name: HOSTILE_NAME }]);
  const app = await openSeeded(t, { path: "/settings", prepare });
  const { name, bytes } = await downloadFrom(app, "Export CSV");
  const { data } = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true });
  const kept = app.collection.product.filter(({ deletedAt }) => !deletedAt);
  assert.match(name, /^makeup-inventory-[\d-]{10}\.csv$/);
  assert.deepEqual(data.map(({ id }) => id).sort(), kept.map(({ id }) => id).sort());

  await app.page.evaluate(() => {
    const listen = ({ target }) =>
      target.contentWindow?.addEventListener("beforeprint", () => (window.wasPrinted = true));
    document.addEventListener("load", listen, true);
  });
  await app.press("Export PDF");
  await app.page.waitForFunction(() => window.wasPrinted);
  const frame = app.page.frameLocator("#print-frame");
  await frame.getByText(HOSTILE_NAME).waitFor({ state: "attached" });
  assert.equal(await frame.locator("tbody tr").count(), kept.length);
  assert.ok(
    await frame
      .locator("img")
      .first()
      .evaluate((image) => image.decode().then(() => image.naturalWidth > 0))
  );
  if (process.env.SCREENSHOTS) {
    const paper = await app.context.newPage();
    await paper.setContent(await app.page.locator("#print-frame").getAttribute("srcdoc"));
    await paper.pdf({ path: join(process.env.SCREENSHOTS, "inventory.pdf"), format: "A4" });
  }
});

test("a backup file moves a collection to a free browser, whose own comes back from the safety backup", async (t) => {
  const from = await openSeeded(t, { path: "/settings" });
  await from.button(/^Backup of /).scrollIntoViewIfNeeded();
  await from.inspect("backups-list");
  const { name, bytes } = await downloadFrom(from, "Save backup file");

  const to = await openApp(t, { path: "/import" });
  await chooseFile(to, "Choose file", "mine.csv", "Name\nMy Only Tint");
  await to.press("Import 1 product");
  await to.see("1 product added");
  await to.goto("/settings");
  await chooseFile(to, "Restore from file", name, bytes.subarray(0, bytes.length / 2));
  await to.text(/cut short/).scrollIntoViewIfNeeded();
  await to.inspect("backups-refused");

  await chooseFile(to, "Restore from file", name, bytes);
  await to.see("My Only Tint");
  await to.inspect("backups-confirm");
  await to.press("Restore");
  await to.see("Collection restored");
  await to.restart("/settings");
  const active = from.collection.product.filter(({ status, deletedAt }) => status !== "archived" && !deletedAt);
  await to.see(`Active products: ${active.length} of 20`);
  const path = photoPath(from.collection.photo[0]);
  assert.equal(await storedSize(to, path), await storedSize(from, path));

  await to.press(/^Safety backup of /, "Restore");
  await to.see("Active products: 1 of 20");
});
