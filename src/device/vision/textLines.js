import { findRegions } from "./regions.js";

const INK = 0.3;
const THINNEST = 2;

const median = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];

/** Each value replaced by a straight-line fit to its neighbours, which, unlike an average, keeps the slope at the ends. */
const smooth = (values, reach) =>
  values.map((value, at) => {
    let [count, sumX, sumY, sumXX, sumXY] = [0, 0, 0, 0, 0];
    for (let x = Math.max(-reach, -at); x <= reach && at + x < values.length; x++) {
      count++;
      sumX += x;
      sumY += values[at + x];
      sumXX += x * x;
      sumXY += x * values[at + x];
    }
    const spread = count * sumXX - sumX * sumX;
    return spread ? (sumY * sumXX - sumX * sumXY) / spread : value;
  });

const trace = ({ pixels, left, right }, mapWidth) => {
  const counts = new Array(right - left + 1).fill(0);
  const sums = [...counts];
  for (const index of pixels) {
    counts[(index % mapWidth) - left]++;
    sums[(index % mapWidth) - left] += Math.floor(index / mapWidth);
  }
  const thickness = median(counts);
  const middles = sums.map((sum, column) => sum / counts[column]);
  return { left, right, thickness, centre: smooth(middles, thickness * 4) };
};

/** A line's length in thicknesses, which sets how long it takes to read. */
export const lengthOf = ({ left, right, thickness }) => (right - left) / thickness;

/** The last `length` thicknesses of a line. */
export const tailOf = (line, length) => {
  const left = Math.max(line.left, line.right - length * line.thickness);
  return { ...line, left, centre: line.centre.slice(left - line.left) };
};

export const findInk = (map) => findRegions(map, (value) => value > INK);

/** Whether most of the text runs up or down the picture. */
export const isSideways = (regions) => {
  const lean = ({ pixels, left, right, top, bottom }) => pixels.length * Math.sign(bottom - top - (right - left));
  return regions.reduce((sum, region) => sum + lean(region), 0) > 0;
};

/** Labels curve round their bottles, so a line of text is a centre line and a thickness rather than a box. */
export const traceLines = (regions, mapWidth) =>
  regions
    .map((region) => trace(region, mapWidth))
    .filter(({ left, right, thickness }) => thickness >= THINNEST && right - left >= thickness);

/** The height of a line's middle at `x`, running straight on past its ends. */
export const heightAt = ({ left, centre, thickness }, x) => {
  const last = centre.length - 1;
  const along = x - left;
  const from = Math.max(0, Math.min(last - 1, Math.floor(along)));
  if (along >= 0 && along <= last) return centre[from] + (centre[from + 1] - centre[from]) * (along - from);
  const run = Math.min(last, thickness * 4);
  return along < 0
    ? centre[0] + ((centre[run] - centre[0]) / run) * along
    : centre[last] + ((centre[last] - centre[last - run]) / run) * (along - last);
};

const stepBetween = (before, after) => {
  const size = Math.max(before.thickness, after.thickness);
  const gap = after.left - before.right;
  if (gap < -2 * size || gap > 8 * size) return Infinity;
  const middle = before.right + gap / 2;
  return Math.abs(heightAt(before, middle) - heightAt(after, middle)) / size;
};

const nearestOf = (row, x) => row.find((line) => x <= line.right) ?? row.at(-1);

// Where two rows share columns, their order there is the true one however the label curves.
const compareRows = (a, b) => {
  const x = (Math.max(a[0].left, b[0].left) + Math.min(a.at(-1).right, b.at(-1).right)) / 2;
  const [first, second] = [a, b].map((row) => {
    const line = nearestOf(row, x);
    return heightAt(line, Math.max(line.left, Math.min(line.right, x)));
  });
  return first - second;
};

/** Joins lines whose ends meet into rows, in reading order. */
export const arrangeRows = (lines) => {
  const rows = [];
  for (const line of [...lines].sort((a, b) => a.left - b.left)) {
    const steps = rows.map((row) => stepBetween(row.at(-1), line));
    const smallest = Math.min(...steps);
    if (smallest < 0.8) rows[steps.indexOf(smallest)].push(line);
    else rows.push([line]);
  }
  return rows.sort(compareRows);
};
