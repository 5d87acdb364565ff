import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "./harness.js";
import { choosePhotos, seeFileCount, storedPictures } from "./photoFiles.js";
import { fillForm, rowOf } from "./products.js";

const [RED, GREEN, BLUE, CLEAR] = ["#c80000", "#00c800", "#0000c8", "#00000000"];

/** A picture in two halves. */
const draw = async ({ page }, { left, right = left, width = 900, height = 600, mimeType = "image/jpeg" }) => {
  const address = await page.evaluate(
    ([halves, size, type]) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const pen = canvas.getContext("2d");
      halves.forEach((fillStyle, half) =>
        Object.assign(pen, { fillStyle }).fillRect((half * size.width) / 2, 0, size.width / 2, size.height)
      );
      return canvas.toDataURL(type);
    },
    [[left, right], { width, height }, mimeType]
  );
  return { name: `picture.${mimeType.slice(6)}`, mimeType, buffer: Buffer.from(address.split(",")[1], "base64") };
};

// An EXIF block that says "turn a quarter clockwise" and "north of the equator".
const SIDEWAYS_WITH_GPS = Buffer.from(
  `ffe1 0040 457869660000 4d4d002a00000008
   0002 011200030000000100060000 882500040000000100000026 00000000
   0001 00010002000000024e000000 00000000`.replace(/\s/g, ""),
  "hex"
);

const withExif = ({ buffer, ...file }) => ({
  ...file,
  buffer: Buffer.concat([buffer.subarray(0, 2), SIDEWAYS_WITH_GPS, buffer.subarray(2)]),
});

const strongest = (channels) => [RED, GREEN, BLUE][channels.indexOf(Math.max(...channels.slice(0, 3)))];

const colorsIn = async (locator) => {
  const corners = await locator.locator("img").evaluateAll((images) =>
    Promise.all(
      images.map(async ({ src }) => {
        const pen = new OffscreenCanvas(1, 1).getContext("2d");
        pen.drawImage(await createImageBitmap(await (await fetch(src)).blob()), -10, -10);
        return [...pen.getImageData(0, 0, 1, 1).data];
      })
    )
  );
  return corners.map(strongest);
};

const centreOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
};

const drag = async ({ page }, from, to, holdMs = 0) => {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
};

const openForm = async (t, options) => {
  const app = await openApp(t, options);
  await app.press("Add product");
  await fillForm(app, { Name: "Velvet Lip Colour" });
  return app;
};

const drawAll = (app, colors) => Promise.all(colors.map((left) => draw(app, { left })));

test("a sideways photo is stored upright, scaled and bare, even when Save follows at once", async (t) => {
  const app = await openForm(t);
  await app.inspect("form-empty");
  await choosePhotos(app, withExif(await draw(app, { left: RED, right: BLUE, width: 4000, height: 3000 })));
  await app.press("Save");
  await app.button("View photo 1 of 1").waitFor();

  const [photo] = await storedPictures(app, "photos");
  assert.deepEqual([photo.width, photo.height, strongest(photo.corner)], [1200, 1600, RED]);
  assert.equal(photo.bytes.includes("Exif"), false);

  await app.restart();
  const picture = rowOf(app, "Velvet Lip Colour").locator("img");
  assert.equal(await picture.evaluate((image) => image.decode().then(() => image.naturalHeight)), 480);
});

test("photos are ordered, turned and removed, then swiped through and enlarged", async (t) => {
  const app = await openForm(t);
  const strip = app.role("radiogroup", "Photos");
  await choosePhotos(app, await drawAll(app, [RED, GREEN, BLUE, RED, RED, GREEN]));
  await app.see(/holds up to 5 photos/);
  assert.equal(await app.button("Add photo").count(), 0);
  await app.inspect("form-five");

  await app.role("radio", "Photo 5 of 5").click();
  await app.press("Remove photo", "Remove photo");
  await app.role("radio", "Photo 3 of 3").click();
  await app.press("Move photo", "Make cover");
  const [second, third] = [
    await centreOf(app.role("radio", "Photo 2 of 3")),
    await centreOf(app.role("radio", "Photo 3 of 3")),
  ];
  await drag(app, second, third, 1000);
  await app.page.getByRole("radio", { name: "Photo 3 of 3", checked: true }).waitFor();
  assert.deepEqual(await colorsIn(strip), [BLUE, GREEN, RED]);
  await app.press("Rotate photo");
  await app.inspect("form-three");
  await app.press("Save");

  await app.button("View photo 1 of 3").waitFor();
  await seeFileCount(app, 3);
  const stored = await storedPictures(app, "photos");
  assert.deepEqual(
    stored.filter(({ width, height }) => height > width).map(({ corner }) => strongest(corner)),
    [RED]
  );
  await app.inspect("gallery");

  await app.press("View photo 1 of 3");
  await app.see("Photo 1 of 3");
  await drag(app, [350, 420], [40, 420]);
  await app.see("Photo 2 of 3");
  await app.page.mouse.dblclick(300, 420);
  await app.button("Zoom out").waitFor();
  await drag(app, [350, 420], [40, 420]);
  await app.see("Photo 2 of 3");
  await app.inspect("viewer");
  await app.press("Next photo");
  await app.button("Zoom in").waitFor();
  await drag(app, [200, 300], [200, 700]);
  await app.gone("Photo 3 of 3");
  await app.page.waitForFunction(
    () => document.querySelector('[aria-label="View photo 3 of 3"]').getBoundingClientRect().x < 1
  );
});

test("a file that is no picture is refused, and a cancelled form leaves no files", async (t) => {
  const app = await openForm(t, { viewport: { width: 320, height: 568 } });
  const notes = { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("Not a picture") };
  await choosePhotos(app, [notes, await draw(app, { left: GREEN })]);
  await app.see(/couldn't be read as a picture/);
  assert.equal(await app.field("Name").inputValue(), "Velvet Lip Colour");
  await app.press("Rotate photo");
  await seeFileCount(app, 2);
  await app.inspect("form-narrow");
  await app.press("Back", "Discard");
  await seeFileCount(app, 0);
});

test("a shade takes its colour from the photo, the picker or a code", async (t) => {
  const app = await openForm(t);
  const code = app.field("Colour code");
  await choosePhotos(app, await draw(app, { left: CLEAR, right: "#a8424c", mimeType: "image/png" }));
  await app.role("radio", "Photo 1 of 1").waitFor();
  await app.inspect("form-one");
  await app.press("Pick a colour");
  const photo = app.button("Pick the colour from the photo");
  await photo.click({ position: { x: 40, y: 60 } });
  await app.see(/see-through/);
  await photo.click({ position: { x: 280, y: 60 } });
  await app.gone(/see-through/);
  await app.inspect("color-photo");
  await app.press("Use this colour", "Change colour, now #a8424c");

  await app.role("tab", "Colour picker").click();
  await app.inspect("color-mixer");
  await app.field("Hue").click();
  await app.page.waitForFunction((input) => /^#42a\wa\w$/.test(input.value), await code.elementHandle());

  await code.fill("rose");
  await app.press("Use this colour");
  await app.see(/such as #a8424c/);
  await code.fill("7C2335");
  await app.press("Use this colour", "Change colour, now #7c2335", "Clear colour");
  await app.button("Pick a colour").waitFor();
});
