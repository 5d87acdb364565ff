import { isOtherScript } from "./mendText.js";
import { lengthOf, tailOf } from "./textLines.js";

export const LEGIBLE = 0.5;
const GLANCE_LENGTH = 20;

/**
 * Reads lines in order with `read(line)`, and gives the legible ones with their `text`. Labels repeat themselves in
 * other scripts, which take as long to read and come out as noise. So inside such a passage only the end of each line
 * is glanced at. The lines on its borders are read in full, since an ingredient list often starts halfway along one.
 */
export const readLines = async (lines, read, report) => {
  const work = lines.reduce((sum, line) => sum + lengthOf(line), 0);
  const readings = [];
  const isForeign = (reading) => Boolean(reading) && isOtherScript(reading.text);
  let done = 0;

  for (const [index, line] of lines.entries()) {
    const previous = readings[index - 1];
    const glance =
      isForeign(previous) && lengthOf(line) > 1.5 * GLANCE_LENGTH && (await read(tailOf(line, GLANCE_LENGTH)));
    readings.push(isForeign(glance) ? { ...glance, isGlance: true } : await read(line));
    if (previous?.isGlance && !isForeign(readings[index])) readings[index - 1] = await read(lines[index - 1]);
    done += lengthOf(line);
    report(done / work);
  }

  return lines.flatMap((line, index) => {
    const { text, confidence, isGlance } = readings[index];
    const isNoise = isGlance || readings.slice(Math.max(0, index - 1), index + 2).every(isForeign);
    return isNoise || confidence < LEGIBLE ? [] : { ...line, text };
  });
};
