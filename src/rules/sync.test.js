import { differingFields, isPrivateChannel, joinedNotes } from "./sync.js";

test.each([
  ["https://sync.example.com/api", true],
  ["http://localhost:3000", true],
  ["http://127.0.0.1:3000/", true],
  ["http://[::1]", true],
  ["http://192.168.1.4:3000", false],
  ["http://localhost.example.com", false],
  ["http://127.0.0.1.example.com", false],
  ["http://localhost:1@example.com", false],
  ["sync.example.com", false],
])("%s may carry a collection: %s", (url, expected) => {
  expect(isPrivateChannel(url)).toBe(expected);
});

test("a version differs only in what the user can see", () => {
  const product = { name: "Blush", notes: "", priceMinor: 0, storedAt: 1 };
  expect(differingFields(product, { name: "Blush", storedAt: 2 })).toEqual(["priceMinor"]);
});

test("notes are joined only when both add something and they fit", () => {
  expect(joinedNotes({ notes: "one" }, { notes: "two" })).toBe("one\n\ntwo");
  expect(joinedNotes({ notes: "one and two" }, { notes: "two" })).toBeNull();
  expect(joinedNotes({ notes: null }, { notes: "two" })).toBeNull();
  expect(joinedNotes({ notes: "x".repeat(5000) }, { notes: "two" })).toBeNull();
});
