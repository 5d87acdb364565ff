import { thumbnailPath } from "../rules/photos.js";
import { inventoryPage } from "../rules/sheets/inventoryPage.js";
import { productsCsv } from "../rules/sheets/ownCsv.js";
import { Refusal } from "../utils/refusal.js";
import { datedName, OUTBOX } from "./outbox.js";
import { selectToday } from "./slices/app.slice.js";
import { selectCover } from "./slices/photos.slice.js";
import { requireFeature } from "./slices/plan.slice.js";
import { selectKeptProducts } from "./slices/products.slice.js";
import { selectUseCount } from "./slices/uses.slice.js";

const CSV = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };
const PICTURE_SIDE = 120;
const LETTER_REGIONS = ["US", "CA", "MX", "CL", "CO", "PH"];

const usesIn = (state) => (product) => selectUseCount(state, product.id);

export const exportCsv =
  () =>
  async (_, getState, { device, clock }) => {
    const state = getState();
    requireFeature(state, "export");
    const path = `${OUTBOX}/${datedName("inventory", clock)}.csv`;
    await device.files.write(path, productsCsv(selectKeptProducts(state), usesIn(state)));
    await device.documents.share(path, CSV);
  };

// iOS cannot print a file's address, so each cover goes inside the page. One that cannot be read leaves a plain tile.
const inlineCovers = async (state, products, { files, images }, onProgress) => {
  const covered = products.filter(({ id }) => selectCover(state, id));
  const pictures = new Map();
  for (const [index, { id }] of covered.entries()) {
    const cover = selectCover(state, id);
    // The thumbnail decodes far sooner than the photo, which serves when there is none yet.
    const source = { ...cover, uri: await files.address(thumbnailPath(cover)) };
    const picture = await images.inline(source, { maxSide: PICTURE_SIDE }).catch(() => null);
    pictures.set(id, picture?.uri);
    onProgress?.((index + 1) / covered.length);
  }
  return pictures;
};

/** `t` and `format` word the page in the user's language. */
export const exportPdf =
  ({ t, format }, onProgress) =>
  async (_, getState, { device, clock }) => {
    const state = getState();
    requireFeature(state, "export");
    const products = selectKeptProducts(state);
    if (products.length === 0) throw new Refusal("sheets.export.empty");
    const pictures = await inlineCovers(state, products, device, onProgress);
    await device.documents.print({
      html: inventoryPage(products, { t, format, today: selectToday(state), usesOf: usesIn(state), pictures }),
      name: datedName("inventory", clock),
      paper: LETTER_REGIONS.includes(device.getLocales()[0].regionCode) ? "letter" : "a4",
    });
  };
