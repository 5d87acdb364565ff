import fc from "fast-check";
import { createFormat } from "./format";
import { costPerUse, MAX_PRICE_MINOR, parsePrice, priceDigits, totalsByCurrency } from "./money";

test.each([
  ["19.99", "USD", 1999],
  ["$19.99", "USD", 1999],
  ["19,99 €", "EUR", 1999],
  ["1.299,00", "EUR", 129900],
  ["1,299.00", "USD", 129900],
  ["1.299", "EUR", 129900],
  ["1,299", "USD", 129900],
  ["1 299,5 zł", "PLN", 129950],
  ["CHF 1’299.–", "CHF", 129900],
  ["Rs. 1,29,999", "INR", 12999900],
  ["1980", "JPY", 1980],
  ["１９８０円", "JPY", 1980],
  ["1.299", "KWD", 1299],
  [".5", "USD", 50],
  ["5.", "USD", 500],
  ["0", "USD", 0],
  ["  ", "USD", null],
])("%s in %s is %s minor units", (text, currency, minor) => {
  expect(parsePrice(text, currency).minor).toBe(minor);
});

test.each([
  ["-5", "USD", "problems.negativePrice"],
  ["$-5", "USD", "problems.negativePrice"],
  ["abc", "USD", "problems.price"],
  ["1.2.3", "USD", "problems.price"],
  ["5k", "USD", "problems.price"],
  ["2 x 5", "USD", "problems.price"],
  ["12 50", "USD", "problems.price"],
  ["1.2345", "USD", "problems.decimals"],
  ["0.299", "USD", "problems.decimals"],
  ["19.99", "JPY", "problems.decimals"],
  ["99999999999", "USD", "problems.priceTooHigh"],
])("%s in %s is refused", (text, currency, key) => {
  expect(parsePrice(text, currency).problem.key).toBe(key);
});

test("any price survives being shown in its field and read again", () => {
  const price = fc.integer({ min: 0, max: MAX_PRICE_MINOR });
  fc.assert(
    fc.property(price, fc.constantFrom("USD", "JPY", "KWD", "CLF"), (minor, currency) => {
      for (const mark of ".,") expect(parsePrice(priceDigits(minor, currency, mark), currency).minor).toBe(minor);
    })
  );
});

test("cost per use is the nearest minor unit, halves going up", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_PRICE_MINOR }), fc.integer({ min: 1, max: 5000 }), (price, uses) => {
      const twiceTheError = 2 * (costPerUse(price, uses) * uses - price);
      expect(twiceTheError > -uses && twiceTheError <= uses).toBe(true);
    })
  );
});

test.each([
  [2400, "USD", 3, "$8.00"],
  [2400, "USD", 0, "—"],
  [null, "USD", 3, "—"],
  [0, "USD", 3, "$0.00"],
  [1980, "JPY", 3, "¥660"],
  [201, "USD", 2, "$1.01"],
  [100, "USD", 300, "<$0.01"],
])("%s %s over %s uses shows %s", (priceMinor, currency, uses, shown) => {
  expect(createFormat("en-US").costPerUse({ priceMinor, currency }, uses)).toBe(shown);
});

test("totals keep currencies apart and skip unknown prices", () => {
  const products = [
    { priceMinor: 100, currency: "USD" },
    { priceMinor: 250, currency: "EUR" },
    { priceMinor: 50, currency: "USD" },
    { priceMinor: null, currency: "GBP" },
  ];
  expect(totalsByCurrency(products)).toEqual([
    { currency: "EUR", minor: 250 },
    { currency: "USD", minor: 150 },
  ]);
});
