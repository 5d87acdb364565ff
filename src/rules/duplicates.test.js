import { checkBeforeBuying, isBlankQuery } from "./duplicates";

const owned = (id, fields) => ({ id, name: id, category: "makeup", status: "opened", ...fields });

const COLLECTION = [
  owned("lip", { name: "Velvet Lip", brand: "Maison Ève", shade: "Rosewood", barcode: "012345678905" }),
  owned("spare", { name: "Velvet Lip", brand: "Maison Ève", shade: "Brick", status: "unopened" }),
  owned("polish", { brand: "Maison Ève", shade: "Rosewood", category: "nail" }),
  owned("finished", { name: "Velvet Lip", brand: "Maison Ève", shade: "Rosewood", status: "archived" }),
  owned("deleted", { name: "Velvet Lip", brand: "Maison Ève", deletedAt: 1 }),
  owned("base", { brand: "M·A·C", shade: "1.5" }),
  owned("plain", { status: "unopened" }),
];

const duplicatesOf = (query) =>
  checkBeforeBuying(query, COLLECTION).duplicates.map(({ product, reason }) => `${product.id}:${reason}`);

const idsOf = (list, query) => checkBeforeBuying(query, COLLECTION)[list].map(({ id }) => id);

test.each([
  [{ brand: "maison eve", shade: " ROSEWOOD", category: "makeup" }, ["lip:shade"]],
  [{ brand: "maison eve", shade: "rosewood" }, ["polish:shade", "lip:shade"]],
  [{ name: "velvet-lip", brand: "Maison Eve", shade: "Brick" }, ["spare:nameAndShade", "lip:name"]],
  [{ barcode: "0012345678905" }, ["lip:barcode"]],
  [{ barcode: "0012345678905", category: "nail" }, []],
  [{ brand: "mac", shade: "1.5" }, ["base:shade"]],
  [{ brand: "mac", shade: "15" }, []],
  [{ brand: "Lumen", shade: "Rosewood" }, []],
])("%j finds %j", (query, expected) => expect(duplicatesOf(query)).toEqual(expected));

test.each([
  {},
  { name: " ", brand: "", shade: "", barcode: " " },
  { brand: "Maison Ève" },
  { shade: "Rosewood" },
  { name: "other" },
  { barcode: "not a code" },
])("empty fields make no duplicate of %j", (query) => expect(duplicatesOf(query)).toEqual([]));

test("a name alone still finds what is owned, as similar or as a backup", () => {
  expect(idsOf("similar", { name: "lip velv" })).toEqual(["lip"]);
  expect(idsOf("backups", { name: "lip velv" })).toEqual(["spare"]);
});

test("backups are the unopened matches, then the unopened rest of the category", () => {
  expect(idsOf("backups", { name: "Velvet Lip", brand: "Maison Ève", category: "makeup" })).toEqual(["spare", "plain"]);
  expect(idsOf("backups", { category: "nail" })).toEqual([]);
});

test("a query is blank until something is typed or chosen", () => {
  expect([{ name: " " }, { name: "雪" }, { category: "nail" }].map(isBlankQuery)).toEqual([true, false, false]);
});
