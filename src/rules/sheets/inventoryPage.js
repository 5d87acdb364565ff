import { CATEGORIES } from "../../data/categories.js";
import { colors } from "../../data/theme.js";
import { groupBy, oncePer } from "../../utils/collections.js";
import { compareText, fold } from "../../utils/text.js";
import { NO_VALUE } from "../format.js";
import { totalsByCurrency } from "../money.js";
import { isActive, isArchived } from "../product.js";
import { reviewDayOf } from "../useBy.js";

const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

const markupOf = (value) => {
  if (Array.isArray(value)) return value.map(markupOf).join("");
  return value?.markup ?? String(value ?? "").replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/** Escapes every value put into it, bar markup that it made itself. */
const html = (strings, ...values) => ({
  markup: strings.reduce((text, string, index) => text + markupOf(values[index - 1]) + string),
});

const STYLE = `
  @page { margin: 40pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.ink}; font: 9.5pt/1.35 "Noto Serif", Georgia, serif; }
  header { background: ${colors.blush}; border-radius: 15pt; padding: 16pt 18pt; }
  h1 { margin: 0 0 2pt; font-size: 22pt; }
  h2 { margin: 18pt 0 4pt; font-size: 14pt; break-after: avoid; }
  p { margin: 0; }
  h2 small, th, .detail, footer { color: ${colors.muted}; font-size: 8.5pt; font-weight: normal; }
  h2 small { margin-left: 6pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 0 4pt 8pt; border-bottom: 0.5pt solid ${colors.blush}; text-align: right; overflow-wrap: anywhere; }
  th:first-child, td:first-child { width: 47%; padding-left: 0; text-align: left; }
  th:nth-child(4) { width: 8%; }
  .product { display: flex; align-items: center; gap: 8pt; }
  .picture { flex: none; width: 34pt; height: 34pt; border-radius: 7pt; background: ${colors.row}; object-fit: cover; }
  .swatch { display: inline-block; width: 7pt; height: 7pt; margin-right: 3pt; border-radius: 50%; }
  footer { margin-top: 14pt; }`;

const sortKey = oncePer(({ name, brand, shade }) => fold([name, brand, shade].join(" ")));

const reviewDayText = (product, { t, format }) => {
  const day = reviewDayOf(product);
  if (day) return format.day(day);
  return product.status === "unopened" ? t("common.freshness.unopened") : NO_VALUE;
};

const row = (product, context) => {
  const { format, usesOf, pictures } = context;
  const picture = pictures.get(product.id);
  const swatch = product.shadeColor && html`<span class="swatch" style="background: ${product.shadeColor}"></span>`;
  return html`<tr>
    <td>
      <div class="product">
        ${picture ? html`<img class="picture" alt="" src="${picture}" />` : html`<div class="picture"></div>`}
        <div>
          <strong>${product.name}</strong>
          <p class="detail">${swatch}${[product.shade, product.brand, product.storage].filter(Boolean).join(" · ")}</p>
        </div>
      </div>
    </td>
    <td>${reviewDayText(product, context)}</td>
    <td>${format.money(product.priceMinor, product.currency)}</td>
    <td>${format.number(usesOf(product))}</td>
    <td>${format.costPerUse(product, usesOf(product))}</td>
  </tr>`;
};

const tally = (products, { t, format }) =>
  [t("common.products", { count: products.length }), format.totals(totalsByCurrency(products))]
    .filter(Boolean)
    .join(" · ");

const section = (title, products, context) =>
  html`<h2>${title}<small>${tally(products, context)}</small></h2>
    <table>
      <thead>
        <tr>
          ${["product", "useBy", "price", "uses", "costPerUse"].map((name) => html`<th>${context.t(`sheets.page.${name}`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${[...products].sort((a, b) => compareText(sortKey(a), sortKey(b))).map((product) => row(product, context))}
      </tbody>
    </table>`;

/**
 * The printable inventory: active products by category, then the archive. `context` is
 * `{ t, format, today, usesOf, pictures }`, where `pictures` maps a product's id to a data address.
 */
export const inventoryPage = (products, context) => {
  const { t, format, today } = context;
  const active = products.filter(isActive);
  const byCategory = groupBy(active, ({ category }) => category);
  const sections = [
    ...CATEGORIES.map((category) => [t(`common.categories.${category}`), byCategory.get(category) ?? []]),
    [t("sheets.page.archive"), products.filter(isArchived)],
  ];
  return html`<!doctype html>
    <html lang="${format.locale}">
      <head>
        <meta charset="utf-8" />
        <title>${t("sheets.page.title")}</title>
        ${{ markup: `<style>${STYLE}</style>` }}
      </head>
      <body>
        <header>
          <h1>${t("sheets.page.title")}</h1>
          <p>${format.day(today)} · ${tally(active, context)}</p>
        </header>
        ${sections.filter(([, list]) => list.length > 0).map(([title, list]) => section(title, list, context))}
        <footer>${t("sheets.page.disclaimer")}</footer>
      </body>
    </html>`.markup;
};
