import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import Papa from "papaparse";
import { createFakeCamera, drawBarcode, filledValue } from "../../e2e/fakeCamera.js";
import { openApp } from "../../e2e/harness.js";
import { toGtin } from "../../src/rules/barcode.js";

const sample = (path) => join(process.env.SAMPLES, path);
// The decoder cannot read this one at any size.
const OUT_OF_FOCUS = "upca-1_1.png";
// A photo with glare reads in only one frame of many.
const PATIENCE_MS = 180_000;

test("photographed barcodes scan through the camera", async (t) => {
  const camera = createFakeCamera();
  const app = await openApp(t, { args: camera.args, before: camera.show });
  app.context.setDefaultTimeout(PATIENCE_MS);
  const scan = async (picture) => {
    await camera.show(app, picture);
    await app.goto("/scan");
  };

  const expected = Papa.parse(await readFile(sample("barcodes/expected.csv"), "utf8"), {
    header: true,
    skipEmptyLines: true,
  });
  for (const { file, format, value } of expected.data) {
    await scan(`data:image/png;base64,${await readFile(sample(`barcodes/${file}`), "base64")}`);
    if (file === OUT_OF_FOCUS) {
      await t.test(`${file} is left unread rather than misread`, async () => {
        await app.page.waitForFunction(() => document.querySelector("video")?.currentTime > 5);
        assert.equal(await app.field("Barcode").count(), 0);
      });
    } else {
      await t.test(`${format} in ${file}`, async () =>
        assert.equal(toGtin(await filledValue(app, "Barcode")), toGtin(value))
      );
    }
  }

  await t.test("a code in the Open Beauty Facts sample fills in its name and first brand", async () => {
    await app.server.loadFile("products", sample("feeds/open-beauty-facts.tsv"));
    await scan(drawBarcode("EAN-13", "3600550362626"));
    assert.match(await filledValue(app, "Name"), /^Douche 3 en 1/);
    assert.equal(await filledValue(app, "Brand"), "L'Oréal");
  });
});
