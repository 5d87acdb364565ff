import { differences, pickedChange } from "./productVersions.js";

test("a version differs only in what the user can see", () => {
  const product = { name: "Blush", notes: "", priceMinor: 0, currency: "USD", storedAt: 1, createdAt: 1 };
  expect(differences(product, { name: "Blush", currency: "USD", storedAt: 2, createdAt: 2 })).toEqual([
    { name: "priceMinor", shown: ["priceMinor", "currency"], canJoin: false },
  ]);
});

test("a price is never taken without its currency, nor a status without its dates", () => {
  const product = { priceMinor: 1999, currency: "USD", status: "archived", archivedAt: 5, shade: "Rose" };
  const content = { priceMinor: 1980, currency: "JPY", status: "opened", openedAt: "2026-01-02" };
  expect({ ...product, ...pickedChange(product, content, { priceMinor: "other", status: "other" }) }).toEqual({
    ...content,
    archivedAt: null,
    archiveReason: null,
    shade: "Rose",
  });
});

test("notes can be joined when both sides have some and they fit", () => {
  const canJoin = (notes) => differences({ notes }, { notes: "two" })[0].canJoin;
  expect(["one", null, "x".repeat(5000)].map(canJoin)).toEqual([true, false, false]);
  expect(pickedChange({ notes: "one" }, { notes: "two" }, { notes: "both" })).toEqual({ notes: "one\n\ntwo" });
});
