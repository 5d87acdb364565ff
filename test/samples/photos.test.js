import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { openApp } from "../../e2e/harness.js";
import { choosePhotos, storedPictures } from "../../e2e/photoFiles.js";
import { fillForm } from "../../e2e/products.js";

const sample = (name) => join(process.env.SAMPLES, "photos", `${name}.jpg`);

const addWithPhotos = async (t, names) => {
  const app = await openApp(t, { path: "/product/new" });
  await fillForm(app, { Name: "Daily Shampoo" });
  await choosePhotos(app, names.map(sample));
  await app.press("Save");
  await app.button(`View photo 1 of ${names.length}`).waitFor();
  return app;
};

test("a phone's sideways photo is stored upright and without its location", async (t) => {
  assert.ok(readFileSync(sample("sideways-with-gps")).includes("Exif"));
  const app = await addWithPhotos(t, ["sideways-with-gps"]);
  for (const [folder, side] of Object.entries({ photos: 1600, thumbnails: 480 })) {
    const [{ width, height, bytes }] = await storedPictures(app, folder);
    assert.ok(width < height && height === side, `${folder}: ${width} × ${height}`);
    assert.equal(bytes.includes("Exif"), false);
  }
  await app.inspect("sample-sideways");
});

test("five real photos are there after the browser restarts", async (t) => {
  const app = await addWithPhotos(t, ["jar-00", "bottle-13", "bottle-24", "bottle-52", "jar-02"]);
  await app.restart(new URL(app.page.url()).pathname);
  await app.button("View photo 5 of 5").locator("img").first().waitFor({ state: "attached" });
  const photos = await storedPictures(app, "photos");
  assert.equal(photos.filter(({ width, height }) => Math.max(width, height) <= 1600).length, 5);
  await app.inspect("sample-five");
});
