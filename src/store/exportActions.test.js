import fc from "fast-check";
import Papa from "papaparse";
import { previewOf } from "../../test/sheets.js";
import { createWorld } from "../../test/world.js";
import { localPicture } from "../device/images.local.js";
import { createFormat } from "../rules/format.js";
import { PLAN_NEEDED } from "../rules/plan.js";
import { RECORD_TYPES } from "../rules/recordTypes.js";
import { productsCsv } from "../rules/sheets/ownCsv.js";
import { addDays } from "../utils/days.js";
import { exportCsv, exportPdf } from "./exportActions.js";
import { importProducts } from "./importActions.js";
import { selectKeptProducts } from "./slices/products.slice.js";

const MODEL_COLUMNS = `id name brand category shade priceMinor currency purchaseDate storage notes barcode status
  openedAt paoMonths useByOverride rating repurchaseNote ingredientsText createdAt updatedAt archivedAt deletedAt`;

const exported = async (world) => {
  await world.dispatch(exportCsv());
  return world.device.documents.shared.at(-1);
};

const rowsOf = ({ bytes }) => Papa.parse(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true });

describe("CSV", () => {
  test("has a header with the data model's columns, and one row for each kept product", async () => {
    const world = await createWorld({ paid: true });
    await world.addProducts([
      { name: "雪花秀", priceMinor: 2400, openedAt: "2024-01-31", paoMonths: 1 },
      { name: "Finished", status: "archived" },
      { name: "Deleted", deletedAt: 1 },
    ]);
    const file = await exported(world);
    const { data, meta } = rowsOf(file);
    expect(file.name).toBe("makeup-inventory-2026-06-15.csv");
    expect([...file.bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(meta.fields.slice(0, 22)).toEqual(MODEL_COLUMNS.split(/\s+/));
    expect(data).toMatchObject([{ name: "雪花秀", priceMinor: "2400", useBy: "2024-02-29" }, { name: "Finished" }]);
  });

  test.each(["=1+1", "-01", "+x", "@SUM(A1)", " =1", "\t1", "＝1", "'=1"])(
    "%j is not left as a formula",
    async (shade) => {
      const world = await createWorld({ paid: true });
      await world.addProducts([{ shade }]);
      expect(rowsOf(await exported(world)).data[0].shade).toBe(`'${shade}`);
    }
  );

  test("imports on another phone once, and adds nothing the second time", async () => {
    const [from, to] = [await createWorld({ paid: true }), await createWorld()];
    const products = await from.addProducts([{ name: "=Tint", shade: "-01", priceMinor: 1980, currency: "JPY" }, {}]);
    const { bytes } = await exported(from);
    const preview = await previewOf(bytes);
    await to.dispatch(importProducts(preview.products));
    expect(to.select(selectKeptProducts)).toMatchObject(products.map(({ deviceId, ...fields }) => fields));
    expect((await previewOf(bytes, {}, { owned: products })).entries).toMatchObject([
      { isOwned: true },
      { isOwned: true },
    ]);
    expect(await to.dispatch(importProducts(preview.products))).toMatchObject({ count: 0 });
  });

  test("a row copied in a spreadsheet is a new product, and a spoilt cell goes to the notes", async () => {
    const { products, problems } = await previewOf("id,name,priceMinor,currency\na,Tint,100,EUR\na,Balm,1.5,EUR");
    expect(products.map(({ id, notes }) => [id, notes])).toEqual([
      ["a", null],
      [undefined, "priceMinor: 1.5"],
    ]);
    expect(problems).toMatchObject([{ row: 3, column: "priceMinor" }]);
  });

  test("export then import returns every field unchanged, for any text", () => {
    const awkward = fc.constantFrom(...`"',;|\t\r\n =+-@\ufeff`, "\r\n", "NA", "Total", "007", "name");
    const character = fc.string({ unit: "binary", minLength: 1, maxLength: 1 }).filter((text) => text !== "\0");
    const anyText = fc.string({ unit: fc.oneof(awkward, character), minLength: 1, maxLength: 12 });
    const particular = {
      currency: fc.constantFrom("USD", "JPY", "KWD"),
      shadeColor: fc.stringMatching(/^#[0-9a-f]{6}$/),
      previousId: fc.uuid(),
      size: fc.double({ min: 0.001, max: 100_000, noNaN: true }),
    };
    const byKind = {
      text: (rule) => (rule.options ? fc.constantFrom(...rule.options) : anyText),
      integer: (rule) => fc.oneof(fc.nat(5), fc.nat()).filter((value) => !rule.problem(value)),
      day: () => fc.nat(40_000).map((days) => addDays("1990-01-01", days)),
      flag: () => fc.boolean(),
      instant: () => fc.integer({ min: 0, max: 4e12 }),
    };
    const fields = Object.entries(RECORD_TYPES.product).map(([name, rule]) => {
      const value = particular[name] ?? byKind[rule.kind](rule);
      return [name, rule.required ? value : fc.option(value)];
    });
    const product = fc.record({ id: fc.uuid(), updatedAt: byKind.instant(), ...Object.fromEntries(fields) });
    return fc.assert(
      fc.asyncProperty(fc.uniqueArray(product, { minLength: 1, selector: ({ id }) => id }), async (products) => {
        const preview = await previewOf(productsCsv(products, () => 3));
        expect(preview.problems).toEqual([]);
        expect(preview.products).toEqual(products);
      })
    );
  });
});

describe("PDF", () => {
  const words = { t: (key) => key, format: createFormat("en-US") };

  test("shows picture, use-by, price and cost per use, and keeps the user's text as text", async () => {
    const world = await createWorld({ paid: true });
    const hostile = { name: "<b>雪花秀</b>", brand: "<script>", shade: '"><img>', storage: "A & B" };
    const [{ id }] = await world.addProducts([{ ...hostile, priceMinor: 2400, openedAt: "2024-01-31", paoMonths: 1 }]);
    const photo = await world.device.images.store(localPicture());
    await world.put("photo", [{ ...photo, ownerType: "product", ownerId: id, order: 0 }]);
    await world.put(
      "useLog",
      [..."abc"].map((use) => ({ id: use, productId: id, usedAt: 1, day: "2026-06-01", source: "manual" }))
    );
    await world.dispatch(exportPdf(words));
    const [{ html, paper }] = world.device.documents.printed;
    for (const part of ["&lt;b&gt;雪花秀", "A &amp; B", "Feb 29, 2024", "$24.00", "$8.00", 'src="data:image/jpeg']) {
      expect(html).toContain(part);
    }
    expect(html).not.toMatch(/<b>|<script>|<img>/);
    expect(paper).toBe("letter");
  });

  test("both exports are paid", async () => {
    const world = await createWorld();
    for (const action of [exportCsv(), exportPdf(words)]) {
      await expect(world.dispatch(action)).rejects.toMatchObject({ key: PLAN_NEEDED });
    }
  });
});
