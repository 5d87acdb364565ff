import { readFile } from "node:fs/promises";

/** Presses a button and gives its file chooser a file of text or bytes. */
export const chooseFile = async (app, button, name, content) => {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.press(button)]);
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
};

/** Presses a button and gives the `{ name, bytes }` that it downloads. */
export const downloadFrom = async (app, button) => {
  const [download] = await Promise.all([app.page.waitForEvent("download"), app.press(button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};
