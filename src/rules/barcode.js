import { fold } from "../utils/text.js";

const GTIN_LENGTH = 14;
// Eleven digits are a UPC-A whose leading zero a spreadsheet dropped.
const CODE = /^(\d{8}|\d{11,14})$/;
const DIGIT_RUN = /(\b(?:upc|ean|gtin|barcode)s?(?:\W|codes?|no|numbers?){0,6})?(\d(?:[ -]{0,2}\d){7,})/gi;

const checkDigit = (body) => {
  let sum = 0;
  for (let place = 1; place <= body.length; place++) sum += body[body.length - place] * (place % 2 ? 3 : 1);
  return String((10 - (sum % 10)) % 10);
};

const checksOut = (code) => code.endsWith(checkDigit(code.slice(0, -1)));

/** UPC-E is a UPC-A with a run of zeros left out. Its seventh digit says where. */
const expandUpcE = (code) => {
  const place = code[6];
  if (place <= "2") return `${code.slice(0, 3)}${place}0000${code.slice(3, 6)}${code[7]}`;
  if (place === "3") return `${code.slice(0, 4)}00000${code.slice(4, 6)}${code[7]}`;
  if (place === "4") return `${code.slice(0, 5)}00000${code[5]}${code[7]}`;
  return `${code.slice(0, 6)}0000${code.slice(6)}`;
};

// EAN-8 codes that start with 0 never leave one shop. Those that start with 1 are told apart by their check digit.
const isUpcE = (code) =>
  code.length === 8 && (code[0] === "0" || (code[0] === "1" && !checksOut(code) && checksOut(expandUpcE(code))));

/** The 14 digits under which every way of writing a barcode is equal, or null. A wrong check digit is accepted. */
export const toGtin = (text) => {
  const digits = fold(text).replace(/[\s-]/g, "");
  if (!CODE.test(digits)) return null;
  return (isUpcE(digits) ? expandUpcE(digits) : digits).padStart(GTIN_LENGTH, "0");
};

/** Some scanners report a UPC-A with a zero in front that the label does not show. */
export const asPrinted = (code) => code.replace(/^0(?=\d{12}$)/, "");

// Labels print a UPC's first and last digits small, and people who copy one often leave them out.
const readingsOfShortCode = (digits) => {
  if (digits.length === 10) return [`0${digits}${checkDigit(digits)}`];
  return digits.length === 11 ? [digits, digits + checkDigit(digits)] : [digits];
};

/**
 * Every GTIN that a text may name, however it is spaced. A number that follows a code can look like part of it, so
 * each reading is given. Fewer than twelve digits count only after a word such as "UPC".
 */
export const gtinsIn = (text) => {
  const codes = [];
  for (const [, label, run] of text.matchAll(DIGIT_RUN)) {
    const groups = run.split(/[ -]+/);
    for (let start = 0; start < groups.length; start++) {
      let digits = "";
      for (let end = start; end < groups.length && digits.length < GTIN_LENGTH; end++) {
        digits += groups[end];
        if (digits.length >= 12) codes.push(digits);
        else if (label && start === 0 && end === groups.length - 1) codes.push(...readingsOfShortCode(digits));
      }
    }
  }
  return [...new Set(codes.map(toGtin).filter(Boolean))];
};
