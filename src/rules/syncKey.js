// The local identity: 130 random bits and two check characters, in Crockford's base 32.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const RANDOM_LENGTH = 26;
const SHAPE = /^[0-9A-HJKMNP-TV-Z]{28}$/;

export const KEY_TOKEN_PREFIX = "key_";

// Without a check, a slip of the finger would open another, empty account. A prime modulus catches every single
// wrong character and every swap of two.
const checkOf = (body) => {
  const sum = [...body].reduce((total, character, index) => total + ALPHABET.indexOf(character) * (index + 1), 0);
  return ALPHABET[(sum % 1021) >> 5] + ALPHABET[(sum % 1021) & 31];
};

/** `newId` gives random UUIDs, whose last twelve digits are all random. */
export const newSyncKey = (newId) => {
  const digits = Array.from({ length: 5 }, () => newId().slice(-12)).join("");
  const bytes = digits.match(/../g).slice(0, RANDOM_LENGTH);
  const body = bytes.map((byte) => ALPHABET[parseInt(byte, 16) & 31]).join("");
  return body + checkOf(body);
};

/** The key in what someone typed, whatever its case and spacing, or null when it is not a key. */
export const readSyncKey = (text) => {
  const key = text
    .toUpperCase()
    .replace(/[\s–—-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  return SHAPE.test(key) && checkOf(key.slice(0, RANDOM_LENGTH)) === key.slice(RANDOM_LENGTH) ? key : null;
};

export const spellSyncKey = (key) => key.match(/.{4}/g).join("-");
