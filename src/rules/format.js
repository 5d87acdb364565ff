import { costPerUse, currencyDigits } from "./money.js";

export const NO_VALUE = "—";

const DAY_STYLES = {
  medium: { year: "numeric", month: "short", day: "numeric" },
  long: { weekday: "long", year: "numeric", month: "long", day: "numeric" },
  short: { month: "short", day: "numeric" },
  month: { year: "numeric", month: "long" },
  shortMonth: { month: "short" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
};

/** Dates, numbers and money as a locale writes them. */
export const createFormat = (locale) => {
  const formatters = new Map();
  // Making an Intl formatter costs far more than using one.
  const cached = (key, create) => {
    if (!formatters.has(key)) formatters.set(key, create());
    return formatters.get(key);
  };

  const money = (minor, currency) => {
    if (minor == null) return NO_VALUE;
    const digits = currencyDigits(currency);
    const options = { style: "currency", currency, minimumFractionDigits: digits, maximumFractionDigits: digits };
    return cached(currency, () => new Intl.NumberFormat(locale, options)).format(minor / 10 ** digits);
  };

  const share = (priceMinor, parts, currency) => {
    const minor = costPerUse(priceMinor, parts);
    return minor === 0 && priceMinor > 0 ? `<${money(1, currency)}` : money(minor, currency);
  };

  // A day is written from UTC noon in UTC, so a formatter made before a flight still shows the same day.
  const day = (value, style = "medium") =>
    cached(style, () => new Intl.DateTimeFormat(locale, { ...DAY_STYLES[style], timeZone: "UTC" })).format(
      new Date(`${value}T12:00:00Z`)
    );

  const number = (value, decimals = 0) =>
    cached(decimals, () => new Intl.NumberFormat(locale, { maximumFractionDigits: decimals })).format(value);

  return {
    locale,
    money,
    day,
    number,
    decimalMark: () => (number(0.5, 1).includes(",") ? "," : "."),
    costPerUse: (product, uses) => share(product.priceMinor, uses, product.currency),
    pricePerUnit: (product) => share(product.priceMinor, product.size, product.currency),
    totals: (totals) => totals.map(({ minor, currency }) => money(minor, currency)).join(" · "),
    time: (instant) => {
      const key = `time${new Date(instant).getTimezoneOffset()}`;
      return cached(key, () => new Intl.DateTimeFormat(locale, { hour: "numeric", minute: "2-digit" })).format(instant);
    },
  };
};
