import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./harness.js";
import { choosePhotos, seeFileCount, storedPictures } from "./photoFiles.js";
import { drawPicture, measurePreview, previewCutOut } from "./visionSteps.js";

test("a cut-out is previewed, saved without its background, and undone after a restart", async (t) => {
  const app = await openApp(t, { path: "/product/new", viewport: { width: 320, height: 640 } });
  await app.field("Name").fill("Nail Colour");
  await choosePhotos(app, await drawPicture(app, { hasBottle: true }));

  await app.press("Remove background");
  await app.role("progressbar", "Finding the product").waitFor();
  await app.press("Cancel");
  await previewCutOut(app);
  const { width, height, middle } = await measurePreview(app);
  assert.ok(width < 450 && height > 800 && height < 950, `Cropped to the bottle, not ${width} × ${height}`);
  assert.ok(middle[0] > 150 && middle[1] < 90 && middle[3] === 255, `The bottle keeps its colour, not ${middle}`);
  await app.inspect("cut-out-preview");
  await seeFileCount(app, 1);

  await app.press("Use cut-out");
  await app.button("Restore original").waitFor();
  await app.press("Save");
  await app.button("Log use").waitFor();
  await app.inspect("cut-out-detail");
  const alphas = async () => (await storedPictures(app, "photos")).map(({ corner }) => corner[3]).sort();
  assert.deepEqual(await alphas(), [0, 255]);

  await app.restart(new URL(app.page.url()).pathname);
  await app.press("More", "Edit", "Restore original", "Save");
  await seeFileCount(app, 1);
  assert.deepEqual(await alphas(), [255]);
});

test("an engine that cannot load says so, and works when tried again", async (t) => {
  const app = await openApp(t, { path: "/product/new" });
  await choosePhotos(app, await drawPicture(app, { hasBottle: true }));
  await app.button("Remove background").waitFor();
  await app.context.setOffline(true);
  await previewCutOut(app);
  await app.see(/couldn't be processed/);
  await app.inspect("cut-out-failed");

  await app.context.setOffline(false);
  await app.press("Try again");
  await app.inspect("cut-out-working");
  await app.button("Use cut-out").waitFor({ timeout: 240_000 });
  await app.press("Keep original");
  await app.button("Remove background").waitFor();
  await seeFileCount(app, 1);
});

test("a photo of nothing gives no cut-out", async (t) => {
  const app = await openApp(t, { path: "/product/new" });
  await choosePhotos(app, await drawPicture(app));
  await previewCutOut(app);
  await app.see(/No product stands out/);
});
