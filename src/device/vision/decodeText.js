const LATIN = /^[!-~\u00c0-\u017f]$/;
// The model learnt mostly from Chinese and is shy of spaces, so a faint one counts.
const SPACE_SEEN = 0.02;
// It also passes over thin, blurred letters such as I and l, so its "nothing here" counts for little.
const BLANK_WEIGHT = 0.05;

/** The model's classes are a blank, one for each line of its character list, then a space. Only Latin ones are used. */
export const latinClasses = (characterList) =>
  characterList
    .split("\n")
    .flatMap((character, line) => (LATIN.test(character) ? [{ character, index: line + 1 }] : []));

/** Reads the likeliest character at each step, merging repeats. `confidence` is the mean over the characters kept. */
export const decodeText = ({ data, dims: [, steps, classCount] }, classes) => {
  let text = "";
  let [total, count] = [0, 0];
  let previous = null;
  let spaced = false;

  for (let row = 0; row < steps * classCount; row += classCount) {
    const space = data[row + classCount - 1];
    let best = null;
    let score = Math.max(data[row] * BLANK_WEIGHT, space);
    for (const candidate of classes) {
      if (data[row + candidate.index] > score) [best, score] = [candidate, data[row + candidate.index]];
    }
    if (best && best !== previous) {
      text += spaced && text ? ` ${best.character}` : best.character;
      total += score;
      count++;
      spaced = false;
    } else if (space > SPACE_SEEN) spaced = true;
    previous = best;
  }
  return { text, confidence: count ? total / count : 0 };
};
