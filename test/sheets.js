import { previewSheet } from "../src/rules/sheets/previewSheet.js";
import { readSheet } from "../src/rules/sheets/readSheet.js";

const IMPORT_CONTEXT = { owned: [], today: "2026-06-15", now: Date.UTC(2026, 5, 15, 10) };

/** The preview of a file, given as text or bytes, with its `products` to hand. */
export const previewOf = async (content, answers = {}, context = {}) => {
  const [table] = await readSheet(typeof content === "string" ? new TextEncoder().encode(content) : content);
  const preview = previewSheet(
    table,
    { category: "makeup", currency: "USD", ...answers },
    { ...IMPORT_CONTEXT, ...context }
  );
  return { ...preview, products: preview.entries.map(({ product }) => product) };
};
