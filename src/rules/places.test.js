import fc from "fast-check";
import { kindFromWords, placeId, placesOf } from "./places.js";

const EXAMPLES = {
  car: ["Car", "my car's door", "in-car kit", "Glovebox", "Glove box", "Coche", "Samochód", "W samochodzie", "Car2"],
  bathroom: ["Bathroom cabinet", "BATHROOM", "Shower caddy", "Baño", "Łazienka", "Półka w łazience", "Guestbathroom"],
  other: [
    "Skincare drawer",
    "Haircare bin",
    "Rolling cart",
    "Cardboard box",
    "Scarf",
    "Bath & Body Works bag",
    "Toaletka",
    "",
    null,
  ],
};

describe.each(Object.entries(EXAMPLES))("%s", (kind, names) => {
  test.each(names)("%s", (name) => expect(kindFromWords(name)).toBe(kind));
});

test("car is a word, not three letters", () => {
  const letters = fc.stringMatching(/^[b-h]{1,4}$/);
  fc.assert(
    fc.property(letters, letters, (before, after) => {
      expect(kindFromWords(`${before}car${after}`)).toBe("other");
      expect(kindFromWords(`${before} car ${after}`)).toBe("car");
    })
  );
});

test("spellings of one place are one place, under the commonest, and a correction outranks its words", () => {
  const products = ["Attic", "baño ", "Baño", "BANO", "Baño", null, " "].map((storage) => ({ storage }));
  const places = placesOf(products, { [placeId("ATTIC")]: { kind: "car" } });
  expect(places.map(({ name, kind, products: held }) => [name, kind, held.length])).toEqual([
    ["Baño", "bathroom", 4],
    ["Attic", "car", 1],
  ]);
});
