import { oncePer } from "../utils/collections.js";
import { compareText, fold } from "../utils/text.js";

const sortKeyOf = oncePer(({ name, shade, id }) => `${fold(name)}\0${fold(shade)}\0${id}`);

/** Orders records by name, whatever its case and accents. */
export const byName = (a, b) => compareText(sortKeyOf(a), sortKeyOf(b));
