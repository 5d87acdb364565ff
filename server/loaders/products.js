import { createReadStream, createWriteStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { toGtin } from "../../src/rules/barcode.js";
import { RECORD_TYPES } from "../../src/rules/recordTypes.js";
import { saveProducts } from "../db/products.js";
import { categoryFrom } from "./productCategory.js";
import { nothingToLoad, readTable } from "./table.js";

const LAYOUTS = [
  {
    columns: { barcode: "code", name: "product_name", brand: "brands", category: "categories_tags" },
    required: ["barcode", "name"],
    unquoted: true,
    listsBrands: true,
    credit: "Open Beauty Facts (ODbL)",
  },
  {
    columns: { barcode: "barcode", name: "name", brand: "brand", category: "category" },
    required: ["barcode", "name"],
  },
];

const NO_VALUE = /^(null|n\/a|-)?$/i;
const { max } = RECORD_TYPES.product.name;

// Cut to what the product form accepts.
const label = (text) => (NO_VALUE.test(text) ? null : [...text].slice(0, max).join("").trim());

const readProduct = ({ layout, cells }) => {
  const gtin = toGtin(cells.barcode);
  if (!gtin) return { reason: "the barcode is not 8 or 11 to 14 digits" };
  const name = label(cells.name);
  const brand = label(layout.listsBrands ? cells.brand.split(",")[0].trim() : cells.brand);
  if (!name && !brand) return { reason: "no name or brand" };
  return { product: { gtin, name, brand, category: categoryFrom(cells.category), credit: layout.credit ?? null } };
};

async function* spooledBatches(path) {
  let unfinished = "";
  for await (const text of createReadStream(path, "utf8")) {
    const lines = (unfinished + text).split("\n");
    unfinished = lines.pop();
    yield* lines.map((line) => JSON.parse(line));
  }
}

/** The feed goes to a scratch file first, so that a slow download never holds the database's write lock. */
export const loadProducts = async (db, feed) => {
  const result = { loaded: 0, skipped: [] };

  async function* batchLines() {
    for await (const rows of readTable(feed.chunks(), LAYOUTS)) {
      const products = [];
      for (const entry of rows) {
        const { product, reason } = entry.reason ? entry : readProduct(entry);
        if (product) products.push(product);
        else result.skipped.push({ row: entry.row, reason });
      }
      result.loaded += products.length;
      yield `${JSON.stringify(products)}\n`;
    }
  }

  const folder = await mkdtemp(join(tmpdir(), "products-"));
  try {
    const path = join(folder, "batches");
    await pipeline(batchLines, createWriteStream(path));
    if (result.loaded === 0) throw nothingToLoad(result.skipped);
    await saveProducts(db, spooledBatches(path));
    return result;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};
