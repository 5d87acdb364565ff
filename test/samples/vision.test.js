import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { openApp } from "../../e2e/harness.js";
import { choosePhotos } from "../../e2e/photoFiles.js";
import { measurePreview, previewCutOut, scanLabel } from "../../e2e/visionSteps.js";
import { wordsOf } from "../../src/utils/text.js";

const LABELS = join(process.env.SAMPLES, "labels");
const PHOTOS = join(process.env.SAMPLES, "photos");

const lettersOf = (text) => wordsOf(text).join("");

test("at least 90% of the ingredients on real labels are read", async (t) => {
  const app = await openApp(t, { path: "/ingredients" });
  const listed = [];
  const missed = [];
  for (const [file, list] of Object.entries(JSON.parse(readFileSync(join(LABELS, "ingredients.json"), "utf8")))) {
    const started = performance.now();
    const read = lettersOf(await scanLabel(app, join(LABELS, file)));
    t.diagnostic(`${file}: ${Math.round(performance.now() - started)} ms`);
    listed.push(...list.split(", "));
    missed.push(...list.split(", ").filter((ingredient) => !read.includes(lettersOf(ingredient))));
  }
  t.diagnostic(`Found ${listed.length - missed.length} of ${listed.length}. Missed: ${missed.join(", ")}`);
  assert.ok(listed.length > 0 && missed.length <= listed.length / 10);
});

test("every real photo gives a cut-out that the product fills", async (t) => {
  const app = await openApp(t, { path: "/product/new" });
  for (const file of readdirSync(PHOTOS)) {
    await choosePhotos(app, join(PHOTOS, file));
    await previewCutOut(app);
    const { opaque, middle } = await measurePreview(app);
    await app.inspect(`cut-out-${file}`);
    assert.ok(opaque > 0.4 && opaque < 0.95 && middle[3] === 255, `${opaque} of ${file} is opaque`);
    await app.press("Keep original", "Remove photo");
  }
});
