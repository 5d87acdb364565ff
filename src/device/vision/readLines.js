import { isOtherScript } from "./mendText.js";
import { lengthOf } from "./textLines.js";

export const LEGIBLE = 0.5;

/** Shares the lines among `readers`, each of which reads one at a time, and gives them back with their readings. */
export const readLines = async (lines, readers, report) => {
  const work = lines.reduce((sum, line) => sum + lengthOf(line), 0);
  const waiting = [...lines].sort((a, b) => lengthOf(a) - lengthOf(b));
  const readings = new Map();
  let done = 0;

  const keepReading = async (read) => {
    for (let line = waiting.pop(); line; line = waiting.pop()) {
      readings.set(line, await read(line));
      done += lengthOf(line);
      report(done / work);
    }
  };
  await Promise.all(readers.map(keepReading));
  return lines.map((line) => ({ ...line, ...readings.get(line) }));
};

/** Drops illegible lines and passages in other scripts. A list often starts halfway along such a passage's last line. */
export const withoutNoise = (lines) =>
  lines.filter(({ confidence }, index) => {
    const around = lines.slice(Math.max(0, index - 1), index + 2);
    return confidence >= LEGIBLE && !around.every(({ text }) => isOtherScript(text));
  });
