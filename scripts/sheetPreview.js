// Prints what the import screen would make of a spreadsheet, as JSON.
import { readFile, stat } from "node:fs/promises";
import { parseArgs } from "node:util";
import i18next from "i18next";
import { CATEGORIES } from "../src/data/categories.js";
import { en } from "../src/data/locales/en.js";
import { isCurrency } from "../src/rules/money.js";
import { rawText } from "../src/rules/sheets/cellText.js";
import { COLUMN_FIELDS, EXTRA } from "../src/rules/sheets/columns.js";
import { DATE_ORDERS } from "../src/rules/sheets/dates.js";
import { describeProblem, previewSheet } from "../src/rules/sheets/previewSheet.js";
import { readSheet, refuseLargeSheet } from "../src/rules/sheets/readSheet.js";
import { dayOf } from "../src/utils/days.js";
import { Refusal } from "../src/utils/refusal.js";
import { nameKey } from "../src/utils/text.js";

const USAGE = `Usage: npm run -s sheet:preview -- FILE [--column FIELD=HEADER]... [--currency USD] [--category makeup]
  [--dates ${DATE_ORDERS.join("|")}] [--sheet NAME] [--no-headers] [--types-from-names]`;

const OPTIONS = {
  column: { type: "string", multiple: true, default: [] },
  currency: { type: "string" },
  category: { type: "string" },
  dates: { type: "string" },
  sheet: { type: "string" },
  "no-headers": { type: "boolean" },
  "types-from-names": { type: "boolean" },
};

const t = await i18next.init({
  lng: "en",
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});

const oneOf = (option, value, allowed) => {
  if (value === undefined || allowed.includes(value)) return value;
  throw new Error(`--${option} takes one of ${allowed.join(", ")}, not "${value}".`);
};

const chosenColumns = (pairs, table, guessed) => {
  const chosen = {};
  const headers = table.rows[table.headerIndex].map((cell, index) => ({ index, header: rawText(cell) }));
  for (const pair of pairs) {
    const [field, ...rest] = pair.split("=");
    const header = rest.join("=");
    oneOf("column", field, COLUMN_FIELDS);
    const column = [...guessed, ...headers].find((other) => nameKey(other.header) === nameKey(header));
    if (!column)
      throw new Error(`No column is headed "${header}". The sheet has ${guessed.map((c) => c.header).join(", ")}.`);
    chosen[column.index] = field;
  }
  // Naming a shade column replaces the guessed ones, which would otherwise join it.
  if (Object.values(chosen).includes("shade")) {
    for (const { index, field } of guessed) if (field === "shade") chosen[index] ??= EXTRA;
  }
  return chosen;
};

const questionsOf = ({ needs, columns }, options) => {
  const doubts = columns.filter(({ doubt }) => doubt && !doubt.chosen);
  return [
    needs.name && { column: null, message: "No column holds the product names. Add --column name=HEADER." },
    needs.category &&
      !options.category && {
        column: null,
        message: `Products with no known category: ${needs.category}. Add --category with one of ${CATEGORIES.join(", ")}.`,
      },
    needs.currency &&
      !options.currency && {
        column: null,
        message: "The prices name no one currency. Add --currency with a code such as USD.",
      },
    ...doubts.map(({ header, doubt }) => {
      const ways = Object.entries(doubt.days).map(([order, day]) => `--dates ${order} for ${day}`);
      return { column: header, message: `The date ${doubt.text} is ambiguous. Add ${ways.join(", or ")}.` };
    }),
  ].filter(Boolean);
};

const preview = async () => {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) throw new Error(USAGE);
  const currency = options.currency?.toUpperCase() ?? "USD";
  if (!isCurrency(currency)) throw new Error(`--currency takes an ISO 4217 code, not "${options.currency}".`);
  oneOf("dates", options.dates, DATE_ORDERS);
  const answers = {
    currency,
    category: oneOf("category", options.category, CATEGORIES) ?? "makeup",
    hasHeaders: !options["no-headers"],
    typesFromNames: options["types-from-names"],
  };

  refuseLargeSheet((await stat(positionals[0])).size);
  const tables = await readSheet(await readFile(positionals[0]));
  const names = tables.map(({ name }) => name);
  const table = tables[Math.max(0, names.indexOf(oneOf("sheet", options.sheet, names)))];
  const context = { owned: [], today: dayOf(Date.now()), now: Date.now() };
  answers.dateOrders = Object.fromEntries(table.rows[table.headerIndex].map((_, index) => [index, options.dates]));
  if (options.column.length > 0) {
    answers.columns = chosenColumns(options.column, table, previewSheet(table, answers, context).columns);
  }
  const result = previewSheet(table, answers, context);

  const questions = questionsOf(result, options).map((question) => ({ row: null, ...question }));
  if (questions.length > 0) return { failed: true, products: [], problems: questions };
  const unread = options.sheet ? [] : names.slice(1);
  return {
    // When the import happens is no part of the sheet.
    products: result.entries.map(({ product }) =>
      Object.fromEntries(Object.entries(product).filter(([, value]) => value !== context.now))
    ),
    problems: [
      ...unread.map((name) => ({ row: null, column: null, message: `The sheet "${name}" was not read. See --sheet.` })),
      ...result.problems.map((problem) => ({
        row: problem.row,
        column: problem.column,
        text: problem.text,
        message: describeProblem(problem, t),
      })),
    ],
  };
};

const { failed, products, problems } = await preview().catch((error) => {
  const message = error instanceof Refusal ? t(error.key, error.values) : error.message;
  return { failed: true, products: [], problems: [{ row: null, column: null, message }] };
});
console.log(JSON.stringify({ products, problems }, null, 2));
if (failed) {
  for (const { message } of problems) console.error(message);
  process.exitCode = 1;
}
