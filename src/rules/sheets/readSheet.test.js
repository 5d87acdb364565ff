import fc from "fast-check";
import { zipSync } from "fflate";
import Papa from "papaparse";
import { previewOf } from "../../../test/sheets.js";
import { workbookOf } from "../../../test/workbook.js";
import { Refusal } from "../../utils/refusal.js";
import { readSheet } from "./readSheet.js";

const HEADERS = ["Brand", "Product Name", "Shade", "Price", "Date Bought", "Notes"];
const ROWS = [
  ["Ōkā", "Satin Stick", "007", "19.99", "2026-02-14", 'soft, "rosy"; lasts\nall day'],
  ["Pale & Co", "Night Oil", "", "1250.00", "2025-03-04", ""],
];
const EXPECTED = [
  { brand: "Ōkā", name: "Satin Stick", shade: "007", priceMinor: 1999, purchaseDate: "2026-02-14", notes: ROWS[0][5] },
  { brand: "Pale & Co", name: "Night Oil", shade: null, priceMinor: 125000, purchaseDate: "2025-03-04", notes: null },
];

const csv = (rows, options) => Papa.unparse(rows, { newline: "\n", ...options });
const TABLE = [HEADERS, ...ROWS];
const respelt = (column, values) => [HEADERS, ...ROWS.map((row, index) => row.with(column, values[index]))];
const bytes = (text) => new TextEncoder().encode(text);
const refusal = (cause, values = {}) => ({ key: `sheets.refused.${cause}`, values });

describe("one sheet, saved in many ways", () => {
  test.each([
    ["commas", csv(TABLE)],
    ["a byte-order mark and Windows line ends", `\ufeff${csv(TABLE, { newline: "\r\n" })}\r\n`],
    ["old Mac line ends", csv(TABLE, { newline: "\r" })],
    ["mixed line ends", `${csv([HEADERS])}\r\n${csv(ROWS)}\r`],
    ["tabs", csv(TABLE, { delimiter: "\t" })],
    ["bars", csv(TABLE, { delimiter: "|" })],
    ["semicolons and decimal commas", csv(respelt(3, ["19,99", "1.250,00"]), { delimiter: ";" })],
    ["no-break spaces between thousands", csv(respelt(3, ["19,99", "1\u00a0250,00"]))],
    ["a space after each comma", csv(TABLE, { quotes: true }).replaceAll('","', '", "')],
    ["a comma after each row", csv(TABLE.map((row) => [...row, ""]))],
    ["a comma after each row but the headers", csv([HEADERS, ...ROWS.map((row) => [...row, ""])])],
    ["shouted headers", csv([HEADERS.map((header) => ` ${header.toUpperCase()} `), ...ROWS])],
    ["programmers' headers", csv([["brand", "product_name", "shade", "price", "purchaseDate", "notes"], ...ROWS])],
    ["Polish headers", csv([["Marka", "Nazwa", "Odcień", "Cena", "Data zakupu", "Uwagi"], ...ROWS])],
    ["reversed columns", csv(TABLE.map((row) => [...row].reverse()))],
    ["empty rows", csv([[], HEADERS, ROWS[0], [], ["", "", " "], ROWS[1], []])],
    ["a workbook of text", workbookOf({ Stash: TABLE })],
    ["a workbook of numbers", workbookOf({ Stash: respelt(3, [19.989999999999998, 1250]) })],
    ["a workbook of dates", workbookOf({ Stash: respelt(4, [new Date("2026-02-14"), new Date("2025-03-04")]) })],
    ["a workbook that starts with a note", workbookOf({ About: [["Kept by Ana"], ["since 2020"]], Stash: TABLE })],
  ])("%s", async (_, file) => {
    expect(await previewOf(file)).toMatchObject({ products: EXPECTED, problems: [] });
  });

  test("titles, repeated headers and totals are left out by row number", async () => {
    const rows = [["Products"], [], HEADERS, ROWS[1], HEADERS, ROWS[0], ["", "Total", "", "1269,99"]];
    const { products, problems } = await previewOf(`sep=;\n${csv(rows, { delimiter: ";" })}`);
    expect(products).toMatchObject([...EXPECTED].reverse());
    expect(problems.map(({ row, key }) => [row, key.split(".").pop()])).toEqual([
      [1, "aboveHeaders"],
      [2, "aboveHeaders"],
      [6, "repeatedHeaders"],
      [8, "totals"],
    ]);
  });

  test("an unquoted decimal comma does not shift a row silently", async () => {
    const { products, problems } = await previewOf("Name,Price,Notes\nA,19,99,\nB,5.00,\nC,6.00,");
    expect(products.map(({ name }) => name)).toEqual(["B", "C"]);
    expect(problems).toMatchObject([{ row: 2, key: "sheets.problem.extraCells" }]);
  });

  test("any price in a workbook's number cell keeps its value", () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 0, max: 99_999_999 }), async (minor) => {
        const { products } = await previewOf(
          workbookOf({
            Stash: [
              ["Name", "Price"],
              ["A", minor / 100],
            ],
          })
        );
        expect(products[0].priceMinor).toBe(minor);
      }),
      { numRuns: 40, examples: [[1999], [850]] }
    ));

  test("a workbook's 1.299 is not a thousand", async () => {
    const { products, problems } = await previewOf(
      workbookOf({
        Stash: [
          ["Name", "Price"],
          ["A", 1.299],
        ],
      })
    );
    expect(products).toMatchObject([{ priceMinor: null, notes: "Price: 1.299" }]);
    expect(problems).toMatchObject([{ key: "problems.decimals" }]);
  });
});

describe("refusals", () => {
  test.each([
    ["Windows-1252", Buffer.from("Name\nCrème", "latin1"), refusal("notText")],
    ["UTF-16", Buffer.from("Name\nCream", "utf16le"), refusal("notText")],
    ["an old .xls", Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1), refusal("notText")],
    ["another kind of zip", zipSync({ "a.txt": bytes("hello") }), refusal("notWorkbook")],
    ["half a workbook", workbookOf({ Stash: TABLE }).slice(0, 400), refusal("notWorkbook")],
    ["nothing", new Uint8Array(), refusal("empty")],
    ["only headers", bytes("Name,Brand\n"), refusal("empty")],
    ["an open quote", bytes('Name,Brand\nA,B\n"C,D\nE,F'), refusal("openQuote", { row: 3 })],
    ["20,001 rows", bytes(`Name${"\nA".repeat(20_001)}`), refusal("tooManyRows", { max: 20_000 })],
    ["201 columns", bytes(`Name,Brand${",x".repeat(199)}\nA,B`), refusal("tooManyColumns", { max: 200 })],
    ["over 20 MB", new Uint8Array(20 * 1024 * 1024 + 1), refusal("tooLarge", { max: 20 })],
  ])("%s", (_, file, expected) => expect(readSheet(file)).rejects.toMatchObject(expected));

  test("20,000 rows are within the limit", async () => {
    expect(await readSheet(bytes(`Name${"\nA".repeat(20_000)}\n\n`))).toMatchObject([{ size: 20_000 }]);
  });

  test("a workbook that claims to unpack past the limit is not unpacked", async () => {
    const file = Buffer.from(workbookOf({ Stash: TABLE }));
    const entry = file.lastIndexOf("PK\x01\x02");
    // Stored as it is, at 200 MB.
    file.writeUInt16LE(0, entry + 10);
    file.writeUInt32LE(200 * 1024 * 1024, entry + 24);
    await expect(readSheet(file)).rejects.toMatchObject(refusal("unpacksTooLarge", { max: 100 }));
  });

  test("any text gives a preview or a refusal", () => {
    const piece = fc.constantFrom(
      ...HEADERS,
      "id",
      "name",
      "priceMinor",
      "PAO",
      "Size",
      ",",
      ";",
      '"',
      "\n",
      "\r",
      "1",
      "/",
      "é"
    );
    return fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 40 }), async (pieces) => {
        const outcome = await previewOf(pieces.join("")).catch((error) => error);
        expect(outcome instanceof Refusal || Array.isArray(outcome.products)).toBe(true);
      })
    );
  });
});
