// Pictures and steps shared by the vision engine's browser tests, sample checks and benchmarks.

// Runs in the page.
const paint = ({ lines, hasBottle, turns }) => {
  const [width, height] = turns % 2 ? [1200, 1600] : [1600, 1200];
  const pen = Object.assign(document.createElement("canvas"), { width, height }).getContext("2d");
  const fill = (style, ...box) => {
    Object.assign(pen, { fillStyle: style }).beginPath();
    pen.roundRect(...box);
    pen.fill();
  };
  fill("#d9dde0", 0, 0, width, height);
  pen.translate(width / 2, height / 2);
  pen.rotate((turns * Math.PI) / 2);
  if (hasBottle) {
    fill("#a8424c", -160, -150, 320, 560, 50);
    fill("#1a1614", -90, -400, 180, 260, 20);
  }
  Object.assign(pen, { fillStyle: "#222222", font: "44px sans-serif" });
  lines.forEach((line, row) => pen.fillText(line, -680, 64 * (row - lines.length / 2)));
  return pen.canvas.toDataURL("image/jpeg", 0.9);
};

/** A drawn JPEG for `chooseFromLibrary`: a bottle, lines of text, or with neither, a bare wall. */
export const drawPicture = async ({ page }, { lines = [], hasBottle = false, turns = 0 } = {}) => {
  const address = await page.evaluate(paint, { lines, hasBottle, turns });
  return { name: "picture.jpg", mimeType: "image/jpeg", buffer: Buffer.from(address.split(",")[1], "base64") };
};

export const chooseFromLibrary = async (app, file) => {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.press("Choose from library")]);
  await chooser.setFiles(file);
};

const ENGINE_PATIENCE = { timeout: 240_000 };

/** Reads a label on the Ingredient scan screen, into an emptied field, and gives what the field then holds. */
export const scanLabel = async (app, file) => {
  await app.field("Ingredients").fill("");
  await chooseFromLibrary(app, file);
  await app.role("progressbar").waitFor();
  await app.role("progressbar").waitFor({ state: "detached", ...ENGINE_PATIENCE });
  return app.field("Ingredients").inputValue();
};

/** From a form that has a photo, to the preview of its cut-out or the reason that there is none. */
export const previewCutOut = async (app) => {
  await app.press("Remove background");
  await app.button("Keep original").waitFor(ENGINE_PATIENCE);
};

/** The size of the PNG at an address, the share of it that is opaque, and the colour of its middle. */
export const measureCutOut = (page, address) =>
  page.evaluate(async (source) => {
    const image = Object.assign(new Image(), { src: source });
    await image.decode();
    const { width, height } = image;
    const pen = new OffscreenCanvas(width, height).getContext("2d");
    pen.drawImage(image, 0, 0);
    const alphas = pen.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 3);
    const opaque = alphas.filter((alpha) => alpha > 128).length / alphas.length;
    return { width, height, opaque, middle: [...pen.getImageData(width >> 1, height >> 1, 1, 1).data] };
  }, address);

export const measurePreview = async (app) =>
  measureCutOut(app.page, await app.role("img", "After").getAttribute("src"));
