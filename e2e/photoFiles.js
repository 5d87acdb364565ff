/** Answers the picker that "Add photo" opens. `files` are paths, or Playwright's `{ name, mimeType, buffer }`. */
export const choosePhotos = async (app, files) => {
  const chooser = app.page.waitForEvent("filechooser");
  await app.press("Add photo", "Choose from library");
  await (await chooser).setFiles(files);
};

/** What the app has stored in a folder: each picture's size, bytes and top-left colour. */
export const storedPictures = async ({ page }, folder) => {
  const pictures = await page.evaluate(async (name) => {
    const home = await (await navigator.storage.getDirectory()).getDirectoryHandle("collection");
    const found = [];
    for await (const handle of (await home.getDirectoryHandle(name)).values()) {
      const file = await handle.getFile();
      const bitmap = await createImageBitmap(file);
      const pen = new OffscreenCanvas(1, 1).getContext("2d");
      pen.drawImage(bitmap, -10, -10);
      const address = await new Promise((resolve) =>
        Object.assign(new FileReader(), { onload: ({ target }) => resolve(target.result) }).readAsDataURL(file)
      );
      const corner = [...pen.getImageData(0, 0, 1, 1).data];
      found.push({ width: bitmap.width, height: bitmap.height, corner, base64: address.split(",")[1] });
    }
    return found;
  }, folder);
  return pictures.map(({ base64, ...picture }) => ({ ...picture, bytes: Buffer.from(base64, "base64") }));
};

/** Waits until both the photos and the thumbnails number `count`. */
export const seeFileCount = async ({ page }, count) => {
  const countAll = async () => {
    const home = await (await navigator.storage.getDirectory()).getDirectoryHandle("collection");
    const countIn = async (name) => (await Array.fromAsync((await home.getDirectoryHandle(name)).keys())).length;
    return [await countIn("photos"), await countIn("thumbnails")];
  };
  let counts;
  for (let tries = 0; tries < 300; tries++) {
    counts = await page.evaluate(countAll);
    if (counts.every((found) => found === count)) return;
    await page.waitForTimeout(100);
  }
  throw new Error(`Expected ${count} photos and thumbnails, but found ${counts.join(" and ")}.`);
};
