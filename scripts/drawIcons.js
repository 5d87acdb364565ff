// Renders assets/icon.svg into the pictures that app.json names. Run it after changing the drawing.
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { chromium } from "playwright-core";
import { findChromium } from "../e2e/harness.js";

const ASSETS = new URL("../assets/", import.meta.url);

const NO_GROUND = "#ground { display: none }";
const scaled = (factor) => `#mark { transform: scale(${factor}); transform-origin: center }`;
// Android tints these itself and reads only their outline.
const SILHOUETTE = `${NO_GROUND} .detail { display: none } #mark { filter: brightness(0) invert(1) }`;
// A launcher may mask everything outside the middle 61% of an adaptive icon.
const SAFE_ZONE = scaled(0.68);

const PICTURES = [
  { name: "icon", size: 1024, css: "" },
  { name: "adaptive-icon", size: 1024, css: NO_GROUND + SAFE_ZONE },
  { name: "monochrome-icon", size: 1024, css: SILHOUETTE + SAFE_ZONE },
  { name: "splash", size: 1024, css: NO_GROUND + scaled(0.84) },
  { name: "notification-icon", size: 96, css: SILHOUETTE + scaled(1.2) },
  { name: "favicon", size: 96, css: `#ground { rx: 230px } ${scaled(1.15)}` },
];

const drawing = await readFile(new URL("icon.svg", ASSETS), "utf8");
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  for (const { name, size, css } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${drawing}`);
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({ path: fileURLToPath(new URL(`${name}.png`, ASSETS)), omitBackground: name !== "icon" });
  }
} finally {
  await browser.close();
}
