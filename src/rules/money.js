import currencies from "currency-codes/data.js";

export const MAX_PRICE_MINOR = 999_999_999_999;

const DIGITS = new Map(currencies.map(({ code, digits }) => [code, digits]));

export const CURRENCIES = currencies.map(({ code, currency }) => ({ code, name: currency }));

export const isCurrency = (code) => DIGITS.has(code);

export const currencyDigits = (code) => DIGITS.get(code) ?? 2;

const PRICE_PARTS = /^(.*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(?:[.,][-–]?)?(\D*)$/;
const CURRENCY_SIGN = /^(?:[a-z]{0,3}\p{Sc}|z[łl]|kr|k[čc]|ft|lei|fr|rm|rs|rp|r|tl|лв|руб|р|грн|円|元|원)\.?$/iu;
const GROUPED = /^[1-9]\d{0,2}(?:([.,' ])(?:\d{2}\1)*\d{3}(?:\1\d{3})*)$/;

const isCurrencyMark = (text) => CURRENCY_SIGN.test(text) || isCurrency(text.toUpperCase());

const splitAtDecimal = (number, digits) => {
  const [, whole, separator, fraction] = number.match(/^(.*)([.,])(\d+)$/) ?? [];
  if (!separator || whole.includes(separator)) return [number, ""];
  const marksThousands = fraction.length === 3 && digits !== 3 && GROUPED.test(number);
  return marksThousands ? [number, ""] : [whole || "0", fraction];
};

/**
 * Reads a price as people type it. Gives `{ minor, marks }`, where blank is a null `minor` and `marks` are the
 * currency signs or codes around the number, or `{ problem }`.
 */
export const parsePrice = (text, currency) => {
  const typed = (text ?? "").normalize("NFKC").trim();
  if (!typed) return { minor: null, marks: [] };
  const [, before, number, after] = (typed.length <= 40 && typed.match(PRICE_PARTS)) || [];
  if (!number) return { problem: { key: "problems.price" } };
  if (/[-−–]/.test(before)) return { problem: { key: "problems.negativePrice" } };
  const marks = `${before} ${after}`.split(/\s+/).filter(Boolean);
  if (!marks.every(isCurrencyMark)) return { problem: { key: "problems.price" } };

  const digits = currencyDigits(currency);
  const [whole, fraction] = splitAtDecimal(number.replaceAll("’", "'").replace(/\s/g, " "), digits);
  if (!/^\d+$/.test(whole) && !GROUPED.test(whole)) return { problem: { key: "problems.price" } };
  if (/[1-9]/.test(fraction.slice(digits))) {
    return { problem: { key: "problems.decimals", values: { currency, count: digits } } };
  }
  const minor = Number(whole.replace(/\D/g, "") + fraction.slice(0, digits).padEnd(digits, "0"));
  return minor > MAX_PRICE_MINOR ? { problem: { key: "problems.priceTooHigh" } } : { minor, marks };
};

/** Minor units as plain digits, "27.00", which parsePrice reads back unchanged. */
export const priceDigits = (minor, currency, decimalMark = ".") => {
  if (minor == null) return "";
  const digits = currencyDigits(currency);
  const padded = String(minor).padStart(digits + 1, "0");
  return digits ? `${padded.slice(0, -digits)}${decimalMark}${padded.slice(-digits)}` : padded;
};

/** Rounded half up, in minor units. Null with no price or no logged use. */
export const costPerUse = (priceMinor, uses) =>
  priceMinor == null || !uses ? null : Math.floor((2 * priceMinor + uses) / (2 * uses));

/** `[{ currency, minor }]` by currency code. Currencies are never added together. */
export const totalsByCurrency = (products) => {
  const totals = new Map();
  for (const { priceMinor, currency } of products) {
    if (priceMinor != null) totals.set(currency, (totals.get(currency) ?? 0) + priceMinor);
  }
  return [...totals.keys()].sort().map((currency) => ({ currency, minor: totals.get(currency) }));
};
