import { toGtin } from "../../src/rules/barcode.js";
import { findProduct } from "../db/products.js";

const schema = { querystring: { type: "object", required: ["barcode"], properties: { barcode: { type: "string" } } } };

const refusal = (statusCode, message) => Object.assign(new Error(message), { statusCode });

export const productsRoutes = async (app, { db }) => {
  app.get("/products/lookup", { schema }, async ({ query: { barcode } }) => {
    const gtin = toGtin(barcode);
    if (!gtin) throw refusal(400, "barcode must be an EAN or UPC code of 8 or 11 to 14 digits.");
    const product = await findProduct(db, gtin);
    if (!product) throw refusal(404, "No product has this barcode.");
    return { barcode, ...product, credit: product.credit ?? undefined };
  });
};
