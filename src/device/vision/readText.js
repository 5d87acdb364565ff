import { decodeText, latinClasses } from "./decodeText.js";
import { mendText } from "./mendText.js";
import { resize, toTensor, turn } from "./raster.js";
import { LEGIBLE, readLines, withoutNoise } from "./readLines.js";
import { stripOf, TEXT_PLANES } from "./strip.js";
import { arrangeRows, findInk, isSideways, lengthOf, tailOf, traceLines } from "./textLines.js";

const DETECTION_SIDE = 960;
const DETECTION_GRID = 32;
const TRIAL = { lines: 3, length: 16, sure: 0.85 };
const PROGRESS = { started: 0.1, detected: 0.25 };

/** A page is a picture with its map of where text is. */
const detect = async (picture, infer) => {
  const scale = DETECTION_SIDE / Math.max(picture.width, picture.height);
  const fit = (side) => Math.max(1, Math.round((side * scale) / DETECTION_GRID)) * DETECTION_GRID;
  const [width, height] = [fit(picture.width), fit(picture.height)];
  const { data } = await infer(toTensor(resize(picture, width, height), { width, height, planes: TEXT_PLANES }));
  return { picture, map: { data, width, height } };
};

const linesOf = ({ map }) => traceLines(findInk(map), map.width);

/** How well the best of the longest lines reads. */
const legibilityOf = async (page, read) => {
  const longest = linesOf(page).sort((a, b) => lengthOf(b) - lengthOf(a));
  let best = 0;
  for (const line of longest.slice(0, TRIAL.lines)) {
    if (best < TRIAL.sure) best = Math.max(best, (await read(page, tailOf(line, TRIAL.length))).confidence);
  }
  return best;
};

const standUpright = async (page, read) => {
  const asFound = await legibilityOf(page, read);
  if (asFound >= TRIAL.sure) return page;
  const other = { picture: turn(turn(page.picture)), map: turn(turn(page.map)) };
  return (await legibilityOf(other, read)) > Math.max(asFound, LEGIBLE) ? other : page;
};

const findText = async (picture, models, report) => {
  const detector = await models.open("textDetection");
  report(PROGRESS.started);
  const page = await detect(picture, detector);
  return isSideways(findInk(page.map)) ? detect(turn(picture), detector) : page;
};

/** Gives the Latin text in a picture, a row to a line, whichever way up the picture is. */
export const readText = async (picture, models, report) => {
  const [lanes, characters, found] = await Promise.all([
    models.openLanes("textRecognition"),
    models.text("characters"),
    findText(picture, models, report),
  ]);
  const classes = latinClasses(characters);
  const readers = lanes.map((infer) => async (page, line) => decodeText(await infer(stripOf(page, line)), classes));
  const page = await standUpright(found, readers[0]);
  report(PROGRESS.detected);

  const lines = await readLines(
    arrangeRows(linesOf(page)).flat(),
    readers.map((read) => (line) => read(page, line)),
    (fraction) => report(PROGRESS.detected + (1 - PROGRESS.detected) * fraction)
  );
  return arrangeRows(withoutNoise(lines))
    .map((row) => mendText(row.map(({ text }) => text).join(" ")))
    .join("\n");
};
