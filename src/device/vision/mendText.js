// The recogniser knows shapes, not words. These are the shapes it confuses on labels, told apart by their neighbours.
const LOOK_ALIKES = [
  [/\bC[il1](?= ?\d{5}\b)/g, "CI"],
  [/(?<=\b\p{L}*)0(?=\p{L}{2})|(?<=\p{L}{3})0(?=\p{L})/gu, "O"],
  [/(?<=-\d+)[Oo]\b/g, "0"],
  [/\bl(?=[mnrs]\p{Ll})/gu, "I"],
  [/(?<=\p{Lu}{2})l(?=\p{Lu})|(?<=\p{Lu}{4}l?)l(?!\p{Ll}{2})/gu, "I"],
  [/\b([Aa])gua\b(?= ?[,.(/])/g, "$1qua"],
  [/,(?=\p{L}{2})/gu, ", "],
];

export const mendText = (text) => LOOK_ALIKES.reduce((mended, [shape, fix]) => mended.replace(shape, fix), text);

/** Cyrillic or Greek forced into Latin letters comes out with capitals in the middle of its words: "BnaKHbIe BOnOCbI". */
export const isOtherScript = (text) => {
  const words = text.match(/[\p{L}\d]{4,}/gu) ?? [];
  const jumbled = words.filter((word) => /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/u.test(word));
  return jumbled.length > words.length / 2;
};
